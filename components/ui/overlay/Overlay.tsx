import { type ReactNode, useEffect, useEffectEvent, useId, useLayoutEffect } from 'react';
import { BackHandler, KeyboardAvoidingView, Pressable, StyleSheet } from 'react-native';

import { Entrance } from '@/components/ui/motion/Entrance';
import { createStyleHook } from '@/hooks/create-style-hook';
import { useRequiredContext } from '@/hooks/useRequiredContext';

import { OverlayContext } from './OverlayHost';

interface OverlayProps {
  /** Called on a scrim press, Android back and the screen reader's escape gesture. */
  onDismiss: () => void;
  children: ReactNode;
}

/**
 * Renders `children` in the `OverlayHost`, over a scrim and above the keyboard, while it is mounted.
 * Props reach the host one commit late, so a text input's state must live inside `children`.
 */
export function Overlay({ onDismiss, children }: OverlayProps): null {
  const styles = useStyles();
  const id = useId();
  const setLayer = useRequiredContext(OverlayContext, 'OverlayContext');

  useLayoutEffect(() => {
    setLayer(
      id,
      <KeyboardAvoidingView
        behavior="padding"
        // Fabric would flatten this view and drop its escape handler.
        collapsable={false}
        onAccessibilityEscape={onDismiss}
        style={styles.fill}
      >
        <Entrance effect="fade" style={styles.scrim}>
          <Pressable
            accessible={false}
            aria-hidden
            tabIndex={-1}
            onPress={onDismiss}
            style={styles.fill}
          />
        </Entrance>
        {children}
      </KeyboardAvoidingView>,
    );
  }, [id, setLayer, styles, onDismiss, children]);
  useLayoutEffect(() => () => setLayer(id, null), [id, setLayer]);

  const handleBackPress = useEffectEvent(() => {
    onDismiss();
    return true;
  });
  useEffect(() => {
    const subscription = BackHandler.addEventListener('hardwareBackPress', handleBackPress);
    return () => subscription.remove();
  }, []);

  return null;
}

const useStyles = createStyleHook((palette) => ({
  fill: { flex: 1 },
  scrim: { ...StyleSheet.absoluteFill, backgroundColor: palette.scrim },
}));
