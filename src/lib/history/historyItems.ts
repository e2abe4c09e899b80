import type { CalendarDate } from '../dates/calendarDate';
import type { MonitorBaseline, MonitorEntry } from '../monitor/schema';
import type { DailyCheckIn, Plan } from '../plan/schema';
import { findById } from '../records';
import type { Reflection } from '../reflection/schema';
import { compareStrings } from '../text';
import type { ActivitySession } from '../timer/schema';

export type RecordsByType = {
  checkIn: DailyCheckIn[];
  plan: Plan[];
  session: ActivitySession[];
  reflection: Reflection[];
  baseline: MonitorBaseline[];
  monitorEntry: MonitorEntry[];
};

export type HistoryItemType = keyof RecordsByType;

export type HistoryItem = {
  [Type in HistoryItemType]: { type: Type; record: RecordsByType[Type][number] };
}[HistoryItemType];

export type HistoryDay = { date: CalendarDate; items: HistoryItem[] };

export const HISTORY_TYPE_FILTERS = [
  'checkIns',
  'plans',
  'sessions',
  'reflections',
  'monitor',
] as const;

export type HistoryTypeFilter = (typeof HISTORY_TYPE_FILTERS)[number];

/** Empty `types` and a null `date` match every record. */
export type HistoryFilter = { types: HistoryTypeFilter[]; date: CalendarDate | null };

const ITEM_TYPES_BY_FILTER: Record<HistoryTypeFilter, HistoryItemType[]> = {
  checkIns: ['checkIn'],
  plans: ['plan'],
  sessions: ['session'],
  reflections: ['reflection'],
  monitor: ['baseline', 'monitorEntry'],
};

const ITEM_TYPES = Object.values(ITEM_TYPES_BY_FILTER).flat();

/** Returns the matching days, newest first. `sortDayItems` orders a day when it is displayed. */
export function listHistoryDays(recordsByType: RecordsByType, filter: HistoryFilter): HistoryDay[] {
  const types =
    filter.types.length > 0
      ? filter.types.flatMap((name) => ITEM_TYPES_BY_FILTER[name])
      : ITEM_TYPES;
  const daysByDate = new Map<CalendarDate, HistoryDay>();

  for (const type of types) {
    for (const record of recordsByType[type]) {
      const { date } = record;
      if (filter.date === null || date === filter.date) {
        const day = daysByDate.get(date) ?? { date, items: [] };
        day.items.push({ type, record } as HistoryItem);
        daysByDate.set(date, day);
      }
    }
  }
  return [...daysByDate.values()].sort((first, second) => compareStrings(second.date, first.date));
}

function getItemTime(item: HistoryItem, dayItems: HistoryItem[]): number {
  switch (item.type) {
    case 'plan': {
      // A plan has no timestamp; it directly follows its check-in.
      const checkIn = dayItems.find(({ type }) => type === 'checkIn');
      return checkIn ? getItemTime(checkIn, dayItems) + 1 : 0;
    }
    case 'session':
      return Date.parse(item.record.endedAt);
    case 'monitorEntry':
      return Date.parse(item.record.updatedAt);
    default:
      return Date.parse(item.record.createdAt);
  }
}

/** Returns the items of one day, newest first. */
export function sortDayItems(items: HistoryItem[]): HistoryItem[] {
  return [...items].sort((first, second) => getItemTime(second, items) - getItemTime(first, items));
}

/** `typeName` and `id` come from a link, so either may be invalid. */
export function findHistoryItem(
  recordsByType: RecordsByType,
  typeName: string | undefined,
  id: string | undefined,
): HistoryItem | undefined {
  const type = ITEM_TYPES.find((candidate) => candidate === typeName);
  const record = type && findById<HistoryItem['record']>(recordsByType[type], id);
  return record && ({ type, record } as HistoryItem);
}
