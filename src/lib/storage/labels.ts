import { formatList } from '../text';
import { COLLECTION_NAMES, type CollectionName } from './collections';

const COLLECTION_LABELS: Record<CollectionName, string> = {
  settings: 'settings',
  careContact: 'care team contact',
  activities: 'own activities',
  checkIns: 'check-ins',
  plans: 'plans',
  timer: 'timer',
  sessions: 'activity sessions',
  reflections: 'reflections',
  baseline: 'baseline',
  monitorEntries: 'Monitor entries',
  treatmentDates: 'treatment days',
  questions: 'appointment questions',
  drafts: 'unsaved drafts',
  recoveryCopies: 'recovery copies',
};

/** Returns "plans and reflections", to follow the word "your". */
export function formatCollectionNames(names: readonly string[]): string {
  return formatList(
    COLLECTION_NAMES.filter((name) => names.includes(name)).map((name) => COLLECTION_LABELS[name]),
  );
}
