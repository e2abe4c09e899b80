import * as fc from 'fast-check';

import { ACTIVITY_CATEGORIES } from '@/lib/activity/schema';
import { selectBackupCollections } from '@/lib/backup/backupFile';
import { parseBackupFile } from '@/lib/backup/parseBackupFile';
import { addCalendarDays } from '@/lib/dates/calendarDate';
import { mapItemKeys } from '@/lib/monitor/items';

import {
  buildActivity,
  buildBaseline,
  buildCheckIn,
  buildMonitorEntry,
  buildPickedFile,
  buildPlan,
  buildPlanItem,
  buildReflection,
  buildSession,
  buildSettings,
  TODAY,
} from '../../builders';
import { createSeededStorage, loadStoredCollections, loadStores } from '../../storedCollections';

const textArbitrary = fc.string({ unit: 'binary', maxLength: 50 });
const titleArbitrary = textArbitrary.map((suffix) => `A${suffix}`);
const dateArbitrary = fc
  .integer({ min: -800, max: 30 })
  .map((offset) => addCalendarDays(TODAY, offset));
const scoreArbitrary = fc.integer({ min: 1, max: 5 });

function createListArbitrary(buildRecord, fields) {
  return fc.array(fc.record(fields).map(buildRecord), { maxLength: 4 });
}

function createDailyArbitrary(buildRecord, fields) {
  return fc.uniqueArray(fc.record({ date: dateArbitrary, ...fields }).map(buildRecord), {
    maxLength: 4,
    selector: (record) => record.date,
  });
}

const collectionsArbitrary = fc.record({
  settings: fc
    .record({
      setupDeferred: fc.boolean(),
      analyticsEnabled: fc.boolean(),
      appearance: fc.constantFrom('system', 'light', 'dark'),
      preferredCategories: fc.subarray([...ACTIVITY_CATEGORIES]),
      maxMinutes: fc.integer({ min: 5, max: 60 }),
      hiddenActivityIds: fc.subarray(['joy-doodle', 'mind-alphabet']),
    })
    .map(buildSettings),
  activities: createListArbitrary(buildActivity, {
    title: titleArbitrary,
    minutes: fc.integer({ min: 1, max: 120 }),
    steps: fc.array(textArbitrary, { maxLength: 10 }),
  }),
  checkIns: createDailyArbitrary(buildCheckIn, {
    energy: scoreArbitrary,
    sleep: fc.option(scoreArbitrary),
    clarity: fc.option(scoreArbitrary),
  }),
  plans: createDailyArbitrary(buildPlan, {
    isRestDay: fc.boolean(),
    items: createListArbitrary(buildPlanItem, {
      state: fc.constantFrom('suggested', 'inProgress', 'done', 'swapped'),
      isUserAdded: fc.boolean(),
    }),
  }),
  sessions: createListArbitrary(buildSession, {
    date: dateArbitrary,
    minutesDone: fc.nat(2000),
    outcome: fc.constantFrom('done', 'partial', 'stopped'),
  }),
  reflections: createListArbitrary(buildReflection, { date: dateArbitrary, text: textArbitrary }),
  baseline: fc.option(
    fc
      .record({
        date: dateArbitrary,
        updatedDate: fc.option(dateArbitrary),
        notes: textArbitrary,
        ratings: fc.record(mapItemKeys(() => fc.nat(4))),
      })
      .map(buildBaseline),
  ),
  monitorEntries: createDailyArbitrary(buildMonitorEntry, {
    notes: textArbitrary,
    ratings: fc.record(mapItemKeys(() => fc.option(fc.nat(4)))),
  }),
  treatmentDates: fc.uniqueArray(dateArbitrary),
  questions: fc
    .array(titleArbitrary)
    .map((texts) =>
      texts.map((questionText, index) => ({ id: `question-${index}`, text: questionText })),
    ),
  careContact: fc.option(
    fc.record({ name: titleArbitrary, phoneNumber: fc.constant('+44 20 7946 0123') }),
  ),
});

it('returns equal records after export and import', () =>
  fc.assert(
    fc.asyncProperty(collectionsArbitrary, async (collections) => {
      const sourceStores = await loadStores(await createSeededStorage(collections));
      const targetStorage = await createSeededStorage();
      const targetStores = await loadStores(targetStorage);

      const file = buildPickedFile(sourceStores.getState().createExportFile().text);
      await targetStores.getState().replaceAllRecords(await parseBackupFile(file));

      expect(selectBackupCollections(await loadStoredCollections(targetStorage))).toEqual(
        collections,
      );
    }),
  ));
