import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { RADIUS, SPACING } from '@/constants/dimensions';
import type { ColorToken } from '@/constants/palette';
import { usePalette } from '@/hooks/useAppearance';

import { AppText } from './AppText';

interface BadgeProps {
  text: string;
  /** Spoken instead of `text`. */
  label?: string;
  icon?: LucideIcon;
  color?: ColorToken;
  backgroundColor?: ColorToken;
}

/** A small read-only figure, such as a count or an XP gain. */
export function Badge({
  text,
  label = text,
  icon: Icon,
  color = 'rewardText',
  backgroundColor = 'rewardContainer',
}: BadgeProps): ReactElement {
  const palette = usePalette();
  return (
    <View
      accessible
      aria-label={label}
      style={[styles.badge, { backgroundColor: palette[backgroundColor] }]}
    >
      {Icon && <Icon size={17} color={palette[color]} />}
      <AppText variant="captionBold" color={color} maxFontSizeMultiplier={1.3}>
        {text}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  badge: {
    minHeight: 34,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.xs,
    paddingHorizontal: SPACING.md,
    borderRadius: RADIUS.full,
  },
});
