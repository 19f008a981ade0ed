import type { ExpoConfig } from 'expo/config';

import { version } from '../package.json';

export default {
  name: 'Brimlog',
  slug: 'brimlog-dev',
  version,
  platforms: ['web'],
  userInterfaceStyle: 'automatic',
  web: { output: 'single', favicon: '../assets/logo.png' },
} satisfies ExpoConfig;
