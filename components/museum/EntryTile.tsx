import { memo, type ReactElement } from 'react';
import { View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { createArchStyle } from '@/components/ui/arch-style';
import { Pictogram } from '@/components/ui/Pictogram';
import { Touchable } from '@/components/ui/Touchable';
import { Headword } from '@/components/word/Headword';
import { RADIUS, SPACING } from '@/constants/dimensions';
import { createStyleHook } from '@/hooks/create-style-hook';
import { useEntryLabel } from '@/hooks/museum/useEntryLabel';
import { useAppearance, usePalette } from '@/hooks/useAppearance';
import { getFirstLetter, type MuseumEntry } from '@/lib/museum/entries';
import { MAX_TILE_FONT_SCALE, needsHyphenation } from '@/lib/museum/grid-layout';

import { EntryMark } from './EntryMark';

interface EntryTileProps extends MuseumEntry {
  width: number;
  onPress: (entry: MuseumEntry) => void;
}

/** Border width plus padding, which is the same for every status. */
const FRAME_WIDTH_DP = 6;
const MAX_ARTWORK_HEIGHT_DP = 108;

/** An arched tile: a word's icon and headword, or its silhouette and first letter. */
export const EntryTile = memo(function EntryTile({
  width,
  onPress,
  ...entry
}: EntryTileProps): ReactElement {
  const styles = useStyles();
  const palette = usePalette();
  const { fontScale } = useAppearance();
  const label = useEntryLabel(entry);
  const { word, status, isFavourite } = entry;
  const { foreground, container } = palette.eras[word.eraId];
  const isCollected = status === 'collected' || status === 'learned';
  const innerWidth = width - 2 * FRAME_WIDTH_DP;
  const isHyphenated = needsHyphenation(word.headword, innerWidth, fontScale);
  const artworkHeight = Math.min(Math.round(width * 0.8), MAX_ARTWORK_HEIGHT_DP);
  const textProps = {
    variant: 'subheading',
    isCentered: true,
    maxFontSizeMultiplier: MAX_TILE_FONT_SCALE,
  } as const;

  return (
    <Touchable
      aria-label={label}
      pressedScale={0.95}
      onPress={() => onPress(entry)}
      style={[
        styles.tile,
        createArchStyle(width, RADIUS.button),
        isCollected && styles.collected,
        status === 'learned' && styles.learned,
      ]}
    >
      <View
        style={[
          styles.artwork,
          createArchStyle(innerWidth, RADIUS.key),
          { height: artworkHeight },
          isCollected && { backgroundColor: container },
        ]}
      >
        <Pictogram
          name={word.icon}
          size={Math.round(artworkHeight * 0.62)}
          color={status === 'hidden' ? palette.border : foreground}
        />
      </View>
      <View style={styles.caption}>
        {status === 'hidden' ? (
          <AppText color="textMuted" {...textProps}>
            {getFirstLetter(word)}
          </AppText>
        ) : (
          <Headword
            word={word}
            isHyphenated={isHyphenated}
            maxFontSize={isHyphenated ? 14 : 16}
            {...textProps}
          />
        )}
      </View>
      {isFavourite && <EntryMark type="favourite" style={styles.favouriteMark} />}
      {status === 'learned' && <EntryMark type="learned" style={styles.learnedMark} />}
    </Touchable>
  );
});

const useStyles = createStyleHook((palette) => ({
  tile: {
    alignItems: 'center',
    paddingVertical: FRAME_WIDTH_DP - 1,
    borderWidth: 1,
    borderStyle: 'dashed',
    borderColor: palette.panelBorder,
  },
  collected: {
    borderStyle: 'solid',
    borderColor: palette.border,
    backgroundColor: palette.surface,
  },
  learned: { paddingVertical: FRAME_WIDTH_DP - 2, borderWidth: 2, borderColor: palette.reward },
  artwork: { alignItems: 'center', justifyContent: 'center', paddingTop: SPACING.sm },
  caption: {
    flexGrow: 1,
    minHeight: 30,
    alignSelf: 'stretch',
    justifyContent: 'center',
    paddingTop: SPACING.xs,
    paddingHorizontal: 2,
  },
  favouriteMark: { position: 'absolute', top: SPACING.xs, left: SPACING.xs },
  learnedMark: { position: 'absolute', top: SPACING.xs, right: SPACING.xs },
}));
