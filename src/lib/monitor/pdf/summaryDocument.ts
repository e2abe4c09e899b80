import escapeHtml from 'escape-html';

import { formatShortDate } from '../../dates/dateFormat';
import type { HtmlDocument } from '../../services';
import { QUESTIONS_HEADING } from '../labels';
import {
  SCALE_STATEMENT,
  SUMMARY_DISCLAIMER,
  type AppointmentSummary,
  type LabelledText,
} from '../summary';
import { SUMMARY_STYLES } from './summaryStyles';
import { renderDailyTables, renderRatingCell, renderStatisticsTable } from './summaryTables';

function renderLegend({ period }: AppointmentSummary): string {
  const hasTreatmentDay = period.days.some((day) => day.isTreatmentDay);
  return `<p class="legend">
    ${renderRatingCell(0)} None, or no difficulty &emsp;
    ${renderRatingCell(4)} Strongest or hardest &emsp;
    ${renderRatingCell(null)} Not recorded, and left out of averages &emsp;
    ${hasTreatmentDay ? '◆ Treatment day' : ''}
  </p>`;
}

function renderQuestions(questions: string[]): string {
  const items = questions.map((text) => `<li class="userText">${escapeHtml(text)}</li>`);
  return items.length > 0 ? `<h2>${QUESTIONS_HEADING}</h2><ol>${items.join('')}</ol>` : '';
}

function renderNotes(notes: LabelledText[]): string {
  const rows = notes.map(
    ({ label, text }) =>
      `<div class="note"><strong>${label}</strong><p class="userText">${escapeHtml(text)}</p></div>`,
  );
  return rows.length > 0 ? `<h2>Notes</h2>${rows.join('')}` : '';
}

/** The HTML loads no font, image or script. Questions and notes are its only user text. */
export function createSummaryDocument(summary: AppointmentSummary): HtmlDocument {
  const { start, end } = summary.period.range;
  const title = `Andante summary ${start} to ${end}`;
  const facts = summary.facts.map(({ label, text }) => `<p><strong>${label}:</strong> ${text}</p>`);
  const dailyTables = renderDailyTables(summary);

  const html = `<!doctype html>
<html lang="en-GB">
<head>
  <meta charset="utf-8">
  <meta name="viewport" content="width=device-width, initial-scale=1">
  <title>${title}</title>
  <style>${SUMMARY_STYLES}</style>
</head>
<body>
  <header>
    <div>
      <h1>Appointment summary</h1>
      <p class="secondary">Prepared with Andante on ${formatShortDate(summary.preparedOn, null)}</p>
    </div>
    <div>
      <p class="range">${summary.rangeText}</p>
      <p class="secondary">${summary.recordedDaysText}</p>
    </div>
  </header>
  <div class="facts">${facts.join('')}</div>
  <p>${SCALE_STATEMENT}</p>
  ${renderStatisticsTable(summary)}
  ${dailyTables ? '' : renderLegend(summary)}
  <p class="disclaimer secondary">${SUMMARY_DISCLAIMER}</p>
  ${renderQuestions(summary.questions)}
  ${dailyTables && `<h2>Day by day</h2>${renderLegend(summary)}${dailyTables}`}
  ${renderNotes(summary.notes)}
</body>
</html>`;

  return { fileName: `${title.replaceAll(' ', '-')}.pdf`, html };
}
