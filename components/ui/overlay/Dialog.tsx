import { type ReactElement, type ReactNode, useRef } from 'react';
import { type LayoutChangeEvent, ScrollView } from 'react-native';
import { SafeAreaView } from 'react-native-safe-area-context';

import { AppText } from '@/components/ui/AppText';
import { FocusedHeading } from '@/components/ui/FocusedHeading';
import { Entrance } from '@/components/ui/motion/Entrance';
import { RADIUS, SPACING } from '@/constants/dimensions';
import { createStyleHook } from '@/hooks/create-style-hook';

import { Overlay } from './Overlay';

interface DialogProps {
  title: string;
  message?: string;
  onDismiss: () => void;
  /** Fields and buttons. */
  children: ReactNode;
}

/** A centred confirmation. It is open while it is mounted. */
export function Dialog({ title, message, onDismiss, children }: DialogProps): ReactElement {
  const styles = useStyles();
  const scrollViewRef = useRef<ScrollView>(null);
  const previousHeightRef = useRef(0);

  // The keyboard shrinks the dialog. Its field and buttons come last and must stay visible.
  function scrollToEndOnShrink({ nativeEvent: { layout } }: LayoutChangeEvent): void {
    if (layout.height < previousHeightRef.current) {
      scrollViewRef.current?.scrollToEnd({ animated: false });
    }
    previousHeightRef.current = layout.height;
  }

  return (
    <Overlay onDismiss={onDismiss}>
      <SafeAreaView pointerEvents="box-none" style={styles.container}>
        <Entrance effect="zoom" role="alertdialog" style={styles.dialog}>
          <ScrollView
            ref={scrollViewRef}
            onLayout={scrollToEndOnShrink}
            contentContainerStyle={styles.content}
            keyboardShouldPersistTaps="handled"
          >
            <FocusedHeading key={title}>{title}</FocusedHeading>
            {message !== undefined && <AppText color="textMuted">{message}</AppText>}
            {children}
          </ScrollView>
        </Entrance>
      </SafeAreaView>
    </Overlay>
  );
}

const useStyles = createStyleHook((palette) => ({
  container: { flex: 1, alignItems: 'center', justifyContent: 'center', padding: SPACING.lg },
  dialog: {
    flexShrink: 1,
    width: '100%',
    maxWidth: 420,
    borderRadius: RADIUS.sheet,
    backgroundColor: palette.surface,
    overflow: 'hidden',
  },
  content: { gap: SPACING.md, padding: 20 },
}));
