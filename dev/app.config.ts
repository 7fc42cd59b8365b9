// Expo transpiles only this file; tsx loads the TypeScript module that it imports.
import 'tsx/cjs';

import type { ExpoConfig } from 'expo/config';

import { createAppConfig } from '../app.config';

export default {
  ...createAppConfig({ isDevelopment: true, rootDirectory: '..' }),
  platforms: ['ios', 'android', 'web'],
  web: {
    output: 'single',
    // Absolute, because Expo resolves this path from the working directory.
    favicon: require.resolve('../assets/generated/app-icons/favicon.png'),
  },
} satisfies ExpoConfig;
