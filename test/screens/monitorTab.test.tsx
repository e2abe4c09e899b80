import { screen } from '@testing-library/react-native';

import { ITEM_LABELS } from '@/lib/monitor/labels';

import { buildBaseline } from '../builders';
import { renderApp } from '../renderApp';
import { confirmDeletion, enterText, pickDate, pressButton, selectRadio } from '../userActions';

function renderMonitor(collections = {}) {
  return renderApp({
    initialUrl: '/monitor',
    collections: { baseline: buildBaseline(), ...collections },
  });
}

describe('baseline', () => {
  it.each(['/monitor/entry', '/monitor/compare', '/monitor/summary'])(
    'is required before %s',
    async (initialUrl) => {
      await renderApp({ initialUrl });

      expect(screen.getByRole('button', { name: 'Save baseline' })).toBeOnTheScreen();
    },
  );

  it('leads to "Log today" once all 12 items are rated', async () => {
    await renderApp();
    await pressButton('Set up baseline');

    for (const itemLabel of Object.values(ITEM_LABELS)) {
      await selectRadio(new RegExp(`^${itemLabel}, 0`));
    }
    await pressButton('Save baseline');

    expect(screen.getByRole('button', { name: 'Log today' })).toBeOnTheScreen();
  });

  it('marks each unrated item when it is incomplete', async () => {
    await renderApp({ initialUrl: '/monitor' });
    await selectRadio(/^Fatigue, 0/);

    await pressButton('Save baseline');

    expect(screen.getAllByText('Needs a rating')).toHaveLength(11);
  });

  it('shows both dates in Compare after an edit', async () => {
    await renderMonitor();
    await pressButton(/^Your baseline/);
    await selectRadio(/^Fatigue, 2/);
    await pressButton('Save baseline');

    await pressButton('Compare');

    expect(screen.getByText('Baseline, 16 Feb, edited 9 Mar')).toBeOnTheScreen();
  });
});

it.each([
  ['without', null],
  ['with', buildBaseline()],
])('says that the care team cannot see entries, %s a baseline', async (_state, baseline) => {
  await renderMonitor({ baseline });

  expect(screen.getByText("Your care team can't see these entries.")).toBeOnTheScreen();
});

describe('treatment days', () => {
  it('stores today and an earlier day in date order', async () => {
    const { loadStored } = await renderMonitor();
    await pressButton(/^Treatment days/);

    await pressButton('Mark today');
    await pickDate('Mark an earlier day', '2027-02-16');

    expect((await loadStored()).treatmentDates).toEqual(['2027-02-16', '2027-03-09']);
  });

  it('removes a marked day', async () => {
    const { loadStored } = await renderMonitor({ treatmentDates: ['2027-02-16', '2027-03-08'] });
    await pressButton(/^Treatment days/);

    await pressButton('Remove Monday 8 March');

    expect((await loadStored()).treatmentDates).toEqual(['2027-02-16']);
  });

  it('does not count a marker as a recorded day', async () => {
    await renderMonitor({ treatmentDates: ['2027-03-08'] });

    expect(screen.getByText('3 Mar – 9 Mar (0 of 7 days recorded)')).toBeOnTheScreen();
  });

  it('sends no analytics event', async () => {
    const { services } = await renderApp({ initialUrl: '/monitor/treatment-days' });

    await pressButton('Mark today');

    expect(services.analytics.events).toEqual([]);
  });
});

describe('appointment questions', () => {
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
    const { loadStored } = await renderMonitor({ questions });

    await pressButton('Can I travel?');
    await saveQuestion('Can I fly?');

    expect((await loadStored()).questions).toEqual([{ id: 'question', text: 'Can I fly?' }]);
  });

  it('deletes a question', async () => {
    const { loadStored } = await renderMonitor({ questions });

    await pressButton('Can I travel?');
    await pressButton('Delete question');
    await confirmDeletion();

    expect((await loadStored()).questions).toEqual([]);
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
});
