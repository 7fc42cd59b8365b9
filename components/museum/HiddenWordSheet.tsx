import { router } from 'expo-router';
import Puzzle from 'lucide-react-native/icons/puzzle';
import Scan from 'lucide-react-native/icons/scan';
import ScrollText from 'lucide-react-native/icons/scroll-text';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { openChapter } from '@/components/navigation/routes';
import { AppText } from '@/components/ui/AppText';
import { BarkPanel } from '@/components/ui/BarkPanel';
import { IconDisc } from '@/components/ui/IconDisc';
import { ListRow } from '@/components/ui/ListRow';
import { Sheet } from '@/components/ui/overlay/Sheet';
import { Pictogram } from '@/components/ui/Pictogram';
import { SPACING } from '@/constants/dimensions';
import { usePalette } from '@/hooks/useAppearance';
import { useChapterStatus } from '@/hooks/useChapterStatus';
import { useLanguage } from '@/hooks/useLanguage';
import { useCorpus } from '@/hooks/useProgress';
import { useReturnToEraMap } from '@/hooks/useReturnToEraMap';
import type { Word } from '@/lib/corpus/types';
import { getFirstLetter } from '@/lib/museum/entries';

interface HiddenWordSheetProps {
  word: Word;
  onClose: () => void;
}

/** Lists where `word` can be collected. It omits the chapter's title, which may contain the word. */
export function HiddenWordSheet({ word, onClose }: HiddenWordSheetProps): ReactElement {
  const { t } = useTranslation();
  const returnToEraMap = useReturnToEraMap();
  const palette = usePalette();
  const corpus = useCorpus();
  const era = corpus.getEra(word.eraId).title[useLanguage()];
  const { order } = corpus.getChapter(word.chapterId);
  const isLocked = useChapterStatus(word.chapterId) === 'locked';
  const destinations = [
    {
      icon: ScrollText,
      title: t('museum.hidden.chapter', { era, order }),
      subtitle: t(isLocked ? 'museum.hidden.lockedChapterHint' : 'museum.hidden.chapterHint'),
      navigate: isLocked ? returnToEraMap : () => openChapter(word.chapterId),
    },
    {
      icon: Puzzle,
      title: t('common.tabs.games'),
      subtitle: t('museum.hidden.gamesHint'),
      navigate: () => router.navigate('/games'),
    },
    {
      icon: Scan,
      title: t('common.tabs.hunt'),
      subtitle: t('museum.hidden.huntHint'),
      navigate: () => router.navigate('/hunt'),
    },
  ];

  function openDestination(navigate: () => void): void {
    onClose();
    navigate();
  }

  return (
    <Sheet title={t('museum.hidden.title')} onClose={onClose}>
      <BarkPanel style={styles.panel}>
        <Pictogram name={word.icon} size={64} color={palette.panelBorder} />
        <View style={styles.texts}>
          <AppText variant="heading" maxFontSizeMultiplier={1.5}>
            {t('museum.hidden.heading', { letter: getFirstLetter(word) })}
          </AppText>
          <AppText color="textMuted" maxFontSizeMultiplier={1.5}>
            {t('museum.hidden.message')}
          </AppText>
        </View>
      </BarkPanel>
      <View>
        {destinations.map(({ icon, navigate, ...texts }) => (
          <ListRow
            key={texts.title}
            {...texts}
            leading={<IconDisc icon={icon} tone="primary" />}
            onPress={() => openDestination(navigate)}
          />
        ))}
      </View>
    </Sheet>
  );
}

const styles = StyleSheet.create({
  panel: { flexDirection: 'row', alignItems: 'center', gap: SPACING.lg },
  texts: { flex: 1 },
});
