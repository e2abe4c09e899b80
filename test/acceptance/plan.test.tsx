import { screen } from '@testing-library/react-native';

import { findActivity } from '@/lib/activity/catalog';

import { buildPlannedDay } from '../builders';
import { createFakeStorage } from '../fakes/storage';
import { renderApp } from '../renderApp';
import {
  advanceTime,
  checkInWithEnergy,
  enterText,
  openTab,
  pressButton,
  selectRadio,
} from '../userActions';

describe('1. fresh install', () => {
  async function skipSetup() {
    const app = await renderApp({ storage: createFakeStorage() });
    await pressButton('I understand');
    await pressButton('Skip for now');
    return app;
  }

  it('shows both cards on Today after "Skip for now"', async () => {
    await skipSetup();

    expect(screen.getByRole('heading', { name: 'Energy & plan my day' })).toBeOnTheScreen();
    expect(screen.getByRole('heading', { name: 'Monitor' })).toBeOnTheScreen();
  });

  it('stores setupDeferred after "Skip for now"', async () => {
    const { loadCollections } = await skipSetup();

    expect((await loadCollections()).settings.setupDeferred).toBe(true);
  });

  it('has "I understand" as the only button on the safety screen', async () => {
    await renderApp({ storage: createFakeStorage(), initialUrl: '/plan' });

    expect(screen.getByRole('button')).toHaveAccessibleName('I understand');
  });
});

it('2. plans three low-energy items from a check-in with energy 2 only', async () => {
  const { loadCollections } = await renderApp();

  await checkInWithEnergy(2);

  const [plan] = (await loadCollections()).plans;
  expect(plan.items.map((item) => findActivity([], item.activityId).energyLevel)).toEqual([
    'low',
    'low',
    'low',
  ]);
});

it('2. shows three items to start after a check-in with energy 2 only', async () => {
  await renderApp();

  await checkInWithEnergy(2);

  expect(screen.getAllByRole('button', { name: /^Start / })).toHaveLength(3);
});

it('3. shows a swapped item as swapped', async () => {
  await renderApp({ initialUrl: '/plan', collections: buildPlannedDay() });

  await pressButton('Swap Watch the sky');

  expect(screen.getByText('Swapped')).toBeOnTheScreen();
});

it('3. offers a different activity after a swap', async () => {
  await renderApp({ initialUrl: '/plan', collections: buildPlannedDay() });

  await pressButton('Swap Watch the sky');

  expect(screen.getByRole('button', { name: /^Start / })).not.toHaveAccessibleName(
    'Start Watch the sky',
  );
});

describe('4. partly done with 3 of 4 minutes', () => {
  async function savePartialSession() {
    const app = await renderApp({ initialUrl: '/plan', collections: buildPlannedDay() });
    await pressButton('Start Watch the sky');
    await advanceTime(4 * 60_000);
    await pressButton('Partly done');
    await enterText('Minutes', '3');
    await pressButton('Save');
    return app;
  }

  it('stores a partial session', async () => {
    const { loadCollections } = await savePartialSession();

    expect((await loadCollections()).sessions).toMatchObject([
      { outcome: 'partial', minutesDone: 3 },
    ]);
  });

  it('shows the session in History', async () => {
    await savePartialSession();

    await pressButton('Back');
    await openTab('History');

    expect(screen.getByText('Partly done · 3 min · 09:41')).toBeOnTheScreen();
  });
});

describe('10. reflection on a rest day', () => {
  async function reflectOnRestDay() {
    const app = await renderApp({
      initialUrl: '/plan',
      collections: buildPlannedDay({ id: 'rest-plan' }),
    });
    await pressButton('Rest today');
    await pressButton('Reflect');
    await selectRadio('Tiring');
    await enterText('Anything you want to write down', 'Slept until noon');
    await pressButton('Save reflection');
    return app;
  }

  it('is saved and linked to the plan', async () => {
    const { loadCollections } = await reflectOnRestDay();

    expect((await loadCollections()).reflections).toMatchObject([
      { planId: 'rest-plan', feeling: 'tiring', text: 'Slept until noon' },
    ]);
  });

  it('sends only event names and timestamps', async () => {
    const { services } = await reflectOnRestDay();

    const expectedNames = ['screen_plan', 'screen_reflection', 'save_reflection', 'screen_plan'];
    expect(services.analytics.events).toEqual(
      expectedNames.map((name) => ({
        name,
        timestamp: expect.stringMatching(/^2027-03-09T[\d:.]+Z$/),
      })),
    );
  });
});
