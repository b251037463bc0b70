import type { LabelledValue, PrintDocument, PrintedParty, PrintedTable } from './printDocument';
import { lightColors } from '../../styles/colors';

const { onSurface, onSurfaceVariant, onPrimaryContainer, primaryContainer, outlineVariant, error } =
  lightColors;

const STYLE_SHEET = `
  @page { margin: 14mm }
  body { margin: 0; font: 13px/1.45 -apple-system, Roboto, Helvetica, Arial, sans-serif; color: ${onSurface};
    font-variant-numeric: tabular-nums; overflow-wrap: anywhere; -webkit-print-color-adjust: exact }
  h1, h2, p { margin: 0 }
  h1 { font-size: 22px; color: ${onPrimaryContainer} }
  h2 { font-size: 16px }
  p, .label { color: ${onSurfaceVariant} }
  .columns { display: flex; gap: 32px; padding: 14px 0; break-inside: avoid }
  .columns > div { flex: 1 }
  header { border-bottom: 2px solid ${onPrimaryContainer} }
  .title { text-align: right }
  .mark { color: ${error}; letter-spacing: 2px }
  .pair { display: flex; justify-content: space-between; gap: 16px; padding: 2px 8px; text-align: right }
  .label { flex-shrink: 0; max-width: 65%; text-align: left }
  .emphasized { margin: 4px 0; padding: 8px; border-radius: 6px; font-size: 16px; background: ${primaryContainer} }
  .emphasized span { font-weight: 700; color: ${onPrimaryContainer} }
  table { width: 100%; margin-top: 12px; border-collapse: collapse }
  tr { break-inside: avoid }
  th, td { padding: 6px 8px; border-bottom: 1px solid ${outlineVariant}; text-align: right; white-space: nowrap }
  th { color: ${onPrimaryContainer}; background: ${primaryContainer} }
  th:first-child, td:first-child { width: 40%; text-align: left; white-space: normal }
  .signature { width: 240px; margin-top: 64px; padding-top: 4px; border-top: 1px solid ${onSurfaceVariant} }
`;

function escapeHtml(text: string): string {
  return text.replaceAll('&', '&amp;').replaceAll('<', '&lt;').replaceAll('>', '&gt;');
}

/** The only way that a document's text enters the page. */
function renderTexts(tag: string, texts: readonly (string | null)[], className = ''): string {
  return texts
    .map((text) => (text === null ? '' : `<${tag} class="${className}">${escapeHtml(text)}</${tag}>`))
    .join('');
}

function renderParty(party: PrintedParty | null): string {
  return party ? renderTexts('h2', [party.name]) + renderTexts('p', party.details) : '';
}

function renderPair({ label, value, isEmphasized }: LabelledValue & { isEmphasized?: boolean }): string {
  return `<div class="pair ${isEmphasized ? 'emphasized' : ''}">${renderTexts('span', [label], 'label')}${renderTexts('span', [value])}</div>`;
}

function renderTable({ columns, rows }: PrintedTable): string {
  const body = rows.map((row) => `<tr>${renderTexts('td', row.cells)}</tr>`).join('');
  return `<table><thead><tr>${renderTexts('th', columns)}</tr></thead><tbody>${body}</tbody></table>`;
}

/** The page for system printing and PDF files. */
export function renderHtml(document: PrintDocument): string {
  return `<!doctype html>
<html>
<head><meta charset="utf-8"><title>${escapeHtml(document.number ?? document.title)}</title><style>${STYLE_SHEET}</style></head>
<body>
  <header class="columns">
    <div>${renderParty(document.issuer)}</div>
    <div class="title">${renderTexts('h1', [document.title])}${renderTexts('h2', [document.number])}${renderTexts('h2', document.marks, 'mark')}</div>
  </header>
  <section class="columns">
    <div>${renderParty(document.receiver)}</div>
    <div>${document.facts.map(renderPair).join('')}</div>
  </section>
  ${document.tables.map(renderTable).join('')}
  <section class="columns">
    <div>${renderTexts('p', document.notes)}${renderTexts('p', [document.signatureLabel], 'signature')}</div>
    <div>${document.totals.map(renderPair).join('')}</div>
  </section>
</body>
</html>`;
}
