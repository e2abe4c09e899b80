import { screen } from '@testing-library/react-native';

import { buildPlanItem, buildPlannedDay } from '../builders';
import { renderApp } from '../renderApp';
import {
  advanceTime,
  checkInWithEnergy,
  pressButton,
  resumeAppAt,
  selectRadio,
} from '../userActions';

async function openOptionalSteps() {
  await pressButton('Check in');
  await selectRadio('Some, 3 of 5');
  await pressButton('Add sleep, clarity and symptoms');
}

it('shows a plan after three taps from Today', async () => {
  await renderApp();

  await pressButton('Check in');
  await selectRadio('A little, 2 of 5');
  await pressButton('Show my plan');

  expect(screen).toHavePathname('/plan');
});

it('asks for energy when none is selected', async () => {
  await renderApp({ initialUrl: '/check-in' });

  await pressButton('Show my plan');

  expect(screen.getByText('Choose the energy that feels closest')).toBeOnTheScreen();
});

it('stores the optional answers', async () => {
  const { loadCollections } = await renderApp();
  await openOptionalSteps();

  await selectRadio('Restless, 2 of 5');
  await pressButton('Next');
  await selectRadio('Clear, 5 of 5');
  await pressButton('Next');
  await selectRadio('Mild');
  await pressButton('Show my plan');

  expect((await loadCollections()).checkIns).toMatchObject([
    { energy: 3, sleep: 2, clarity: 5, symptomLoad: 'mild' },
  ]);
});

it('stores null for each skipped step, even after a selection', async () => {
  const { loadCollections } = await renderApp();
  await openOptionalSteps();

  await selectRadio('Restless, 2 of 5');
  await pressButton('Skip');
  await pressButton('Skip');
  await pressButton('Skip');

  expect((await loadCollections()).checkIns).toMatchObject([
    { energy: 3, sleep: null, clarity: null, symptomLoad: null },
  ]);
});

it('shows the plan after the last optional step', async () => {
  await renderApp();
  await openOptionalSteps();

  await pressButton('Next');
  await pressButton('Next');
  await pressButton('Skip');

  expect(screen).toHavePathname('/plan');
});

it('returns to the previous step on Back', async () => {
  await renderApp();
  await openOptionalSteps();

  await pressButton('Back');

  expect(screen.getByRole('radio', { name: 'Some, 3 of 5' })).toBeChecked();
});

describe('repeat check-in', () => {
  it('replaces the earlier check-in', async () => {
    const { loadCollections } = await renderApp({
      initialUrl: '/plan',
      collections: buildPlannedDay(),
    });

    await checkInWithEnergy(4);

    expect((await loadCollections()).checkIns).toMatchObject([{ energy: 4 }]);
  });

  it('keeps a finished item and fills up to the new count', async () => {
    const collections = buildPlannedDay({ items: [buildPlanItem({ state: 'done' })] });
    const { loadCollections } = await renderApp({ initialUrl: '/plan', collections });

    await checkInWithEnergy(3);

    const [plan] = (await loadCollections()).plans;
    expect(plan.items.map((item) => item.state)).toEqual([
      'done',
      'suggested',
      'suggested',
      'suggested',
    ]);
  });
});

describe('midnight', () => {
  it("leaves yesterday's check-in and plan unchanged", async () => {
    const collections = buildPlannedDay();
    const { loadCollections } = await renderApp({ collections, now: '2027-03-09T23:59' });

    await advanceTime(120_000);
    await checkInWithEnergy(5);

    expect(await loadCollections()).toMatchObject({
      checkIns: [collections.checkIns[0], { date: '2027-03-10', energy: 5 }],
      plans: [collections.plans[0], { date: '2027-03-10' }],
    });
  });

  it('advances Today on return to the foreground', async () => {
    const { services } = await renderApp();

    await resumeAppAt(services, '2027-03-11T08:00');

    expect(screen.getByText('Thursday 11 March')).toBeOnTheScreen();
  });
});
