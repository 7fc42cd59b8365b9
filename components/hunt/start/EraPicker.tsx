import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Card } from '@/components/ui/Card';
import { EraIllustration } from '@/components/ui/EraIllustration';
import { ListRow } from '@/components/ui/ListRow';
import { Sheet } from '@/components/ui/overlay/Sheet';
import { Pictogram } from '@/components/ui/Pictogram';
import { RadioRow } from '@/components/ui/RadioRow';
import { RADIUS, SPACING } from '@/constants/dimensions';
import { createStyleHook } from '@/hooks/create-style-hook';
import { usePalette } from '@/hooks/useAppearance';
import { useLanguage } from '@/hooks/useLanguage';
import { useCorpus, useProgress } from '@/hooks/useProgress';
import { ERA_IDS, type EraId } from '@/lib/corpus/types';

interface EraPickerProps {
  /** `undefined` selects all eras. */
  eraId: EraId | undefined;
  onChange: (eraId: EraId | undefined) => void;
}

interface EraOption {
  title: string;
  subtitle: string;
  leading: ReactElement;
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
  const language = useLanguage();
  const corpus = useCorpus();
  const wordProgress = useProgress((progress) => progress.words);
  const [isOpen, setIsOpen] = useState(false);

  function describeOption(optionId: EraId | undefined): EraOption {
    const words = optionId ? corpus.getEraWords(optionId) : corpus.words;
    const count = words.filter(({ id }) => !wordProgress[id]?.collected).length;
    return {
      title: optionId ? corpus.getEra(optionId).title[language] : t('common.allEras'),
      subtitle: count > 0 ? t('hunt.start.uncollected', { count }) : t('hunt.start.allCollected'),
      leading: <EraThumbnail eraId={optionId} />,
    };
  }

  function selectOption(optionId: EraId | undefined): void {
    setIsOpen(false);
    onChange(optionId);
  }

  const selectedOption = describeOption(eraId);
  return (
    <Card style={styles.card}>
      <ListRow
        {...selectedOption}
        aria-label={`${t('hunt.start.era')}: ${selectedOption.title}`}
        onPress={() => setIsOpen(true)}
      />
      {isOpen && (
        <Sheet title={t('hunt.start.era')} onClose={() => setIsOpen(false)}>
          <View role="radiogroup">
            {[undefined, ...ERA_IDS].map((optionId) => (
              <RadioRow
                key={optionId ?? 'all'}
                {...describeOption(optionId)}
                isSelected={optionId === eraId}
                onPress={() => selectOption(optionId)}
              />
            ))}
          </View>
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
