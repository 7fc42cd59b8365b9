import { introspectConfig } from './introspect-config';

const { config, android } = introspectConfig('development');

describe('development variant', () => {
  it('keeps the INTERNET permission for the development server', () => {
    expect(android.requestedPermissions).toContain('INTERNET');
  });

  it('has its own application id, so that it installs beside a release build', () => {
    expect(config).toMatchObject({
      android: { package: 'app.beresta.dev' },
      ios: { bundleIdentifier: 'app.beresta.dev' },
    });
  });
});
