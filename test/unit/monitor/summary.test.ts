import { formatAverage } from '@/lib/monitor/descriptions';

import { createSummary } from './summaryFixtures';
import { buildMonitorEntry } from '../../builders';
import minimalBackup from '../../fixtures/backup-v1-minimal.json';

describe.each([
  ['fatigue', '2.2', 5],
  ['nausea', '1.4', 5],
  ['pain', '0.8', 4],
  ['lowMood', 'Not enough records', 1],
])('%s in the minimal backup', (itemKey, expectedAverage, expectedDayCount) => {
  function getItemStatistics() {
    return createSummary({ monitorEntries: minimalBackup.monitorEntries }).items[itemKey];
  }

  it(`has the average "${expectedAverage}"`, () => {
    expect(formatAverage(getItemStatistics().average)).toBe(expectedAverage);
  });

  it(`has a rated day count of ${expectedDayCount}`, () => {
    expect(getItemStatistics().ratedDayCount).toBe(expectedDayCount);
  });
});

it('rounds an average of 1.15 up', () => {
  expect(formatAverage(23 / 20)).toBe('1.2');
});

it('excludes entries on either side of the range', () => {
  const monitorEntries = ['2027-03-02', '2027-03-03', '2027-03-09', '2027-03-10'].map((date) =>
    buildMonitorEntry({ date }),
  );

  expect(createSummary({ monitorEntries }).recordedDaysText).toBe('2 of 7 days recorded');
});

it('has no highest rating for an item that was never rated', () => {
  expect(createSummary({ monitorEntries: [buildMonitorEntry()] }).items.pain.highest).toBeNull();
});

it('collapses missing days into spans, including a treatment day without an entry', () => {
  const summary = createSummary({
    monitorEntries: [buildMonitorEntry({ date: '2027-03-08' })],
    treatmentDates: ['2027-03-04'],
  });

  expect(summary.facts).toContainEqual({ label: 'Days missing', text: '3 Mar – 7 Mar, 9 Mar' });
});

it('states each year once in a list of dates that spans two years', () => {
  const summary = createSummary({
    dayCount: 120,
    treatmentDates: ['2026-12-01', '2026-12-22', '2027-01-12'],
  });

  expect(summary.facts).toContainEqual({
    label: 'Treatment days',
    text: '1 Dec, 22 Dec 2026, 12 Jan 2027',
  });
});
