import { COLLECTION_NAMES, EMPTY_COLLECTIONS } from '@/lib/storage/collections';

import { buildReflection, buildSettings } from '../../builders';
import { createFakeStorage } from '../../fakes/storage';
import storageSnapshot from '../../fixtures/storage-v1.json';
import { createSeededStorage, loadStoredCollections, openDatabase } from '../../storedCollections';

function buildLongReflections(count, text = 'a'.repeat(2000)) {
  return Array.from({ length: count }, () => buildReflection({ text }));
}

function appendReflection(database) {
  return database.update(({ reflections }) => ({
    reflections: [...reflections, buildReflection()],
  }));
}

describe('large values', () => {
  it.each([
    ['ASCII', 'a'],
    ['surrogate pairs', '🌿'],
  ])('keeps 1,100 reflections of 2,000 %s characters', async (_kind, character) => {
    const reflections = buildLongReflections(1100, character.repeat(2000));

    const storage = await createSeededStorage({ reflections });

    expect((await loadStoredCollections(storage)).reflections).toEqual(reflections);
  });

  it('writes one new chunk for an appended record', async () => {
    const storage = await createSeededStorage({ reflections: buildLongReflections(100) });
    const oldKeys = new Set(storage.rows.keys());

    await appendReflection(await openDatabase(storage));

    expect([...storage.rows.keys()].filter((key) => !oldKeys.has(key))).toHaveLength(1);
  });

  it('removes the chunks of a value that shrinks', async () => {
    const storage = await createSeededStorage({ reflections: buildLongReflections(100) });
    const database = await openDatabase(storage);

    await database.update(() => ({ reflections: [] }));

    expect([...storage.rows.keys()]).toEqual(['andante/settings', 'andante/reflections']);
  });

  it('frees the chunks of a write that ran out of space', async () => {
    const storage = await createSeededStorage();
    const database = await openDatabase(storage);
    storage.setItem = jest
      .fn()
      .mockImplementationOnce(storage.setItem)
      .mockRejectedValue(new Error('Disk full'));

    await expect(
      database.update(() => ({ reflections: buildLongReflections(100) })),
    ).rejects.toThrow('Disk full');

    expect([...storage.rows.keys()]).toEqual(['andante/settings']);
  });
});

it('applies overlapping updates in order', async () => {
  const storage = createFakeStorage();
  const database = await openDatabase(storage);

  await Promise.all([appendReflection(database), appendReflection(database)]);

  expect((await loadStoredCollections(storage)).reflections).toHaveLength(2);
});

it('keeps a committed but unapplied change through the next write', async () => {
  const storage = createFakeStorage();
  const database = await openDatabase(storage);
  storage.faults.remainingWriteCount = 1;
  await appendReflection(database);
  storage.faults.remainingWriteCount = Infinity;

  await database.update(() => ({ treatmentDates: ['2027-03-01'] }));

  expect((await loadStoredCollections(storage)).reflections).toHaveLength(1);
});

describe.each([
  ['bad JSON', '{"id'],
  ['JSON of the wrong shape', '[{"id":1}]'],
])('with %s', (_kind, text) => {
  async function createCorruptStorage(name) {
    const collections = await loadStoredCollections(createFakeStorage(storageSnapshot));
    const storage = await createSeededStorage(collections);
    storage.rows.set(`andante/${name}`, text);
    return { storage, collections };
  }

  it.each(COLLECTION_NAMES)('in %s, keeps the other collections', async (name) => {
    const { storage, collections } = await createCorruptStorage(name);

    const maskedCollections = { [name]: null, recoveryCopies: null };
    expect({ ...(await loadStoredCollections(storage)), ...maskedCollections }).toEqual({
      ...collections,
      ...maskedCollections,
    });
  });

  it.each(COLLECTION_NAMES)('in %s, keeps the text after the next write to it', async (name) => {
    const { storage } = await createCorruptStorage(name);
    const database = await openDatabase(storage);

    await database.overwrite((collections) => ({ [name]: collections[name] }));

    expect((await loadStoredCollections(storage)).recoveryCopies).toContainEqual({
      collectionName: name,
      text,
      isNoticeDismissed: false,
    });
  });
});

it.each([{ date: 'yesterday' }, { feeling: 'elated' }, { text: null }, { createdAt: undefined }])(
  'starts a collection empty when a later record has %p',
  async (overrides) => {
    const storage = await createSeededStorage({
      reflections: [buildReflection(), buildReflection(overrides)],
    });

    expect((await loadStoredCollections(storage)).reflections).toBe(EMPTY_COLLECTIONS.reflections);
  },
);

it('rejects to update a malformed collection whose recovery copy was not stored', async () => {
  const storage = createFakeStorage({ 'andante/reflections': '{"id' });
  storage.faults.remainingWriteCount = 0;
  const database = await openDatabase(storage);
  storage.faults.remainingWriteCount = Infinity;

  await expect(appendReflection(database)).rejects.toThrow('collectionNames=reflections');
});

it('does not treat null from a retry as an empty collection', async () => {
  const storage = await createSeededStorage({ reflections: [buildReflection()] });
  storage.faults.unreadableKeys = ['andante/reflections'];
  const database = await openDatabase(storage);
  Object.assign(storage.faults, { unreadableKeys: [], nullKeys: ['andante/reflections'] });

  await database.loadUnreadable();

  expect(database.getState().unreadableNames).toEqual(['reflections']);
});

it.each([
  ['malformed', (storage) => storage.rows.set('andante/settings', '{')],
  ['unreadable', (storage) => storage.faults.unreadableKeys.push('andante/settings')],
])('keeps analytics off when the settings are %s', async (_kind, injectFault) => {
  const storage = await createSeededStorage({
    settings: buildSettings({ analyticsEnabled: false }),
  });
  injectFault(storage);

  const database = await openDatabase(storage);

  expect(database.getState().settings.analyticsEnabled).toBe(false);
});
