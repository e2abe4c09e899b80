import { clickButtons, clickControl, fillField } from '../pageActions';
import { createPlannedDay, LONGEST_TEXT, NO_RECORDS, SIX_WEEKS } from './records';
import type { Scenario } from './scenario';

export const LIBRARY_SCENARIOS: Scenario[] = [
  {
    name: 'library',
    url: '/activities',
    collections: SIX_WEEKS,
    interact: (page) => clickControl(page, 'checkbox', 'Low energy'),
  },
  {
    name: 'library-no-match',
    url: '/activities',
    collections: NO_RECORDS,
    interact: (page) => fillField(page, 'Search activities', 'knitting'),
  },
  { name: 'activity-movement', url: '/activities/movement-ankle-circles', collections: NO_RECORDS },
  {
    name: 'activity-mind-added',
    url: '/activities/mind-watch-sky',
    collections: createPlannedDay([]),
    interact: (page) => clickButtons(page, 'Add to today'),
  },
  {
    name: 'activity-recovery-hidden',
    url: '/activities/recovery-short-doze',
    collections: NO_RECORDS,
    interact: (page) => clickButtons(page, 'Hide from suggestions'),
  },
  { name: 'activity-joy-custom', url: '/activities/sample-call', collections: SIX_WEEKS },
  {
    name: 'activity-delete',
    url: '/activities/sample-call',
    collections: SIX_WEEKS,
    interact: (page) => clickButtons(page, 'Delete activity'),
  },
  { name: 'activity-longest', url: '/activities/long', collections: LONGEST_TEXT },
  { name: 'activity-missing', url: '/activities/unknown', collections: NO_RECORDS },
  {
    name: 'editor-error',
    url: '/activities/new',
    collections: NO_RECORDS,
    interact: (page) => clickButtons(page, 'Save activity'),
  },
  { name: 'editor-longest', url: '/activities/edit?id=long', collections: LONGEST_TEXT },
];
