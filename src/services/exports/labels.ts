import { escape } from 'es-toolkit';
import { encode } from 'uqr';

import type { Asset } from '../../../domain/asset';

/** The asset's code as a QR code, with enough error correction to survive a smear of diesel. */
export function qrSvg(code: string) {
  const { size, data } = encode(code, { ecc: 'Q', border: 4 });
  const strokes = data.flatMap((row, y) =>
    [...row.map(Number).join('').matchAll(/1+/g)].map((run) => `M${run.index} ${y}.5h${run[0].length}`),
  );
  return (
    `<svg xmlns="http://www.w3.org/2000/svg" viewBox="0 0 ${size} ${size}" shape-rendering="crispEdges">` +
    `<rect width="${size}" height="${size}" fill="white"/><path stroke="black" d="${strokes.join('')}"/></svg>`
  );
}

const STYLE = `
  @page { margin: 10mm }
  body { margin: 0; font-family: sans-serif; color: black; background: white }
  figure { display: inline-block; vertical-align: top; box-sizing: border-box; width: 60mm; margin: 0;
    padding: 2mm 3mm 4mm; border: 0.2mm dashed grey; text-align: center; break-inside: avoid; overflow-wrap: anywhere }
  svg { width: 42mm; height: 42mm }
  b { display: block; font-size: 16pt }
  span { font-size: 9pt }`;

/** A page of labels to cut out, three abreast on A4 or Letter. */
export function labelSheet(assets: Pick<Asset, 'code' | 'name'>[]) {
  const labels = assets.map(
    ({ code, name }) => `<figure>${qrSvg(code)}<b>${escape(code)}</b><span>${escape(name)}</span></figure>`,
  );
  return `<!doctype html><meta charset="utf-8"><title>Brimlog labels</title><style>${STYLE}</style>${labels.join('')}`;
}
