import { findRangeError, getPresetRanges } from '@/lib/monitor/rangePresets';

import { TODAY } from '../../builders';

it('has no previous cycle after one treatment', () => {
  expect(getPresetRanges(['2027-03-01'], TODAY).previousCycle).toBeUndefined();
});

it('ends the previous cycle the day before the last treatment', () => {
  expect(getPresetRanges(['2027-03-01', '2027-01-18', '2027-02-08'], TODAY).previousCycle).toEqual({
    start: '2027-02-08',
    end: '2027-02-28',
  });
});

it('starts a treatment of consecutive days on its first day', () => {
  expect(getPresetRanges(['2027-03-01', '2027-03-02'], TODAY).sinceLastTreatment).toEqual({
    start: '2027-03-01',
    end: '2027-03-09',
  });
});

it('ignores a future treatment day', () => {
  expect(getPresetRanges(['2027-03-10'], TODAY).sinceLastTreatment).toBeUndefined();
});

it('rejects a range that ends in the future', () => {
  expect(findRangeError({ start: '2027-03-01', end: '2027-03-10' }, TODAY)).toBe(
    'Choose today or an earlier day.',
  );
});
