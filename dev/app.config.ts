import type { ExpoConfig } from 'expo/config';

import { version } from '../package.json';

const config: ExpoConfig = {
  name: 'Tallgrass',
  slug: 'tallgrass-dev',
  scheme: 'tallgrass',
  version,
  platforms: ['ios', 'android', 'web'],
  icon: '../assets/icon.png',
  userInterfaceStyle: 'automatic',
  web: { output: 'single', favicon: '../assets/favicon.png' },
};

export default config;
