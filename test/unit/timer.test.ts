import {
  formatElapsedTime,
  getDefaultSessionMinutes,
  getElapsedMs,
  getMaxSessionMinutes,
  hasTimerOverrun,
} from '@/lib/timer/activityTimer';

import { buildTimer } from '../builders';

it('counts a negative interval as zero', () => {
  const timer = buildTimer({ accumulatedMs: 5000, runningSince: '2027-03-09T10:00:00Z' });

  expect(getElapsedMs(timer, new Date('2027-03-09T09:00:00Z'))).toBe(5000);
});

it.each([
  [0, 1],
  [60_000, 1],
  [60_001, 2],
])('allows after %d ms at most %d minutes', (elapsedMs, expectedMinutes) => {
  expect(getMaxSessionMinutes(elapsedMs)).toBe(expectedMinutes);
});

it.each([
  [2_100_000, false],
  [2_100_001, true],
])('reports overrun for a five-minute activity after %d ms as %s', (elapsedMs, expectedResult) => {
  expect(hasTimerOverrun(buildTimer({ estimatedMinutes: 5 }), elapsedMs)).toBe(expectedResult);
});

it.each([
  ['done', 1],
  ['partial', 1],
  ['stopped', 0],
])('records ten seconds with the outcome %s as %d minutes', (outcome, expectedMinutes) => {
  expect(getDefaultSessionMinutes(buildTimer(), 10_000, outcome)).toBe(expectedMinutes);
});

it.each([
  [999, '0:00'],
  [222_000, '3:42'],
  [3_723_000, '1:02:03'],
])('formats %d ms as %s', (elapsedMs, expectedText) => {
  expect(formatElapsedTime(elapsedMs)).toBe(expectedText);
});
