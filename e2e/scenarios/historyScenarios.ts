import { clickButtons, clickControl, pickDate } from '../pageActions';
import { LONGEST_TEXT, NO_RECORDS, SIX_WEEKS } from './records';
import type { Scenario } from './scenario';

const RECORD_IDS = {
  checkIn: 'today',
  plan: 'today',
  session: SIX_WEEKS.sessions[0]?.id,
  reflection: 'long',
  baseline: SIX_WEEKS.baseline?.id,
  monitorEntry: 'long',
};

export const HISTORY_SCENARIOS: Scenario[] = [
  { name: 'history', url: '/history', collections: SIX_WEEKS },
  { name: 'history-empty', url: '/history', collections: NO_RECORDS },
  {
    name: 'history-filtered',
    url: '/history',
    collections: SIX_WEEKS,
    interact: (page) => clickControl(page, 'checkbox', 'Reflections'),
  },
  {
    name: 'history-no-match',
    url: '/history',
    collections: SIX_WEEKS,
    interact: (page) => pickDate(page, /^Any date/, '2026-12-25'),
  },
  ...Object.entries(RECORD_IDS).map(([type, id]) => ({
    name: `record-${type}`,
    url: `/history/record?type=${type}&id=${id}`,
    collections: LONGEST_TEXT,
  })),
  {
    name: 'record-delete',
    url: '/history/record?type=plan&id=today',
    collections: LONGEST_TEXT,
    interact: (page) => clickButtons(page, /^Delete/),
  },
];
