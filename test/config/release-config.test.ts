import packageJson from '@/package.json';

import { introspectConfig } from './introspect-config';

const { config, android, ios } = introspectConfig();

describe('Android release configuration', () => {
  it('requests only the camera, sensor, audio output and vibration permissions', () => {
    expect(android.requestedPermissions).toEqual([
      'CAMERA',
      'HIGH_SAMPLING_RATE_SENSORS',
      'MODIFY_AUDIO_SETTINGS',
      'VIBRATE',
    ]);
  });

  it.each([
    'INTERNET',
    'RECORD_AUDIO',
    'READ_EXTERNAL_STORAGE',
    'WRITE_EXTERNAL_STORAGE',
    'SYSTEM_ALERT_WINDOW',
    'ACTIVITY_RECOGNITION',
  ])('removes %s from the merged manifest', (permission) => {
    expect(android.removedPermissions).toContain(permission);
  });

  it('disables cloud backup', () => {
    expect(android.application.$['android:allowBackup']).toBe('false');
  });

  it('declares no background service', () => {
    expect(android.application.service).toBeUndefined();
  });

  it('disables the barcode scanner', () => {
    expect(android.gradleProperties).toContainEqual({
      type: 'property',
      key: 'expo.camera.barcode-scanner-enabled',
      value: 'false',
    });
  });

  it('builds expo-camera from source, because the prebuilt library links ML Kit', () => {
    expect(packageJson.expo.autolinking.android.buildFromSource).toContain('expo-camera');
  });

  it('does not lock the orientation', () => {
    expect(android.application.activity[0].$['android:screenOrientation']).toBe('unspecified');
  });

  it('follows the system theme', () => {
    expect(android.strings.resources.string).toContainEqual({
      $: expect.objectContaining({ name: 'expo_system_ui_user_interface_style' }),
      _: 'automatic',
    });
  });

  it.each([
    ['colors', '#F6F2E8'],
    ['colorsNight', '#16140F'],
  ])('sets the splash background in %s to %s', (resourceName, expectedColor) => {
    expect(android[resourceName].resources.color).toContainEqual({
      $: { name: 'splashscreen_background' },
      _: expectedColor,
    });
  });
});

describe('iOS release configuration', () => {
  it('adopts the scene life cycle that the iOS 27 SDK requires', () => {
    expect(ios.infoPlist).toHaveProperty('UIApplicationSceneManifest');
  });

  it.each(['NSCameraUsageDescription', 'NSMotionUsageDescription'])(
    'names the word hunt as the purpose in %s',
    (key) => {
      expect(ios.infoPlist[key]).toContain('word hunt');
    },
  );

  it('has no microphone usage description', () => {
    expect(ios.infoPlist).not.toHaveProperty('NSMicrophoneUsageDescription');
  });

  it('declares no background mode', () => {
    expect(ios.infoPlist).not.toHaveProperty('UIBackgroundModes');
  });

  it('disables the barcode scanner', () => {
    expect(ios.podfileProperties['expo.camera.barcode-scanner-enabled']).toBe('false');
  });

  it('supports tablets', () => {
    expect(config.ios.supportsTablet).toBe(true);
  });

  it.each(['UISupportedInterfaceOrientations', 'UISupportedInterfaceOrientations~ipad'])(
    'lists all four orientations in %s',
    (key) => {
      expect(ios.infoPlist[key]).toHaveLength(4);
    },
  );

  it('follows the system theme', () => {
    expect(ios.infoPlist.UIUserInterfaceStyle).toBe('Automatic');
  });
});

describe('shared release configuration', () => {
  it('declares the scheme that expo-router needs at launch', () => {
    expect(config.scheme).toBe('beresta');
  });

  it.each([
    ['en', 'Beresta'],
    ['ru', 'Береста'],
  ])('localises the app name for %s as %s', (language, expectedName) => {
    expect(config.locales[language]).toMatchObject({
      android: { app_name: expectedName },
      ios: { CFBundleDisplayName: expectedName },
    });
  });

  it.each(['NSCameraUsageDescription', 'NSMotionUsageDescription'])(
    'translates %s into Russian',
    (key) => {
      expect(config.locales.ru.ios[key]).toContain('охоты за словами');
    },
  );
});
