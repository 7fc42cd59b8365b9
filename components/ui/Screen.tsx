import type { ReactElement, ReactNode, Ref } from 'react';
import { ScrollView, type StyleProp, View, type ViewStyle } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { MAX_CONTENT_WIDTH_DP, MAX_READING_WIDTH_DP, SPACING } from '@/constants/dimensions';
import { createStyleHook } from '@/hooks/create-style-hook';
import { useWindowClass } from '@/hooks/useWindowClass';

interface ScreenProps {
  /** Fixed above the content. */
  header?: ReactNode;
  /** Fixed below the content, at most reading width. */
  footer?: ReactNode;
  /** Turn off for content that has its own list or drag gestures. */
  isScrollable?: boolean;
  /** Width limit of the header and the content, in dp, excluding the page margins. */
  maxWidth?: number;
  contentStyle?: StyleProp<ViewStyle>;
  scrollRef?: Ref<ScrollView>;
  children: ReactNode;
}

/** The page frame: background, safe-area insets, margins and a centred column. */
export function Screen({
  header,
  footer,
  isScrollable = true,
  maxWidth = MAX_CONTENT_WIDTH_DP,
  contentStyle,
  scrollRef,
  children,
}: ScreenProps): ReactElement {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const { pageMargin } = useWindowClass();
  const bottomPadding = Math.max(insets.bottom, SPACING.md);

  const createColumnStyle = (width: number): ViewStyle => ({
    width: '100%',
    maxWidth: width + 2 * pageMargin,
    alignSelf: 'center',
    paddingHorizontal: pageMargin,
  });
  const bodyStyle = [
    createColumnStyle(maxWidth),
    styles.content,
    { paddingBottom: footer ? SPACING.sm : bottomPadding },
    contentStyle,
  ];

  return (
    <View
      style={[
        styles.screen,
        {
          paddingTop: insets.top + SPACING.sm,
          paddingLeft: insets.left,
          paddingRight: insets.right,
        },
      ]}
    >
      {header && <View style={[createColumnStyle(maxWidth), styles.header]}>{header}</View>}
      {isScrollable ? (
        <ScrollView
          ref={scrollRef}
          contentContainerStyle={bodyStyle}
          keyboardShouldPersistTaps="handled"
        >
          {children}
        </ScrollView>
      ) : (
        <View style={[bodyStyle, styles.fixedContent]}>{children}</View>
      )}
      {footer && (
        <View
          style={[
            createColumnStyle(MAX_READING_WIDTH_DP),
            styles.footer,
            { paddingBottom: bottomPadding },
          ]}
        >
          {footer}
        </View>
      )}
    </View>
  );
}

const useStyles = createStyleHook((palette) => ({
  screen: { flex: 1, backgroundColor: palette.background },
  header: { paddingBottom: SPACING.sm },
  content: { flexGrow: 1, gap: SPACING.md },
  fixedContent: { flex: 1 },
  footer: { gap: SPACING.sm, paddingTop: SPACING.sm },
}));
