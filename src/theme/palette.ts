const dark = {
  background: '#0d1527',
  surface: '#1a2744',
  well: '#162035',
  line: '#2d3f63',
  outline: '#64748B',
  ink: '#e2e8f0',
  muted: '#94a3b8',
  primary: '#D97706',
  coal: '#1c1917',
  white: '#FFFFFF',
  amber: '#f59e0b',
  green: '#22c55e',
  blue: '#38BDF8',
  red: '#F87171',
  /** Red that stays readable on a red tint. */
  rose: '#FCA5A5',
};

const light: Palette = {
  ...dark,
  background: '#F4F4F5',
  surface: '#FFFFFF',
  well: '#FAFAFA',
  line: '#E5E7EB',
  outline: '#848B98',
  ink: '#111827',
  muted: '#5B6472',
  amber: '#A14A08',
  green: '#166534',
  blue: '#0369A1',
  red: '#B91C1C',
  rose: '#B91C1C',
};

export type Palette = typeof dark;

export const PALETTES = { dark, light };

export const GRADIENTS = {
  blue: ['#2563EB', '#1e3a8a'],
  amber: ['#fcd34d', '#d97706'],
  slate: ['#475569', '#1e293b'],
} as const;
