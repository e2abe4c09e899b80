/** Sizes are relative to the page width, which differs between A4 and Letter. */
export const SUMMARY_STYLES = `
  @page { margin: 36pt; }
  * { box-sizing: border-box; -webkit-print-color-adjust: exact; print-color-adjust: exact; }
  body { margin: 0; color: #1a2333; background: #fff; font: 12px/1.4 -apple-system, Roboto, 'Segoe UI', Arial, sans-serif; }
  header { display: flex; align-items: flex-end; justify-content: space-between; padding-bottom: 8px; border-bottom: 2px solid #1a2333; }
  header div:last-child { text-align: right; }
  h1 { margin: 0; font-size: 22px; line-height: 1.2; }
  h2 { margin: 16px 0 4px; font-size: 14px; break-after: avoid; }
  p, ol { margin: 0; }
  ol { padding-left: 24px; }
  .range { font-size: 17px; font-weight: 700; }
  .secondary { color: #454f61; }
  .facts { margin: 8px 0; }
  .legend, .disclaimer { margin-top: 6px; font-size: 10.5px; }
  .legend { break-after: avoid; }
  table { width: 100%; margin-top: 10px; border-collapse: collapse; table-layout: fixed; font-size: 11px; break-inside: avoid; }
  th, td { padding: 3px 2px; text-align: center; line-height: 1.15; }
  thead th { font-size: 9.5px; vertical-align: bottom; border-bottom: 1px solid #1a2333; }
  tbody tr { border-bottom: 1px solid #d5dbe6; }
  th:first-child, .highest { text-align: left; }
  .statistics tbody td { height: 28px; }
  .group th { padding-top: 8px; color: #454f61; font-size: 9px; letter-spacing: 0.06em; text-transform: uppercase; }
  .average { font-size: 13px; font-weight: 700; }
  .small, td.highest { font-size: 9.5px; }
  .highest { padding-left: 6px; }
  .day { padding: 2px 1px; }
  thead .day { padding: 2px 0; font-size: 8.5px; font-weight: 400; white-space: nowrap; }
  .cell { display: block; height: 17px; border-radius: 3px; font-size: 10.5px; font-weight: 700; line-height: 17px; }
  .legend .cell { display: inline-block; width: 15px; text-align: center; }
  .missing { border: 1px dashed #687994; font-weight: 400; line-height: 14px; }
  .rating0 { background: #edf0f8; font-weight: 400; }
  .rating1 { background: #d9dff6; }
  .rating2 { background: #bec6f0; }
  .rating3 { background: #a0a6e6; color: #000; }
  .rating4 { background: #8080d6; color: #000; }
  .note { display: flex; padding: 4px 0; border-bottom: 1px solid #d5dbe6; break-inside: avoid; }
  .note strong { flex: 0 0 90px; }
  .userText { min-width: 0; white-space: pre-wrap; overflow-wrap: anywhere; }
`;
