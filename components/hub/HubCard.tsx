import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { GameArtwork, type ArtworkName } from '@/components/game-launcher/artwork/GameArtwork';
import { AppText } from '@/components/ui/AppText';
import { TouchableCard } from '@/components/ui/Card';
import { SPACING } from '@/constants/dimensions';
import { useAppearance } from '@/hooks/useAppearance';
import { useWindowClass } from '@/hooks/useWindowClass';

interface HubCardProps {
  name: ArtworkName;
  title: string;
  subtitle: string;
  note?: string;
  /** Puts the artwork beside the text instead of above it. */
  isHorizontal: boolean;
  onPress: () => void;
}

const PHONE_ARTWORK_HEIGHT_DP = 68;
const TABLET_ARTWORK_HEIGHT_DP = 148;
const MAX_ARTWORK_SCALE = 1.5;

/** An illustrated entry of the hub. On a tablet it is larger and has a description. */
export function HubCard({
  name,
  title,
  subtitle,
  note,
  isHorizontal,
  onPress,
}: HubCardProps): ReactElement {
  const { t } = useTranslation();
  const { isTablet, isCompactHeight } = useWindowClass();
  // Large text widens the card, so the artwork grows with it.
  const artworkScale = Math.min(useAppearance().fontScale, MAX_ARTWORK_SCALE);
  const topArtworkStyle = {
    height: (isTablet ? TABLET_ARTWORK_HEIGHT_DP : PHONE_ARTWORK_HEIGHT_DP) * artworkScale,
  };
  return (
    <TouchableCard
      aria-label={[title, subtitle, note].filter(Boolean).join('. ')}
      onPress={onPress}
      style={[styles.card, isHorizontal && styles.horizontalCard]}
    >
      <GameArtwork name={name} style={isHorizontal ? styles.sideArtwork : topArtworkStyle} />
      <View
        style={[styles.texts, isTablet && styles.tabletTexts, isHorizontal && styles.sideTexts]}
      >
        <AppText variant={isTablet ? 'heading' : 'bodyBold'}>{title}</AppText>
        {isTablet && <AppText variant="caption">{t(`hub.descriptions.${name}`)}</AppText>}
        <AppText variant={isCompactHeight ? 'footnote' : 'caption'} color="textMuted">
          {subtitle}
        </AppText>
        {note !== undefined && (
          <AppText variant="footnoteBold" color="rewardText">
            {note}
          </AppText>
        )}
      </View>
    </TouchableCard>
  );
}

const styles = StyleSheet.create({
  card: { flexGrow: 1, padding: 0 },
  horizontalCard: { flexDirection: 'row-reverse' },
  sideArtwork: { width: '48%', minHeight: 64 },
  texts: { paddingHorizontal: SPACING.md, paddingVertical: SPACING.sm },
  tabletTexts: { gap: SPACING.xs, paddingHorizontal: SPACING.lg, paddingVertical: SPACING.lg },
  sideTexts: { flex: 1, justifyContent: 'center' },
});
