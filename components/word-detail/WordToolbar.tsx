import Heart from 'lucide-react-native/icons/heart';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { type StyleProp, StyleSheet, View, type ViewStyle } from 'react-native';

import { BackButton } from '@/components/ui/BackButton';
import { IconButton } from '@/components/ui/IconButton';
import { SPACING } from '@/constants/dimensions';
import { useFeedback } from '@/hooks/useFeedback';
import { useCommitChange, useProgress } from '@/hooks/useProgress';
import { useWindowClass } from '@/hooks/useWindowClass';
import { toggleFavourite } from '@/lib/progress/word-rules';

interface WordToolbarProps {
  wordId: string;
  style?: StyleProp<ViewStyle>;
  /** Shown between the two buttons. */
  children?: ReactNode;
}

/** The back button and the favourite toggle. */
export function WordToolbar({ wordId, style, children }: WordToolbarProps): ReactElement {
  const { t } = useTranslation();
  const { pageMargin } = useWindowClass();
  const commitChange = useCommitChange();
  const playFeedback = useFeedback();
  const isFavourite = useProgress((progress) => progress.words[wordId]?.favourite ?? false);

  function handleFavouritePress(): void {
    playFeedback('selection');
    void commitChange((progress, now) => toggleFavourite(progress, wordId, now));
  }

  return (
    <View
      pointerEvents="box-none"
      style={[styles.toolbar, { paddingHorizontal: pageMargin }, style]}
    >
      <BackButton hasSurface />
      <View pointerEvents="none" style={styles.title}>
        {children}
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
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.sm,
    paddingVertical: SPACING.sm,
  },
  title: { flex: 1 },
});
