import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Card } from '@/components/ui/Card';
import { EraIllustration } from '@/components/ui/EraIllustration';
import { EraRadioGroup } from '@/components/ui/EraRadioGroup';
import { ListRow } from '@/components/ui/ListRow';
import { Sheet } from '@/components/ui/overlay/Sheet';
import { Pictogram } from '@/components/ui/Pictogram';
import { RADIUS, SPACING } from '@/constants/dimensions';
import { createStyleHook } from '@/hooks/create-style-hook';
import { usePalette } from '@/hooks/useAppearance';
import { useEraChoiceTitle } from '@/hooks/useEraChoiceTitle';
import { useCorpus, useProgress } from '@/hooks/useProgress';
import type { EraId } from '@/lib/corpus/types';
import { countWords } from '@/lib/progress/word-rules';

interface EraPickerProps {
  /** `undefined` selects all eras. */
  eraId: EraId | undefined;
  onChange: (eraId: EraId | undefined) => void;
}

function EraThumbnail({ eraId }: Pick<EraPickerProps, 'eraId'>): ReactElement {
  const styles = useStyles();
  const palette = usePalette();
  return eraId ? (
    <EraIllustration eraId={eraId} style={styles.thumbnail} />
  ) : (
    <View style={styles.thumbnail}>
      <Pictogram name="sands-of-time" size={28} color={palette.rewardText} />
    </View>
  );
}

/** Shows the chosen era, and opens a sheet of all eras with their counts of uncollected words. */
export function EraPicker({ eraId, onChange }: EraPickerProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const title = useEraChoiceTitle(eraId);
  const corpus = useCorpus();
  const wordProgress = useProgress((progress) => progress.words);
  const [isOpen, setIsOpen] = useState(false);

  function describeUncollectedWords(optionId: EraId | undefined): string {
    const words = optionId ? corpus.getEraWords(optionId) : corpus.words;
    const count = words.length - countWords(words, wordProgress, 'collected');
    return count > 0 ? t('hunt.start.uncollected', { count }) : t('hunt.start.allCollected');
  }

  function selectOption(optionId: EraId | undefined): void {
    setIsOpen(false);
    onChange(optionId);
  }

  return (
    <Card style={styles.card}>
      <ListRow
        title={title}
        subtitle={describeUncollectedWords(eraId)}
        leading={<EraThumbnail eraId={eraId} />}
        aria-label={`${t('hunt.start.era')}: ${title}`}
        onPress={() => setIsOpen(true)}
      />
      {isOpen && (
        <Sheet title={t('hunt.start.era')} onClose={() => setIsOpen(false)}>
          <EraRadioGroup
            selectedEraId={eraId}
            getSubtitle={describeUncollectedWords}
            renderThumbnail={(optionId) => <EraThumbnail eraId={optionId} />}
            onSelect={selectOption}
          />
        </Sheet>
      )}
    </Card>
  );
}

const useStyles = createStyleHook((palette) => ({
  card: { paddingHorizontal: SPACING.md, paddingVertical: SPACING.xs },
  thumbnail: {
    width: 56,
    height: 40,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADIUS.key,
    backgroundColor: palette.rewardContainer,
  },
}));
