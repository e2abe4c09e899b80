import type { AtomicStorage } from './atomicStorage';
import {
  COLLECTION_SCHEMAS,
  EMPTY_COLLECTIONS,
  getStorageKey,
  type CollectionName,
  type Collections,
} from './collections';
import { createShapeCheck } from '../schema/shapeCheck';

export type MalformedCollection = { collectionName: CollectionName; text: string };

type ReadResult = {
  /** The collections that are valid or have never been written. */
  values: Partial<Collections>;
  malformed: MalformedCollection[];
};

/** Returns undefined when `text` is not JSON of the collection's shape. */
function parseCollection(name: CollectionName, text: string): unknown {
  const hasValidShape = createShapeCheck(COLLECTION_SCHEMAS[name].describe());
  try {
    const value: unknown = JSON.parse(text);
    return hasValidShape(value) ? value : undefined;
  } catch {
    return undefined;
  }
}

/** Reads each collection independently. One whose read rejects is absent from the result. */
export async function readCollections(
  storage: AtomicStorage,
  names: CollectionName[],
): Promise<ReadResult> {
  const values: Record<string, unknown> = {};
  const malformed: MalformedCollection[] = [];

  async function readCollection(name: CollectionName): Promise<void> {
    const text = await storage.readText(getStorageKey(name));
    if (text === null) {
      values[name] = EMPTY_COLLECTIONS[name];
      return;
    }
    const value = parseCollection(name, text);
    if (value === undefined) {
      malformed.push({ collectionName: name, text });
    } else {
      values[name] = value;
    }
  }

  await Promise.allSettled(names.map(readCollection));
  return { values, malformed };
}
