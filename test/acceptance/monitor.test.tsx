import { screen } from '@testing-library/react-native';

import { buildBaseline, buildMonitorEntry } from '../builders';
import { getDrawnRunLengths, listChartMarks } from '../chartQueries';
import { renderApp } from '../renderApp';
import { checkInWithEnergy, openTab, pressButton, selectRadio } from '../userActions';

describe('7. entries on 5 of the last 7 days', () => {
  async function openCompare() {
    const monitorEntries = [3, 4, 6, 8, 9].map((day) =>
      buildMonitorEntry({ date: `2027-03-0${day}` }),
    );
    await renderApp({
      initialUrl: '/monitor',
      collections: { baseline: buildBaseline(), monitorEntries },
    });
    await pressButton('Compare');
  }

  it('shows the recorded days in the header', async () => {
    await openCompare();

    expect(screen.getByText('3 Mar – 9 Mar (5 of 7 days recorded)')).toBeOnTheScreen();
  });

  it('draws the line with two gaps', async () => {
    await openCompare();

    expect(getDrawnRunLengths('fatigue')).toEqual([2, 1, 2]);
  });

  it('draws a missing-day mark in the middle of each gap', async () => {
    await openCompare();

    const dotCenters = listChartMarks('fatigue', 'dot').map(({ cx }) => cx);
    const markCenters = listChartMarks('fatigue', 'missing-day').map(
      ({ x, width }) => x + width / 2,
    );
    expect(markCenters).toEqual([
      expect.closeTo((dotCenters[1] + dotCenters[2]) / 2),
      expect.closeTo((dotCenters[2] + dotCenters[3]) / 2),
    ]);
  });
});

describe('8. Monitor records and the plan', () => {
  async function logHighFatigue() {
    for (const dayName of [/^Monday 8 March/, /^Tuesday 9 March/]) {
      await pressButton(dayName);
      await selectRadio(/^Fatigue, 4/);
      await pressButton('Save entry');
    }
  }

  async function markTreatmentDay() {
    await pressButton(/^Treatment days/);
    await pressButton('Mark today');
    await pressButton('Back');
  }

  async function generateActivityIds(recordInMonitor) {
    const { loadCollections } = await renderApp({
      initialUrl: '/monitor',
      collections: { baseline: buildBaseline() },
    });
    await recordInMonitor?.();
    await openTab('Today');
    await checkInWithEnergy(4);
    const { plans } = await loadCollections();
    screen.unmount();
    return plans[0].items.map((item) => item.activityId);
  }

  it.each([
    ['high-fatigue entries', logHighFatigue],
    ['a treatment day', markTreatmentDay],
  ])('generates the same plan with and without %s', async (_records, recordInMonitor) => {
    const expectedActivityIds = await generateActivityIds();

    expect(await generateActivityIds(recordInMonitor)).toEqual(expectedActivityIds);
  });
});
