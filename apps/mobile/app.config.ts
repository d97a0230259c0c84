import type { ExpoConfig } from 'expo/config';

const config: ExpoConfig = {
  name: 'Bicycle Repair',
  slug: 'bicycle-repair-booking',
  scheme: 'bikerepair',
  userInterfaceStyle: 'automatic',
  web: { output: 'single' },
  plugins: [['expo-router', { sitemap: false }]],
  experiments: { reactCompiler: true },
};

export default config;
