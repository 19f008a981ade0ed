// Tailwind finds class names by reading the source, so each has to stand here whole.

export const TEXT = {
  ink: 'text-ink',
  muted: 'text-muted',
  coal: 'text-coal',
  white: 'text-white',
  amber: 'text-amber',
  green: 'text-green',
  blue: 'text-blue',
  red: 'text-red',
  rose: 'text-rose',
};
export type Tone = keyof typeof TEXT;

/** Background class, border class and the text tone with sufficient contrast, per tint. */
export const TINTS = {
  muted: { background: 'bg-muted/10', border: 'border-line', tone: 'muted' },
  amber: { background: 'bg-primary/10', border: 'border-amber/40', tone: 'amber' },
  green: { background: 'bg-green/10', border: 'border-green/40', tone: 'green' },
  blue: { background: 'bg-blue/10', border: 'border-blue/40', tone: 'blue' },
  red: { background: 'bg-red/10', border: 'border-red/40', tone: 'rose' },
  white: { background: 'bg-white/20', border: 'border-white/40', tone: 'white' },
  coal: { background: 'bg-coal/10', border: 'border-coal/40', tone: 'coal' },
} as const;
export type Tint = keyof typeof TINTS;
