import { STARTER_ACTIVITIES } from '@/lib/activity/catalog';

import { clickButtons, clickControl, fillField } from '../pageActions';
import { createPlannedDay, LONGEST_TEXT, NO_RECORDS, SIX_WEEKS } from './records';
import { SCENARIO_DATE, type Scenario } from './scenario';

const OPEN_PLAN = createPlannedDay(['suggested', 'suggested', 'suggested']);
const RUNNING_TIMER = createPlannedDay(['inProgress', 'suggested', 'suggested']);
const REST_DAY = createPlannedDay(['suggested', 'done', 'suggested'], { isRestDay: true });
const EMPTY_POOL = {
  activities: [],
  settings: { ...SIX_WEEKS.settings, hiddenActivityIds: STARTER_ACTIVITIES.map(({ id }) => id) },
};

export const PLAN_SCENARIOS: Scenario[] = [
  { name: 'welcome', url: '/', collections: {} },
  {
    name: 'setup',
    url: '/',
    collections: {},
    interact: async (page) => {
      await clickButtons(page, 'I understand');
      await clickControl(page, 'checkbox', 'Joy');
    },
  },
  { name: 'today-no-plan', url: '/', collections: NO_RECORDS },
  {
    name: 'today-plan',
    url: '/',
    time: '14:00',
    collections: createPlannedDay(['partial', 'done', 'suggested']),
  },
  {
    name: 'today-nothing-open',
    url: '/',
    time: '19:00',
    collections: createPlannedDay(['done', 'skipped', 'rested']),
  },
  { name: 'today-timer', url: '/', collections: RUNNING_TIMER },
  { name: 'today-rest', url: '/', collections: REST_DAY },
  { name: 'today-longest', url: '/', time: '23:00', collections: LONGEST_TEXT },
  {
    name: 'check-in',
    url: '/check-in',
    collections: NO_RECORDS,
    interact: (page) => clickControl(page, 'radio', /A little/),
  },
  {
    name: 'check-in-error',
    url: '/check-in',
    collections: NO_RECORDS,
    interact: (page) => clickButtons(page, 'Show my plan'),
  },
  {
    name: 'check-in-optional',
    url: '/check-in',
    collections: NO_RECORDS,
    interact: async (page) => {
      await clickControl(page, 'radio', /A little/);
      await clickButtons(page, /Add sleep/);
      await clickControl(page, 'radio', /Restless/);
    },
  },
  {
    name: 'plan-swapped',
    url: '/plan',
    collections: OPEN_PLAN,
    interact: (page) => clickButtons(page, /Swap Feet up/),
  },
  {
    name: 'plan-states',
    url: '/plan',
    collections: createPlannedDay(['inProgress', 'skipped', 'rested']),
  },
  { name: 'plan-rest', url: '/plan', collections: REST_DAY },
  { name: 'plan-none', url: '/plan', collections: NO_RECORDS },
  {
    name: 'plan-short',
    url: '/plan',
    collections: { ...createPlannedDay(['suggested']), ...EMPTY_POOL },
  },
  {
    name: 'plan-empty-pool',
    url: '/plan',
    collections: { ...createPlannedDay([]), ...EMPTY_POOL },
  },
  { name: 'timer', url: '/timer', collections: RUNNING_TIMER },
  {
    name: 'timer-paused',
    url: '/timer',
    collections: RUNNING_TIMER,
    interact: (page) => clickButtons(page, 'Pause'),
  },
  {
    name: 'timer-partly-done',
    url: '/timer',
    collections: RUNNING_TIMER,
    interact: (page) => clickButtons(page, 'Partly done'),
  },
  {
    name: 'timer-overrun',
    url: '/timer',
    time: '12:00',
    collections: RUNNING_TIMER,
    interact: (page) => clickButtons(page, 'Done'),
  },
  {
    name: 'timer-finished',
    url: '/timer',
    collections: RUNNING_TIMER,
    interact: (page) => clickButtons(page, 'Done'),
  },
  { name: 'timer-longest', url: '/timer', time: '23:00', collections: LONGEST_TEXT },
  {
    name: 'reflection-error',
    url: '/reflection',
    collections: NO_RECORDS,
    interact: (page) => clickButtons(page, 'Save reflection'),
  },
  {
    name: 'reflection-draft',
    url: '/reflection',
    collections: {
      ...NO_RECORDS,
      drafts: [
        {
          key: 'reflection/',
          values: {
            date: SCENARIO_DATE,
            feeling: 'calm',
            text: 'The song helped more than I expected.',
          },
        },
      ],
    },
  },
  {
    name: 'reflection-save-failed',
    url: '/reflection',
    collections: NO_RECORDS,
    initScript: () => {
      Storage.prototype.setItem = (key) => {
        throw new Error(`Injected write failure: key=${key}`);
      };
    },
    interact: async (page) => {
      await clickControl(page, 'radio', 'Okay');
      await fillField(page, 'Anything you want to write down', 'A slow day.');
      await clickButtons(page, 'Save reflection');
    },
  },
  { name: 'reflection-longest', url: '/reflection?id=long', collections: LONGEST_TEXT },
];
