import type { BottomTabBarProps } from 'expo-router/js-tabs';
import type { ReactElement } from 'react';
import { Platform, View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { Touchable } from '@/components/ui/Touchable';
import { RADIUS, SPACING } from '@/constants/dimensions';
import { createStyleHook } from '@/hooks/create-style-hook';
import { usePalette } from '@/hooks/useAppearance';
import { useWindowClass } from '@/hooks/useWindowClass';

// iOS maps the tab role to no trait, so VoiceOver would not identify the control.
const TAB_ROLE = Platform.OS === 'ios' ? 'button' : 'tab';

/** The five tabs: a bottom bar in portrait and a side rail in landscape. */
export function TabBar({
  state,
  descriptors,
  navigation,
  insets,
}: BottomTabBarProps): ReactElement {
  const styles = useStyles();
  const palette = usePalette();
  const { isLandscape } = useWindowClass();
  const containerStyle = isLandscape
    ? [
        styles.rail,
        { paddingLeft: insets.left, paddingTop: insets.top, paddingBottom: insets.bottom },
      ]
    : [styles.bar, { paddingBottom: Math.max(insets.bottom, SPACING.xs) }];

  return (
    <View role="tablist" style={containerStyle}>
      {state.routes.map((route, index) => {
        const options = descriptors[route.key]?.options;
        const isFocused = index === state.index;
        const color = isFocused ? 'primary' : 'textMuted';
        const selectTab = (): void => {
          navigation.emit({ type: 'tabPress', target: route.key, canPreventDefault: true });
          if (!isFocused) {
            navigation.navigate(route.name);
          }
        };
        return (
          <Touchable
            key={route.key}
            testID="tab"
            role={TAB_ROLE}
            aria-label={options?.title}
            aria-selected={isFocused}
            pressedScale={0.92}
            onPress={selectTab}
            style={isLandscape ? styles.railTab : styles.barTab}
          >
            <View style={[styles.indicator, isFocused && styles.activeIndicator]}>
              {options?.tabBarIcon?.({ focused: isFocused, color: palette[color], size: 24 })}
            </View>
            <AppText
              variant="footnoteBold"
              color={color}
              numberOfLines={1}
              maxFontSizeMultiplier={1.15}
            >
              {options?.title}
            </AppText>
          </Touchable>
        );
      })}
    </View>
  );
}

const useStyles = createStyleHook((palette) => ({
  bar: {
    flexDirection: 'row',
    justifyContent: 'center',
    borderTopWidth: 1,
    borderColor: palette.border,
    backgroundColor: palette.surface,
  },
  rail: {
    justifyContent: 'center',
    borderRightWidth: 1,
    borderColor: palette.border,
    backgroundColor: palette.surface,
  },
  barTab: { flex: 1, maxWidth: 128, alignItems: 'center', paddingVertical: 6 },
  railTab: { flex: 1, width: 84, maxHeight: 76, alignItems: 'center', justifyContent: 'center' },
  indicator: {
    width: 56,
    height: 32,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADIUS.card,
    backgroundColor: palette.surface,
  },
  activeIndicator: { backgroundColor: palette.primaryContainer },
}));
