import { screen } from '@testing-library/react-native';

import { buildBaseline } from '../builders';
import { renderApp } from '../renderApp';
import { advanceTime, pressButton, selectRadio } from '../userActions';

function renderWithBaseline(now, initialUrl = '/') {
  return renderApp({ now, initialUrl, collections: { baseline: buildBaseline() } });
}

async function saveFatigueEntry() {
  await selectRadio(/^Fatigue, 3/);
  await pressButton('Save entry');
}

describe('an entry logged on 3 March at 00:30 in Berlin and opened in Los Angeles', () => {
  async function openInLosAngeles(initialUrl) {
    const { restartApp } = await renderWithBaseline('2027-03-03T00:30', '/monitor/entry');
    await saveFatigueEntry();
    setTimeZone('America/Los_Angeles');
    await restartApp({ initialUrl, now: '2027-03-04T12:00' });
  }

  it('is under 3 March in History', async () => {
    await openInLosAngeles('/history');

    expect(screen.getByRole('heading', { name: 'Wednesday 3 March' })).toBeOnTheScreen();
  });

  it.each(['/monitor/compare', '/monitor/summary'])('is on 3 March in %s', async (url) => {
    await openInLosAngeles(url);

    expect(screen.getByLabelText(/2 Mar: not recorded\. 3 Mar: 3\./)).toBeOnTheScreen();
  });
});

describe.each([
  {
    timeZone: 'Europe/Berlin',
    today: '2027-03-29',
    transitionDay: '28 Mar',
    expectedRange: '23 Mar – 29 Mar',
  },
  {
    timeZone: 'America/Los_Angeles',
    today: '2027-03-15',
    transitionDay: '14 Mar',
    expectedRange: '9 Mar – 15 Mar',
  },
  {
    timeZone: 'Pacific/Auckland',
    today: '2027-04-05',
    transitionDay: '4 Apr',
    expectedRange: '30 Mar – 5 Apr',
  },
])('in $timeZone', ({ timeZone, today, transitionDay, expectedRange }) => {
  beforeEach(() => setTimeZone(timeZone));

  describe('an entry on the day of a daylight saving transition', () => {
    async function saveEntryAndOpenCompare() {
      await renderWithBaseline(`${today}T00:30`, '/monitor');
      await pressButton(new RegExp(`^Sunday ${transitionDay}`));
      await saveFatigueEntry();
      await pressButton('Compare');
    }

    it('is counted in a range of seven days', async () => {
      await saveEntryAndOpenCompare();

      expect(screen.getByText(`${expectedRange} (1 of 7 days recorded)`)).toBeOnTheScreen();
    });

    it('is charted on its own day', async () => {
      await saveEntryAndOpenCompare();

      expect(screen.getByLabelText(new RegExp(`${transitionDay}: 3`))).toBeOnTheScreen();
    });
  });

  describe('a form opened at 23:58 and saved at 00:02', () => {
    async function saveAcrossMidnight() {
      const app = await renderWithBaseline('2027-03-09T23:58');
      await pressButton('Log today');
      await advanceTime(4 * 60_000);
      await saveFatigueEntry();
      return app;
    }

    it('saves to the displayed date', async () => {
      const { loadCollections } = await saveAcrossMidnight();

      expect((await loadCollections()).monitorEntries).toMatchObject([{ date: '2027-03-09' }]);
    });

    it('returns to Today with the new date', async () => {
      await saveAcrossMidnight();

      expect(screen.getByText('Wednesday 10 March')).toBeOnTheScreen();
    });
  });
});
