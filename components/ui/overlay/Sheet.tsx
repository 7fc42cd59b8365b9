import X from 'lucide-react-native/icons/x';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { FocusedHeading } from '@/components/ui/FocusedHeading';
import { IconButton } from '@/components/ui/IconButton';
import { Entrance } from '@/components/ui/motion/Entrance';
import { MAX_READING_WIDTH_DP, RADIUS, SPACING } from '@/constants/dimensions';
import { createStyleHook } from '@/hooks/create-style-hook';

import { Overlay } from './Overlay';

interface SheetProps {
  title: string;
  onClose: () => void;
  /** Fixed below the scrolling content. */
  footer?: ReactNode;
  children: ReactNode;
}

/** A bottom sheet for choices and short content. It is open while it is mounted. */
export function Sheet({ title, onClose, footer, children }: SheetProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  return (
    <Overlay onDismiss={onClose}>
      <SheetFrame>
        <View style={styles.header}>
          <FocusedHeading style={styles.title}>{title}</FocusedHeading>
          <IconButton icon={X} label={t('common.close')} color="textMuted" onPress={onClose} />
        </View>
        <ScrollView contentContainerStyle={styles.content} keyboardShouldPersistTaps="handled">
          {children}
        </ScrollView>
        {footer && <View style={styles.footer}>{footer}</View>}
      </SheetFrame>
    </Overlay>
  );
}

/** Reads the insets inside the host, where the tab bar has not consumed them. */
function SheetFrame({ children }: { children: ReactNode }): ReactElement {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  return (
    <View
      pointerEvents="box-none"
      style={[
        styles.container,
        {
          paddingTop: insets.top + SPACING.lg,
          paddingLeft: insets.left,
          paddingRight: insets.right,
        },
      ]}
    >
      <Entrance
        effect="slide"
        role="dialog"
        style={[styles.sheet, { paddingBottom: Math.max(insets.bottom, SPACING.lg) }]}
      >
        {children}
      </Entrance>
    </View>
  );
}

const useStyles = createStyleHook((palette) => ({
  container: { flex: 1, alignItems: 'center', justifyContent: 'flex-end' },
  sheet: {
    flexShrink: 1,
    width: '100%',
    maxWidth: MAX_READING_WIDTH_DP,
    borderTopLeftRadius: RADIUS.sheet,
    borderTopRightRadius: RADIUS.sheet,
    backgroundColor: palette.surface,
  },
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingTop: SPACING.md,
    paddingLeft: 20,
    paddingRight: SPACING.sm,
  },
  title: { flex: 1 },
  content: { gap: SPACING.md, paddingHorizontal: 20, paddingVertical: SPACING.sm },
  footer: { gap: SPACING.sm, paddingHorizontal: 20, paddingTop: SPACING.sm },
}));
