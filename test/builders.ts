import { Buffer } from 'node:buffer';

import { mapItemKeys } from '@/lib/monitor/items';
import { INITIAL_SETTINGS } from '@/lib/settings/schema';

export const TODAY = '2027-03-09';

const TIMESTAMP = '2027-03-09T08:00:00.000Z';

let idCount = 0;

function createId(prefix) {
  idCount += 1;
  return `${prefix}-${idCount}`;
}

/** Settings after the first run. */
export function buildSettings(overrides = {}) {
  return { ...INITIAL_SETTINGS, safetyAcknowledgedAt: TIMESTAMP, hasSeenSetup: true, ...overrides };
}

export function buildActivity(overrides = {}) {
  return {
    id: createId('activity'),
    title: 'Call Zoë',
    category: 'joy',
    energyLevel: 'low',
    minutes: 10,
    icon: 'call',
    steps: ['Get comfortable.'],
    isStarter: false,
    createdAt: TIMESTAMP,
    updatedAt: TIMESTAMP,
    ...overrides,
  };
}

export function buildCheckIn(overrides = {}) {
  return {
    id: createId('check-in'),
    date: TODAY,
    energy: 2,
    sleep: null,
    clarity: null,
    symptomLoad: null,
    createdAt: TIMESTAMP,
    ...overrides,
  };
}

export function buildPlanItem(overrides = {}) {
  return {
    id: createId('item'),
    activityId: 'mind-watch-sky',
    state: 'suggested',
    replacedById: null,
    ...overrides,
  };
}

export function buildPlan(overrides = {}) {
  return {
    id: createId('plan'),
    date: TODAY,
    checkInId: 'check-in',
    isRestDay: false,
    items: [buildPlanItem()],
    ...overrides,
  };
}

/** Returns the `checkIns` and `plans` of one day. The default plan holds "Watch the sky". */
export function buildPlannedDay(planOverrides = {}) {
  const checkIn = buildCheckIn({ date: planOverrides.date ?? TODAY });
  return { checkIns: [checkIn], plans: [buildPlan({ checkInId: checkIn.id, ...planOverrides })] };
}

export function buildTimer(overrides = {}) {
  return {
    date: TODAY,
    planItemId: 'item',
    activityId: 'mind-watch-sky',
    estimatedMinutes: 5,
    startedAt: TIMESTAMP,
    accumulatedMs: 0,
    runningSince: TIMESTAMP,
    ...overrides,
  };
}

export function buildSession(overrides = {}) {
  return {
    id: createId('session'),
    date: TODAY,
    planItemId: null,
    activityId: 'mind-watch-sky',
    startedAt: TIMESTAMP,
    endedAt: TIMESTAMP,
    minutesDone: 5,
    outcome: 'done',
    ...overrides,
  };
}

export function buildReflection(overrides = {}) {
  return {
    id: createId('reflection'),
    date: TODAY,
    planId: null,
    feeling: 'calm',
    text: 'A slow day',
    createdAt: TIMESTAMP,
    ...overrides,
  };
}

export function buildBaseline({ ratings, ...overrides } = {}) {
  return {
    id: createId('baseline'),
    createdAt: '2027-02-16T12:00:00.000Z',
    date: '2027-02-16',
    updatedAt: null,
    updatedDate: null,
    ratings: { ...mapItemKeys(() => 0), ...ratings },
    notes: '',
    ...overrides,
  };
}

export function buildMonitorEntry({ ratings = { fatigue: 2 }, ...overrides } = {}) {
  return {
    id: createId('entry'),
    date: TODAY,
    ratings: { ...mapItemKeys(() => null), ...ratings },
    notes: '',
    updatedAt: TIMESTAMP,
    ...overrides,
  };
}

/** `content` is bytes, text, or a value to write as JSON. */
export function buildPickedFile(content) {
  const isRaw = typeof content === 'string' || Buffer.isBuffer(content);
  const bytes = new Uint8Array(Buffer.from(isRaw ? content : JSON.stringify(content)));
  return {
    sizeInBytes: bytes.length,
    readBytes: jest.fn(async () => bytes),
    deleteCopy: jest.fn(),
  };
}
