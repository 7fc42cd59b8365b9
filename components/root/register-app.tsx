import { registerRootComponent } from 'expo';
import { preventAutoHideAsync } from 'expo-splash-screen';

import type { Services } from '@/services/services';

import { AppRoot } from './AppRoot';

/** Starts the app on `services`. The splash screen stays until `LaunchGate` hides it. */
export function registerApp(services: Services): void {
  void preventAutoHideAsync();
  registerRootComponent(() => <AppRoot services={services} />);
}
