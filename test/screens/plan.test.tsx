import { screen } from '@testing-library/react-native';

import { STARTER_ACTIVITIES } from '@/lib/activity/catalog';

import { buildPlanItem, buildPlannedDay, buildSettings } from '../builders';
import { renderApp } from '../renderApp';
import { advanceTime, checkInWithEnergy, pressButton } from '../userActions';

function buildSettingsShowingOnly(visibleIds) {
  const starterIds = STARTER_ACTIVITIES.map((activity) => activity.id);
  return buildSettings({ hiddenActivityIds: starterIds.filter((id) => !visibleIds.includes(id)) });
}

function renderPlan(collections = buildPlannedDay()) {
  return renderApp({ initialUrl: '/plan', collections });
}

it.each([
  ['Skip', 'Skipped'],
  ['Mark rest', 'Rested'],
])('shows the state of an item after %s', async (action, expectedState) => {
  await renderPlan();

  await pressButton(`${action} Watch the sky`);

  expect(screen.getByText(expectedState)).toBeOnTheScreen();
});

it.each(['Swap', 'Skip', 'Mark rest'])('restores the plan when %s is undone', async (action) => {
  const collections = buildPlannedDay();
  const { loadCollections } = await renderPlan(collections);

  await pressButton(`${action} Watch the sky`);
  await pressButton('Undo');

  expect((await loadCollections()).plans).toEqual(collections.plans);
});

it('still offers Undo after ten minutes', async () => {
  await renderPlan();
  await pressButton('Skip Watch the sky');

  await advanceTime(600_000);

  expect(screen.getByRole('button', { name: 'Undo' })).toBeOnTheScreen();
});

it('announces that Undo is available', async () => {
  const { services } = await renderPlan();

  await pressButton('Skip Watch the sky');

  expect(services.accessibility.announceMessage).toHaveBeenCalledWith(
    'Skipped Watch the sky. Undo is available.',
  );
});

it('reopens an item that was skipped earlier', async () => {
  await renderPlan(buildPlannedDay({ items: [buildPlanItem({ state: 'skipped' })] }));

  await pressButton('Bring back Watch the sky');

  expect(screen.getByRole('button', { name: 'Start Watch the sky' })).toBeOnTheScreen();
});

it('says when a swap has no candidate', async () => {
  await renderPlan({ ...buildPlannedDay(), settings: buildSettingsShowingOnly([]) });

  await pressButton('Swap Watch the sky');

  expect(screen.getByText('No other suggestions right now')).toBeOnTheScreen();
});

it('keeps the item states when a rest day is reversed', async () => {
  const collections = buildPlannedDay({ items: [buildPlanItem({ state: 'skipped' })] });
  const { loadCollections } = await renderPlan(collections);

  await pressButton('Rest today');
  await pressButton('Show my plan again');

  expect((await loadCollections()).plans).toEqual(collections.plans);
});

it('explains a plan that a small pool made shorter', async () => {
  await renderApp({ collections: { settings: buildSettingsShowingOnly(['mind-watch-sky']) } });

  await checkInWithEnergy(2);

  expect(
    screen.getByText(/Nothing else fits your energy and your 20-minute limit/),
  ).toBeOnTheScreen();
});

it.each(['Rest today', 'Browse activities'])('offers %s when the pool is empty', async (name) => {
  await renderApp({ collections: { settings: buildSettingsShowingOnly([]) } });

  await checkInWithEnergy(2);

  expect(screen.getByRole('button', { name })).toBeOnTheScreen();
});

it('opens the Activities tab from an empty plan', async () => {
  await renderApp({ collections: { settings: buildSettingsShowingOnly([]) } });
  await checkInWithEnergy(2);

  await pressButton('Browse activities');

  expect(screen.getByRole('tab', { name: 'Activities' })).toBeSelected();
});

it.each([
  ['no plan', {}, 'No plan yet — start with a check-in.'],
  ['an open plan', buildPlannedDay(), 'Watch the sky'],
  ['a rest day', buildPlannedDay({ isRestDay: true }), 'Today is a rest day'],
  [
    'no open item',
    buildPlannedDay({ items: [buildPlanItem({ state: 'done' })] }),
    'The rest of the day is yours',
  ],
])('shows %s on Today', async (_state, collections, expectedText) => {
  await renderApp({ collections });

  expect(screen.getByText(expectedText)).toBeOnTheScreen();
});

it('dismisses a message without an action after eight seconds', async () => {
  await renderPlan({ ...buildPlannedDay(), settings: buildSettingsShowingOnly([]) });
  await pressButton('Swap Watch the sky');

  await advanceTime(8000);

  expect(screen.queryByText('No other suggestions right now')).toBeNull();
});
