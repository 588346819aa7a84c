/** In CSS pixels. The page is the printable area of A4 as iOS lays it out, which is smaller than Android's. */
export const EXPORT_LAYOUT = {
  pageWidth: 644,
  pageHeight: 952,
  titleHeight: 96,
  lineHeight: 14,
  cellPadding: 6,
  averageCharacterWidth: 5.3,
} as const;

export const EXPORT_STYLES = `
  @page {
    size: A4;
    margin: 40pt;
    @bottom-right { content: counter(page) ' / ' counter(pages); font: 9px Helvetica, Roboto, Arial, sans-serif; color: #5A5F66; }
  }
  body {
    max-width: ${EXPORT_LAYOUT.pageWidth}px;
    margin: 0 auto;
    font: 10.5px/${EXPORT_LAYOUT.lineHeight}px Helvetica, Roboto, Arial, sans-serif;
    color: #14181C;
    -webkit-print-color-adjust: exact;
  }
  header { margin-bottom: 18px; }
  h1 { margin: 4px 0; font-size: 24px; line-height: 30px; }
  p { margin: 0; font-size: 12px; line-height: 16px; color: #5A5F66; }
  .company { font-weight: 700; letter-spacing: 0.6px; color: #B03C0B; }
  table { width: 100%; border-collapse: collapse; table-layout: fixed; }
  table + table { page-break-before: always; }
  tr { page-break-inside: avoid; }
  th, td { padding: ${EXPORT_LAYOUT.cellPadding}px; box-sizing: border-box; text-align: left; vertical-align: top; }
  th { border-bottom: 1.5px solid #C8460F; background: #FCE9DF; color: #B03C0B; }
  td { border-bottom: 1px solid #E5E5EA; white-space: pre-line; overflow-wrap: anywhere; }
  td.title { font-weight: 700; }
  td.notes { color: #5A5F66; }
`;
