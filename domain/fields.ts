import { z } from 'zod';

export const id = z.guid('An id must be a UUID.').toLowerCase();

const EARLIEST = Date.UTC(1969, 0);
const LATEST = Date.UTC(9999, 0);

/** Rewritten in UTC with milliseconds, so that instants compare and sort as text. */
export const instant = z.iso
  .datetime({ offset: true, error: 'Give the time in ISO 8601 with an offset.', abort: true })
  .refine((time) => Date.parse(time) >= EARLIEST && Date.parse(time) < LATEST, 'That date is out of range.')
  .transform((time) => new Date(time).toISOString());

export const between = (min: number, max: number, message: string) =>
  z.number(message).min(min, message).max(max, message);

export const latitude = between(-90, 90, 'Latitude must be between -90 and 90.');
export const longitude = between(-180, 180, 'Longitude must be between -180 and 180.');

export const flag = (name: string) => z.boolean(`${name} must be true or false.`);

// PostgreSQL stores neither NUL nor half of an emoji, which a cut-off paste can leave behind.
const UNSTORABLE = /[\0\ud800-\udfff]/gu;

/** Free text. Its length counts code points, so an emoji is one character. */
export const text = (label: string, max: number) =>
  z
    .string(`${label} is required, as text.`)
    .overwrite((value) => value.replace(UNSTORABLE, '\ufffd'))
    .refine(
      (value) => value.length <= 2 * max && [...value].length <= max,
      `${label} can have at most ${max} characters.`,
    );

export const requiredText = (label: string, max: number) =>
  text(label, max).trim().min(1, `${label} is required.`);

const DIGIT_ZEROS = [0x660, 0x6f0, 0x966, 0x9e6, 0xe50, 0x1040];

/** Digits from any common keypad become 0–9, and invisible marks go. */
export const plainDigits = (typed: string) =>
  typed
    .normalize('NFKC')
    .replace(/[\u061c\u200b-\u200f\u202a-\u202e\u2066-\u2069]/g, '')
    .replace(/[\u0660-\u1049]/g, (char) => {
      const digit = DIGIT_ZEROS.map((zero) => char.charCodeAt(0) - zero).find((n) => n >= 0 && n <= 9);
      return digit === undefined ? char : String(digit);
    });

export interface Position {
  lat: number;
  lng: number;
}
