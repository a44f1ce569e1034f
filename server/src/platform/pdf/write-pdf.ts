export interface PlainPage {
  heading: string;
  lines?: string[];
  /** White on green. */
  cover?: boolean;
  /** Degrees clockwise, as a scanner may save a page. */
  rotate?: number;
}

const literal = (text: string) => `(${text.replace(/[\\()]/g, '\\$&')})`;

function contentOf({ heading, lines = [], cover }: PlainPage) {
  return [
    `0.02 0.49 0.24 rg 0 ${cover ? 0 : 575} 420 595 re f BT`,
    cover ? '1 g /Bold 40 Tf 36 380 Td' : '/Bold 22 Tf 44 510 Td',
    `${literal(heading)} Tj`,
    `${cover ? 1 : 0.1} g /Plain 14 Tf 22 TL 0 -16 Td`,
    ...lines.map((line) => `${literal(line)} '`),
    'ET',
  ].join('\n');
}

/** A5 pages of Latin text, for the sample company, tests and benchmarks. */
export function writePdf(pages: PlainPage[], { trailer = '' } = {}) {
  const font = (name: string) =>
    `<< /Type /Font /Subtype /Type1 /BaseFont /${name} /Encoding /WinAnsiEncoding >>`;
  const pageNumber = (index: number) => 5 + 2 * index;
  const kids = pages.map((_, index) => `${pageNumber(index)} 0 R`).join(' ');
  const objects = [
    '<< /Type /Catalog /Pages 2 0 R >>',
    `<< /Type /Pages /Count ${pages.length} /Kids [${kids}] >>`,
    font('Helvetica'),
    font('Helvetica-Bold'),
    ...pages.flatMap((page, index) => [
      `<< /Type /Page /Parent 2 0 R /MediaBox [0 0 420 595] /Rotate ${page.rotate ?? 0}
          /Resources << /Font << /Plain 3 0 R /Bold 4 0 R >> >>
          /Contents ${pageNumber(index) + 1} 0 R >>`,
      `<< /Length ${contentOf(page).length} >>\nstream\n${contentOf(page)}\nendstream`,
    ]),
  ];

  let body = '%PDF-1.4\n';
  let table = `xref\n0 ${objects.length + 1}\n0000000000 65535 f \n`;
  for (const [index, object] of objects.entries()) {
    table += `${String(body.length).padStart(10, '0')} 00000 n \n`;
    body += `${index + 1} 0 obj\n${object}\nendobj\n`;
  }
  const end = `trailer\n<< /Size ${objects.length + 1} /Root 1 0 R ${trailer} >>\nstartxref\n${body.length}\n%%EOF\n`;
  return Buffer.from(body + table + end, 'latin1');
}
