import type { ExpoConfig } from 'expo/config';

import { version } from './package.json';

interface AppConfigOptions {
  /** Selects the variant that loads its code from the development server. */
  isDevelopment: boolean;
  /** Path of the repository root, relative to the Expo project root. */
  rootDirectory: string;
}

const PRIMARY_COLOR = '#147A5A';
const LIGHT_BACKGROUND_COLOR = '#F6F2E8';
const DARK_BACKGROUND_COLOR = '#16140F';

/** Text that the operating system shows, outside the reach of i18next. */
const SYSTEM_STRINGS = {
  en: {
    appName: 'Beresta',
    cameraUsage:
      'The camera shows your surroundings during the word hunt. Nothing is recorded or sent anywhere.',
    motionUsage: 'Motion sensors keep the word cards in place as you turn during the word hunt.',
  },
  ru: {
    appName: 'Береста',
    cameraUsage:
      'Камера показывает мир вокруг вас во время охоты за словами. Ничего не записывается и никуда не отправляется.',
    motionUsage:
      'Датчики движения удерживают карточки на месте, когда вы поворачиваетесь во время охоты за словами.',
  },
};

/** Declared by the Android template or by a library, and unused by the app. */
const UNUSED_PERMISSIONS = [
  'android.permission.ACTIVITY_RECOGNITION',
  'android.permission.READ_EXTERNAL_STORAGE',
  'android.permission.RECORD_AUDIO',
  'android.permission.SYSTEM_ALERT_WINDOW',
  'android.permission.WRITE_EXTERNAL_STORAGE',
];

function createLocales(): ExpoConfig['locales'] {
  return Object.fromEntries(
    Object.entries(SYSTEM_STRINGS).map(([language, strings]) => [
      language,
      {
        android: { app_name: strings.appName },
        ios: {
          CFBundleDisplayName: strings.appName,
          NSCameraUsageDescription: strings.cameraUsage,
          NSMotionUsageDescription: strings.motionUsage,
        },
      },
    ]),
  );
}

/** Creates the configuration that the production and the `dev/` project roots share. */
export function createAppConfig({ isDevelopment, rootDirectory }: AppConfigOptions): ExpoConfig {
  const applicationId = isDevelopment ? 'app.beresta.dev' : 'app.beresta';
  const iconDirectory = `${rootDirectory}/assets/generated/app-icons`;
  const splashImage = `${iconDirectory}/splash.png`;

  return {
    name: SYSTEM_STRINGS.en.appName,
    slug: 'beresta',
    version,
    platforms: ['ios', 'android'],
    // expo-router throws at launch without a scheme. app/+native-intent.ts ignores inbound links.
    scheme: 'beresta',
    orientation: 'default',
    userInterfaceStyle: 'automatic',
    primaryColor: PRIMARY_COLOR,
    icon: `${iconDirectory}/icon.png`,
    locales: createLocales(),
    ios: {
      bundleIdentifier: applicationId,
      supportsTablet: true,
      config: { usesNonExemptEncryption: false },
      infoPlist: { CFBundleAllowMixedLocalizations: true },
    },
    android: {
      package: applicationId,
      allowBackup: false,
      adaptiveIcon: {
        backgroundColor: PRIMARY_COLOR,
        foregroundImage: `${iconDirectory}/adaptive-foreground.png`,
        monochromeImage: `${iconDirectory}/adaptive-monochrome.png`,
      },
      // Without this permission, expo-sensors delivers about 5 Hz on Android 12 and later.
      permissions: ['android.permission.HIGH_SAMPLING_RATE_SENSORS'],
      blockedPermissions: isDevelopment
        ? UNUSED_PERMISSIONS
        : [...UNUSED_PERMISSIONS, 'android.permission.INTERNET'],
    },
    plugins: [
      'expo-router',
      [
        'expo-audio',
        { microphonePermission: false, recordAudioAndroid: false, enableBackgroundPlayback: false },
      ],
      // An app built with the iOS 27 SDK terminates at launch without the scene life cycle.
      ['expo-build-properties', { ios: { enableSceneSupport: true } }],
      [
        'expo-camera',
        {
          cameraPermission: SYSTEM_STRINGS.en.cameraUsage,
          microphonePermission: false,
          recordAudioAndroid: false,
          // On Android this also needs `expo.autolinking.android.buildFromSource` in package.json.
          barcodeScannerEnabled: false,
        },
      ],
      ['expo-dev-client', { addGeneratedScheme: isDevelopment }],
      ['expo-localization', { supportedLocales: Object.keys(SYSTEM_STRINGS) }],
      ['expo-sensors', { motionPermission: SYSTEM_STRINGS.en.motionUsage }],
      [
        'expo-splash-screen',
        {
          image: splashImage,
          // Android 12 and later crop the image to a circle of 192 dp.
          imageWidth: 128,
          backgroundColor: LIGHT_BACKGROUND_COLOR,
          dark: { image: splashImage, backgroundColor: DARK_BACKGROUND_COLOR },
        },
      ],
    ],
  };
}

export default createAppConfig({
  isDevelopment: process.env.APP_VARIANT === 'development',
  rootDirectory: '.',
});
