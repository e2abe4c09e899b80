import { screen } from '@testing-library/react-native';

import { buildBaseline, buildPlannedDay } from '../builders';
import { renderApp } from '../renderApp';
import { doubleTapButton, enterText, openLink, pressButton, selectRadio } from '../userActions';

describe.each([
  { url: '/reflection', collectionName: 'reflections', fillForm: () => selectRadio('Calm') },
  {
    url: '/monitor/entry',
    collectionName: 'monitorEntries',
    fillForm: () => selectRadio(/^Pain, 2/),
  },
  {
    url: '/activities/new',
    collectionName: 'activities',
    fillForm: () => enterText('Title', 'Nap'),
  },
  {
    url: '/monitor/question',
    collectionName: 'questions',
    fillForm: () => enterText('What would you like to ask?', 'When?'),
  },
])('Save on $url', ({ url, collectionName, fillForm }) => {
  async function doubleTapSave() {
    const app = await renderApp({
      initialUrl: '/settings',
      collections: { baseline: buildBaseline() },
    });
    await openLink(url);
    await fillForm();
    await doubleTapButton(/^Save /);
    return app;
  }

  it('stores one record', async () => {
    const { loadCollections } = await doubleTapSave();

    expect((await loadCollections())[collectionName]).toHaveLength(1);
  });

  it('goes back once', async () => {
    await doubleTapSave();

    expect(screen).toHavePathname('/settings');
  });
});

it.each(['/monitor/baseline', '/settings/preferences'])('goes back once from %s', async (url) => {
  await renderApp({ initialUrl: '/settings', collections: { baseline: buildBaseline() } });
  await openLink(url);

  await doubleTapButton(/^Save /);

  expect(screen).toHavePathname('/settings');
});

it('opens one plan screen from "Show my plan"', async () => {
  await renderApp({ initialUrl: '/check-in' });
  await selectRadio(/2 of 5/);

  await doubleTapButton('Show my plan');
  await pressButton('Back');

  expect(screen).toHavePathname('/');
});

it('opens one timer screen from Start', async () => {
  await renderApp({ initialUrl: '/plan', collections: buildPlannedDay() });

  await doubleTapButton('Start Watch the sky');
  await pressButton('Back');

  expect(screen).toHavePathname('/plan');
});

describe.each([
  { earlierButtonNames: [], buttonName: 'Done' },
  { earlierButtonNames: ['Partly done'], buttonName: 'Save' },
])('$buttonName on the timer', ({ earlierButtonNames, buttonName }) => {
  async function doubleTapFinish() {
    const app = await renderApp({ initialUrl: '/plan', collections: buildPlannedDay() });
    for (const name of ['Start Watch the sky', ...earlierButtonNames]) {
      await pressButton(name);
    }
    await doubleTapButton(buttonName);
    return app;
  }

  it('stores one session', async () => {
    const { loadCollections } = await doubleTapFinish();

    expect((await loadCollections()).sessions).toHaveLength(1);
  });

  it('returns to the plan', async () => {
    await doubleTapFinish();

    expect(screen).toHavePathname('/plan');
  });
});

it('opens one share sheet from Export backup', async () => {
  const { services } = await renderApp({ initialUrl: '/settings' });

  await doubleTapButton(/^Export backup/);

  expect(services.sharing.shareFile).toHaveBeenCalledTimes(1);
});
