import type { Size } from '../../device/imaging';

export const PHOTO_QUALITIES = {
  standard: { longEdge: 2048, jpegQuality: 0.8 },
  small: { longEdge: 1280, jpegQuality: 0.7 },
};
export type PhotoQuality = keyof typeof PHOTO_QUALITIES;

const NARROWEST = 480;
/** Room for the longest line: the time and a 20-letter asset code, in bold. */
const EMS_PER_LINE = 31;
const LARGEST_TYPE = 48;

const scaled = ({ width, height }: Size, scale: number): Size => ({
  width: Math.max(1, Math.round(width * Math.min(1, scale))),
  height: Math.max(1, Math.round(height * Math.min(1, scale))),
});

export const shrunkTo = (longEdge: number) => (size: Size) =>
  scaled(size, longEdge / Math.max(size.width, size.height));

export type StampLayout = ReturnType<typeof layOutStamp>;

/** In pixels. The stamp has a band to itself, and the picture gives way to it, so that it covers nothing. */
export function layOutStamp(size: Size) {
  const width = Math.max(size.width, NARROWEST);
  const fontSize = Math.min(Math.floor(width / EMS_PER_LINE), LARGEST_TYPE);
  const band = Math.round(fontSize * 3.2);
  const height = Math.max(size.height, band * 3);
  return { canvas: { width, height }, picture: scaled(size, (height - band) / size.height), band, fontSize };
}
