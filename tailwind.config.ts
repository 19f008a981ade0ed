import path from 'node:path';
import type { Config } from 'tailwindcss';

import { PALETTES } from './src/theme/palette';

const STEPS = [0, 0.5, 1, 1.5, 2, 2.5, 3, 3.5, 4, 5, 6, 7, 8, 9, 10, 12, 14, 16, 18, 20, 24, 28, 32, 40, 60];

export default {
  content: ['App.tsx', 'src/**/*.{ts,tsx}', 'dev/device/*.tsx'].map((glob) => path.join(__dirname, glob)),
  // eslint-disable-next-line @typescript-eslint/no-require-imports -- the preset ships no types
  presets: [require('nativewind/preset')],
  darkMode: 'class',
  theme: {
    // Spacing is fixed, and only type follows the reader's text size.
    spacing: Object.fromEntries(STEPS.map((step) => [step, `${step * 4}px`])),
    fontSize: Object.fromEntries(
      [11, 12, 13, 14, 15, 16, 18, 22, 28, 38].map((size) => [size, `${size / 16}rem`]),
    ),
    borderRadius: {
      badge: '6px',
      input: '10px',
      row: '12px',
      card: '14px',
      tile: '16px',
      hero: '18px',
      sheet: '20px',
      full: '999px',
    },
    extend: {
      colors: Object.fromEntries(
        Object.keys(PALETTES.dark).map((name) => [name, `rgb(var(--${name}) / <alpha-value>)`]),
      ),
      maxWidth: { page: '640px' },
    },
  },
} satisfies Config;
