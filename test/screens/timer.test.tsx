import { screen } from '@testing-library/react-native';

import { buildPlanItem, buildPlannedDay } from '../builders';
import { renderApp } from '../renderApp';
import { advanceTime, enterText, pressButton, resumeAppAt } from '../userActions';

const MINUTE_MS = 60_000;

async function renderRunningTimer(options) {
  const items = [buildPlanItem(), buildPlanItem({ activityId: 'joy-favourite-song' })];
  const app = await renderApp({
    initialUrl: '/plan',
    collections: buildPlannedDay({ items }),
    ...options,
  });
  await pressButton('Start Watch the sky');
  return app;
}

it('excludes paused time', async () => {
  await renderRunningTimer();

  await advanceTime(MINUTE_MS);
  await pressButton('Pause');
  await advanceTime(10 * MINUTE_MS);
  await pressButton('Resume');
  await advanceTime(5000);

  expect(screen.getByText('1:05')).toBeOnTheScreen();
});

it('includes time spent in the background', async () => {
  const { services } = await renderRunningTimer();

  await resumeAppAt(services, Date.now() + 3 * MINUTE_MS);

  expect(screen.getByText('3:00')).toBeOnTheScreen();
});

it('keeps its accessible name within a minute', async () => {
  await renderRunningTimer();

  await advanceTime(59_000);

  expect(screen.getByRole('timer')).toHaveAccessibleName('Under a minute so far. About 5 min');
});

describe('after process death', () => {
  async function reopenTimerAfterFourMinutes() {
    const { restartApp } = await renderRunningTimer();
    const app = await restartApp({ now: Date.now() + 4 * MINUTE_MS });
    await pressButton('Back to timer');
    return app;
  }

  it('shows the elapsed time', async () => {
    await reopenTimerAfterFourMinutes();

    expect(screen.getByText('4:00')).toBeOnTheScreen();
  });

  it('saves one session', async () => {
    const { loadCollections } = await reopenTimerAfterFourMinutes();

    await pressButton('Done');

    expect((await loadCollections()).sessions).toMatchObject([{ outcome: 'done', minutesDone: 4 }]);
  });
});

it.each(['Done', 'Stop'])('returns to the plan after %s', async (buttonName) => {
  await renderRunningTimer({ initialUrl: '/' });

  await pressButton(buttonName);

  expect(screen).toHavePathname('/plan');
});

it('saves a stopped session on Stop', async () => {
  const { loadCollections } = await renderRunningTimer();

  await pressButton('Stop');

  expect((await loadCollections()).sessions).toMatchObject([{ outcome: 'stopped' }]);
});

it('reopens the item on Stop', async () => {
  const { loadCollections } = await renderRunningTimer();

  await pressButton('Stop');

  expect((await loadCollections()).plans[0].items[0].state).toBe('suggested');
});

it("finishes yesterday's item after midnight", async () => {
  const { loadCollections } = await renderRunningTimer({ now: '2027-03-09T23:59' });

  await advanceTime(2 * MINUTE_MS);
  await pressButton('Done');

  expect((await loadCollections()).plans).toMatchObject([
    { date: '2027-03-09', items: [{ state: 'done' }, { state: 'suggested' }] },
  ]);
});

it('prefills Partly done with the elapsed minutes', async () => {
  await renderRunningTimer();
  await advanceTime(3 * MINUTE_MS);

  await pressButton('Partly done');

  expect(screen.getByLabelText('Minutes')).toHaveDisplayValue('3');
});

it.each(['0', '5', '2.5', '', '0 1'])('rejects %j partial minutes after 3:30', async (minutes) => {
  await renderRunningTimer();
  await advanceTime(3.5 * MINUTE_MS);
  await pressButton('Partly done');

  await enterText('Minutes', minutes);
  await pressButton('Save');

  expect(screen.getByText('Enter a whole number from 1 to 4')).toBeOnTheScreen();
});

it('asks for the minutes when the timer has overrun', async () => {
  const { services } = await renderRunningTimer();
  await resumeAppAt(services, Date.now() + 36 * MINUTE_MS);

  await pressButton('Done');

  expect(screen.getByLabelText('Minutes')).toHaveDisplayValue('5');
});

it('rejects a second timer', async () => {
  await renderRunningTimer();
  await pressButton('Back');

  await pressButton('Start One favourite song');

  expect(screen.getByText('Another timer is still open')).toBeOnTheScreen();
});

describe('wake lock', () => {
  it('is held while the timer runs in view', async () => {
    const { services } = await renderRunningTimer();

    expect(services.systemUi.wakeLockCount).toBe(1);
  });

  it.each(['Pause', 'Back', 'Done'])('is released on %s', async (buttonName) => {
    const { services } = await renderRunningTimer();

    await pressButton(buttonName);

    expect(services.systemUi.wakeLockCount).toBe(0);
  });
});
