import { randomBytes } from 'node:crypto';
import sharp from 'sharp';

/** A picture of a receipt, with text at its bottom edge so that a test can detect a watermark covering it. */
export function drawReceipt(width = 1200, height = 900) {
  const svg = `<svg xmlns="http://www.w3.org/2000/svg" width="${width}" height="${height}" viewBox="0 0 1200 900" preserveAspectRatio="none">
    <rect width="1200" height="900" fill="#f4f1e8"/>
    <g font-family="monospace" font-size="64" font-weight="bold" fill="#222">
      <text x="100" y="140">FUEL RECEIPT</text><text x="100" y="340">PUMP 4 DIESEL</text>
      <text x="100" y="460">85.50 L</text><text x="100" y="880">TOTAL 162.45</text>
    </g></svg>`;
  return sharp(Buffer.from(svg));
}

/** A valid PDF with one line of text per page. */
export function buildPdf(pageTexts = ['Invoice 1042']) {
  const pageReferences = pageTexts.map((_, index) => `${4 + 2 * index} 0 R`).join(' ');
  const objects = [
    '<< /Type /Catalog /Pages 2 0 R >>',
    `<< /Type /Pages /Kids [${pageReferences}] /Count ${pageTexts.length} >>`,
    '<< /Type /Font /Subtype /Type1 /BaseFont /Helvetica >>',
  ];
  for (const text of pageTexts) {
    const content = `BT /F1 32 Tf 60 740 Td (${text}) Tj ET`;
    objects.push(
      `<< /Type /Page /Parent 2 0 R /MediaBox [0 0 595 842] /Resources << /Font << /F1 3 0 R >> >> /Contents ${objects.length + 2} 0 R >>`,
      `<< /Length ${content.length} >>\nstream\n${content}\nendstream`,
    );
  }

  let body = '%PDF-1.4\n';
  let crossReferences = '0000000000 65535 f \n';
  for (const [index, object] of objects.entries()) {
    crossReferences += `${String(body.length).padStart(10, '0')} 00000 n \n`;
    body += `${index + 1} 0 obj\n${object}\nendobj\n`;
  }
  const size = objects.length + 1;
  return Buffer.from(
    `${body}xref\n0 ${size}\n${crossReferences}trailer\n<< /Size ${size} /Root 1 0 R >>\nstartxref\n${body.length}\n%%EOF\n`,
  );
}

/** Unique, incompressible bytes with a JPEG signature. They pass the type check but cannot be decoded. */
export const buildJpegBytes = (byteCount = 2000) =>
  Buffer.concat([Buffer.from('ffd8ffe0', 'hex'), randomBytes(byteCount - 4)]);
