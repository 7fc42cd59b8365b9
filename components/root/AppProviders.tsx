import type { ReactElement, ReactNode } from 'react';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { initialWindowMetrics, SafeAreaProvider } from 'react-native-safe-area-context';

import { ServicesContext } from '@/hooks/useServices';
import type { Services } from '@/services/services';

import { LaunchGate } from './LaunchGate';

interface AppProvidersProps {
  services: Services;
  children: ReactNode;
}

/** Provides everything that the routes depend on. */
export function AppProviders({ services, children }: AppProvidersProps): ReactElement {
  return (
    <ServicesContext value={services}>
      <GestureHandlerRootView>
        <SafeAreaProvider initialMetrics={initialWindowMetrics}>
          <LaunchGate>{children}</LaunchGate>
        </SafeAreaProvider>
      </GestureHandlerRootView>
    </ServicesContext>
  );
}
