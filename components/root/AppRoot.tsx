import { ExpoRoot } from 'expo-router';
import type { ReactElement } from 'react';

import type { Services } from '@/services/services';

import { AppProviders } from './AppProviders';

interface AppRootProps {
  services: Services;
}

const routeContext = require.context('../../app', true, /\.[tj]sx?$/);

export function AppRoot({ services }: AppRootProps): ReactElement {
  return (
    <AppProviders services={services}>
      <ExpoRoot context={routeContext} />
    </AppProviders>
  );
}
