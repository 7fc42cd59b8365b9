import { useFonts } from 'expo-font';
import { hideAsync } from 'expo-splash-screen';
import { type ReactElement, type ReactNode, useEffect, useState } from 'react';
import { useStore } from 'zustand';

import { OverlayHost } from '@/components/ui/overlay/OverlayHost';
import { FONT_ASSETS } from '@/constants/font-assets';
import { ProgressStoreContext, useProgress } from '@/hooks/useProgress';
import { useServices } from '@/hooks/useServices';
import { createLaunchStore } from '@/store/launch-store';

import { LaunchErrorScreen } from './LaunchErrorScreen';
import { LoadingScreen } from './LoadingScreen';
import { PresentationProvider } from './PresentationProvider';
import { WriteFailureDialog } from './WriteFailureDialog';

interface LaunchGateProps {
  children: ReactNode;
}

function LaunchedApp({ children }: LaunchGateProps): ReactElement {
  const theme = useProgress(({ profile }) => profile.theme);
  const language = useProgress(({ profile }) => profile.language);
  return (
    <PresentationProvider theme={theme} language={language}>
      <OverlayHost>
        {children}
        <WriteFailureDialog />
      </OverlayHost>
    </PresentationProvider>
  );
}

/** Loads the fonts and the database behind the splash screen, then renders `children`. */
export function LaunchGate({ children }: LaunchGateProps): ReactElement | null {
  const services = useServices();
  const [launchStore] = useState(() => createLaunchStore(services));
  const { result, launchApp } = useStore(launchStore);
  const [areFontsLoaded, fontError] = useFonts(FONT_ASSETS);
  const areFontsSettled = areFontsLoaded || fontError !== null;
  const isSettled = areFontsSettled && result.status !== 'loading';

  useEffect(() => {
    void launchApp();
  }, [launchApp]);

  useEffect(() => {
    if (isSettled) {
      void hideAsync();
    }
  }, [isSettled]);

  if (!areFontsSettled) {
    return null;
  }
  if (result.status === 'ready') {
    return (
      <ProgressStoreContext value={result.progressStore}>
        <LaunchedApp>{children}</LaunchedApp>
      </ProgressStoreContext>
    );
  }
  return (
    <PresentationProvider theme="system" language="system">
      <OverlayHost>
        {result.status === 'loading' ? (
          <LoadingScreen />
        ) : (
          <LaunchErrorScreen
            failure={result.failure}
            error={result.error}
            onRetry={() => void launchApp()}
            onErase={() => void launchApp({ deletesDatabase: true })}
          />
        )}
      </OverlayHost>
    </PresentationProvider>
  );
}
