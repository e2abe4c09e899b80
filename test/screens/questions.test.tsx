import { screen } from '@testing-library/react-native';

import { renderMonitor } from '../renderApp';
import { confirmDeletion, enterText, pressButton } from '../userActions';

const questions = [{ id: 'question', text: 'Can I travel?' }];

async function saveQuestion(text) {
  await enterText('What would you like to ask?', text);
  await pressButton('Save question');
}

it('lists an added question', async () => {
  await renderMonitor();

  await pressButton(/^Add a question/);
  await saveQuestion('Can I swim?');

  expect(screen.getByRole('button', { name: 'Can I swim?' })).toBeOnTheScreen();
});

it('edits a question in place', async () => {
  const { loadCollections } = await renderMonitor({ questions });

  await pressButton('Can I travel?');
  await saveQuestion('Can I fly?');

  expect((await loadCollections()).questions).toEqual([{ id: 'question', text: 'Can I fly?' }]);
});

it('deletes a question', async () => {
  const { loadCollections } = await renderMonitor({ questions });

  await pressButton('Can I travel?');
  await pressButton('Delete question');
  await confirmDeletion();

  expect((await loadCollections()).questions).toEqual([]);
});

it('sends no analytics event of its own', async () => {
  const { services } = await renderMonitor();

  await pressButton(/^Add a question/);
  await saveQuestion('Can I swim?');

  expect(services.analytics.events.map((event) => event.name)).toEqual([
    'screen_monitor',
    'screen_monitor',
  ]);
});
