import { splitEvenly } from '../../arrays';
import { formatDayOfMonth, formatShortMonth, formatCalendarRange } from '../../dates/dateFormat';
import { formatAverage, formatHighestRating } from '../descriptions';
import type { ItemKey, Rating } from '../items';
import { ITEM_GROUPS, ITEM_LABELS } from '../labels';
import { getRangeOfDays, type MonitorDay } from '../period';
import { getDayRating } from '../statistics';
import type { AppointmentSummary } from '../summary';

/** A three-week cycle with a few days' delay still fits beside the statistics. */
const MAX_INLINE_DAY_COUNT = 24;
const MAX_DAYS_PER_TABLE = 31;

/** `inlineWidth` is the percentage of the page that a column takes when the days are beside it. */
const STATISTIC_COLUMNS = [
  { title: 'Item', inlineWidth: 15 },
  { title: 'Baseline', inlineWidth: 6.5 },
  { title: 'Average', inlineWidth: 8.5 },
  { title: 'Days rated', inlineWidth: 7 },
  { title: 'Highest', inlineWidth: 12.5, className: 'highest' },
];

export function renderRatingCell(rating: Rating | null): string {
  return `<span class="cell ${rating === null ? 'missing' : `rating${rating}`}">${rating ?? '–'}</span>`;
}

function renderDayHeaders(days: MonitorDay[]): string {
  const headers = days.map(({ date, isTreatmentDay }, index) => {
    const isMonthStart = index === 0 || date.endsWith('-01');
    const month = isMonthStart ? `<b>${formatShortMonth(date)}</b>` : '';
    return `<th class="day">${month}<br>${formatDayOfMonth(date)}<br>${isTreatmentDay ? '◆' : '&nbsp;'}</th>`;
  });
  return headers.join('');
}

function renderDayCells(days: MonitorDay[], itemKey: ItemKey): string {
  return days
    .map((day) => `<td class="day">${renderRatingCell(getDayRating(day, itemKey))}</td>`)
    .join('');
}

function renderStatisticCells(summary: AppointmentSummary, itemKey: ItemKey): string {
  const { baselineRating, average, ratedDayCount, highest } = summary.items[itemKey];
  return `
    <td>${baselineRating}</td>
    <td class="${average === null ? 'small' : 'average'}">${formatAverage(average)}</td>
    <td>${ratedDayCount} of ${summary.period.days.length}</td>
    <td class="highest">${highest ? formatHighestRating(highest, summary.referenceDate) : 'Not recorded'}</td>`;
}

function renderItemRows(renderCells: (itemKey: ItemKey) => string): string {
  const rows = ITEM_GROUPS.flatMap(({ title, itemKeys }) => [
    `<tr class="group"><th colspan="2">${title}</th></tr>`,
    ...itemKeys.map(
      (itemKey) => `<tr><th scope="row">${ITEM_LABELS[itemKey]}</th>${renderCells(itemKey)}</tr>`,
    ),
  ]);
  return `<tbody>${rows.join('')}</tbody>`;
}

function canInlineDays({ period }: AppointmentSummary): boolean {
  return period.days.length <= MAX_INLINE_DAY_COUNT;
}

/** Includes the daily ratings when they fit. */
export function renderStatisticsTable(summary: AppointmentSummary): string {
  const inlineDays = canInlineDays(summary) ? summary.period.days : [];
  const headers = STATISTIC_COLUMNS.map(({ title, inlineWidth, className = '' }) => {
    const width = inlineDays.length > 0 ? inlineWidth : inlineWidth * 2;
    return `<th class="${className}" style="width: ${width}%">${title}</th>`;
  });
  return `<table class="statistics">
    <thead><tr>${headers.join('')}${renderDayHeaders(inlineDays)}</tr></thead>
    ${renderItemRows((itemKey) => renderStatisticCells(summary, itemKey) + renderDayCells(inlineDays, itemKey))}
  </table>`;
}

/** Returns an empty string when the statistics table holds the daily ratings. */
export function renderDailyTables(summary: AppointmentSummary): string {
  if (canInlineDays(summary)) {
    return '';
  }
  const tables = splitEvenly(summary.period.days, MAX_DAYS_PER_TABLE).map(
    (days) => `<table>
      <thead><tr><th style="width: 19%">${formatCalendarRange(getRangeOfDays(days), null)}</th>${renderDayHeaders(days)}</tr></thead>
      ${renderItemRows((itemKey) => renderDayCells(days, itemKey))}
    </table>`,
  );
  return tables.join('');
}
