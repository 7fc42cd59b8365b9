import { execFileSync } from 'node:child_process';

/** Returns the app config of `variant`, with the native files that its plugins would write. */
export function introspectConfig(variant?: 'development') {
  const output = execFileSync(
    process.execPath,
    [require.resolve('expo/bin/cli'), 'config', '--type', 'introspect', '--json'],
    {
      encoding: 'utf8',
      env: { ...process.env, APP_VARIANT: variant, EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1' },
    },
  );
  const config = JSON.parse(output);
  const { android, ios } = config._internal.modResults;
  const { manifest } = android.manifest;

  const getPermissionNames = (mergeRule) =>
    manifest['uses-permission']
      .filter((permission) => permission.$['tools:node'] === mergeRule)
      .map((permission) => permission.$['android:name'].replace('android.permission.', ''))
      .sort();

  return {
    config,
    ios,
    android: {
      ...android,
      application: manifest.application[0],
      requestedPermissions: getPermissionNames(undefined),
      removedPermissions: getPermissionNames('remove'),
    },
  };
}
