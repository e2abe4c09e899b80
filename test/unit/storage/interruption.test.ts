import { parseBackupFile } from '@/lib/backup/parseBackupFile';

import {
  buildActivity,
  buildPickedFile,
  buildPlanItem,
  buildPlannedDay,
  buildReflection,
  buildTimer,
  TODAY,
} from '../../builders';
import { copyStorage } from '../../fakes/storage';
import fullBackup from '../../fixtures/backup-v1.json';
import { createSeededStorage, loadStoredCollections, loadStores } from '../../storedCollections';

const COLLECTIONS = {
  ...buildPlannedDay({ items: [buildPlanItem({ id: 'item', activityId: 'custom' })] }),
  activities: [buildActivity({ id: 'custom' })],
  drafts: [{ key: 'reflection/', values: { text: 'Half a thought' } }],
  reflections: Array.from({ length: 40 }, (_, index) =>
    buildReflection({ id: `long-${index}`, text: 'a'.repeat(2000) }),
  ),
};

const CHANGES = [
  {
    name: 'a check-in',
    applyChange: (state) =>
      state.saveCheckIn({ energy: 4, sleep: null, clarity: null, symptomLoad: null }),
  },
  { name: 'starting a timer', applyChange: (state) => state.startTimer(TODAY, 'item') },
  {
    name: 'finishing a timer',
    timer: buildTimer(),
    applyChange: (state) => state.finishTimer({ outcome: 'done', minutesDone: 5 }),
  },
  {
    name: 'saving a drafted reflection',
    applyChange: (state) =>
      state.saveReflection('new', { date: TODAY, feeling: 'calm', text: 'A whole thought' }),
  },
  { name: 'deleting an activity', applyChange: (state) => state.deleteActivity('custom') },
  { name: 'deleting a check-in', applyChange: (state) => state.deleteCheckInWithPlan(TODAY) },
  { name: 'replacing a split value', applyChange: (state) => state.deleteReflection('long-0') },
  {
    name: 'Replace all',
    applyChange: async (state) =>
      state.replaceAllRecords(await parseBackupFile(buildPickedFile(fullBackup))),
  },
  { name: 'Delete all', applyChange: (state) => state.deleteAllData() },
];

/**
 * Runs the change with repeatable ids on a copy of `initialStorage` that fails after `writeCount`
 * writes.
 */
async function runInterrupted(initialStorage, applyChange, writeCount) {
  const storage = copyStorage(initialStorage);
  let idCount = 0;
  const stores = await loadStores(storage, { createId: () => `id-${(idCount += 1)}` });
  storage.faults.remainingWriteCount = writeCount;

  const [{ status }] = await Promise.allSettled([applyChange(stores.getState())]);

  return {
    isSaved: status === 'fulfilled',
    usedWriteCount: writeCount - storage.faults.remainingWriteCount,
    collections: await loadStoredCollections(storage),
  };
}

it.each(CHANGES)(
  'leaves the reported outcome, whole, when $name is interrupted at any write',
  async ({ applyChange, timer = null }) => {
    jest.useFakeTimers({ now: new Date(`${TODAY}T12:00`) });
    const storage = await createSeededStorage({ ...COLLECTIONS, timer });
    const oldCollections = await loadStoredCollections(storage);
    const completeRun = await runInterrupted(storage, applyChange, 1000);
    // A change that did nothing would satisfy the loop below.
    expect(completeRun.collections).not.toEqual(oldCollections);

    for (let writeCount = 0; writeCount < completeRun.usedWriteCount; writeCount += 1) {
      const { isSaved, collections } = await runInterrupted(storage, applyChange, writeCount);

      expect(collections).toEqual(isSaved ? completeRun.collections : oldCollections);
    }
  },
);
