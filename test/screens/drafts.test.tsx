import { screen } from '@testing-library/react-native';

import { buildBaseline } from '../builders';
import { renderApp } from '../renderApp';
import {
  advanceTime,
  enterText,
  openLink,
  pressButton,
  resumeAppAt,
  selectRadio,
} from '../userActions';

describe.each([
  { url: '/reflection', radio: 'Calm', field: 'Anything you want to write down' },
  { url: '/monitor/entry', radio: /^Pain, 2/, field: 'Notes' },
  { url: '/monitor/baseline', radio: /^Pain, 2/, field: 'Notes' },
  { url: '/activities/new', radio: 'Mind', field: 'Title' },
])('unsaved input in $url', ({ url, radio, field }) => {
  async function fillForm() {
    const app = await renderApp({ initialUrl: url, collections: { baseline: buildBaseline() } });
    await selectRadio(radio);
    await enterText(field, 'Half a thought');
    return app;
  }

  function expectInputPresent() {
    expect(screen.getByRole('radio', { name: radio })).toBeChecked();
    expect(screen.getByLabelText(field)).toHaveDisplayValue('Half a thought');
  }

  it('survives Back', async () => {
    await fillForm();

    await pressButton('Back');
    await openLink(url);

    expectInputPresent();
  });

  it('survives process death in the foreground', async () => {
    const { restartApp } = await fillForm();

    await advanceTime(500);
    await restartApp({ initialUrl: url });

    expectInputPresent();
  });

  it('survives process death straight after an interruption', async () => {
    const { services, restartApp } = await fillForm();

    await resumeAppAt(services, Date.now());
    await restartApp({ initialUrl: url });

    expectInputPresent();
  });

  it('stays in the open form when saving fails', async () => {
    const { services } = await fillForm();
    services.storage.faults.remainingWriteCount = 0;

    await pressButton(/^Save /);

    expect(screen.getByText(/^That wasn't saved/)).toBeOnTheScreen();
    expectInputPresent();
  });

  it('is gone after Discard', async () => {
    const { loadStored } = await fillForm();
    await pressButton('Back');
    await openLink(url);

    await pressButton('Discard draft');
    await advanceTime(500);

    expect(screen.getByLabelText(field)).toHaveDisplayValue('');
    expect(screen.getByRole('radio', { name: radio })).not.toBeChecked();
    expect((await loadStored()).drafts).toEqual([]);
  });

  it('leaves no draft after saving', async () => {
    const { loadStored } = await fillForm();

    await pressButton(/^Save /);
    await advanceTime(5000);

    expect((await loadStored()).drafts).toEqual([]);
  });
});

it('saves a reflection drafted before midnight to its own date', async () => {
  const { restartApp } = await renderApp({ initialUrl: '/reflection', now: '2027-03-09T23:58' });
  await selectRadio('Hard');

  const { loadStored } = await restartApp({ initialUrl: '/reflection', now: '2027-03-10T08:00' });
  await pressButton('Save reflection');

  expect((await loadStored()).reflections).toMatchObject([{ date: '2027-03-09', feeling: 'hard' }]);
});

it("links to yesterday's unsaved entry from the Monitor tab", async () => {
  const { restartApp } = await renderApp({
    initialUrl: '/monitor/entry',
    collections: { baseline: buildBaseline() },
  });
  await selectRadio(/^Pain, 2/);
  await restartApp({ initialUrl: '/monitor', now: '2027-03-10T08:00' });

  await pressButton('Draft entry, not saved yet, Tuesday 9 March');

  expect(screen.getByRole('radio', { name: /^Pain, 2/ })).toBeChecked();
});
