import Heart from 'lucide-react-native/icons/heart';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { BackButton } from '@/components/ui/BackButton';
import { FittedWord } from '@/components/ui/FittedWord';
import { IconButton } from '@/components/ui/IconButton';
import { Entrance } from '@/components/ui/motion/Entrance';
import { SPACING } from '@/constants/dimensions';
import { usePalette } from '@/hooks/useAppearance';
import { useFeedback } from '@/hooks/useFeedback';
import { useCommitChange, useProgress } from '@/hooks/useProgress';
import { useWindowClass } from '@/hooks/useWindowClass';
import type { Word } from '@/lib/corpus/types';
import { toggleFavourite } from '@/lib/progress/word-rules';
import { addStressMark } from '@/lib/text/stress';

interface WordToolbarProps {
  word: Word;
  /** Adds the headword between the buttons, and an opaque background. */
  hasHeadword?: boolean;
}

/** The back button and the favourite toggle, positioned over the top of the parent. */
export function WordToolbar({ word, hasHeadword = false }: WordToolbarProps): ReactElement {
  const { t } = useTranslation();
  const { pageMargin } = useWindowClass();
  const tintStyle = { backgroundColor: usePalette().eras[word.eraId].container };
  const commitChange = useCommitChange();
  const playFeedback = useFeedback();
  const isFavourite = useProgress((progress) => progress.words[word.id]?.favourite ?? false);

  function handleFavouritePress(): void {
    playFeedback('selection');
    void commitChange((progress, now) => toggleFavourite(progress, word.id, now));
  }

  return (
    <View pointerEvents="box-none" style={[styles.toolbar, { paddingHorizontal: pageMargin }]}>
      {hasHeadword && <Entrance effect="fade" style={[StyleSheet.absoluteFill, tintStyle]} />}
      <BackButton hasSurface />
      <View pointerEvents="none" style={styles.title}>
        {hasHeadword && (
          <Entrance aria-hidden>
            <FittedWord
              text={addStressMark(word.headword, word.stressIndex)}
              variant="heading"
              maxFontSizeMultiplier={1.3}
              isCentered
            />
          </Entrance>
        )}
      </View>
      <IconButton
        icon={Heart}
        label={t(isFavourite ? 'word.removeFavourite' : 'word.addFavourite')}
        color="error"
        hasSurface
        isFilled={isFavourite}
        onPress={handleFavouritePress}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  toolbar: {
    position: 'absolute',
    zIndex: 1,
    top: 0,
    left: 0,
    right: 0,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.sm,
    paddingVertical: SPACING.sm,
  },
  title: { flex: 1 },
});
