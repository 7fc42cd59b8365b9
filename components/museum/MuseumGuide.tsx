import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { createArchStyle } from '@/components/ui/arch-style';
import { EraIllustration } from '@/components/ui/EraIllustration';
import { ListRow } from '@/components/ui/ListRow';
import { SwitchRow } from '@/components/ui/SwitchRow';
import { RADIUS, SPACING } from '@/constants/dimensions';
import { createStyleHook } from '@/hooks/create-style-hook';
import { useCollectionCount } from '@/hooks/museum/useCollectionCount';
import { useLanguage } from '@/hooks/useLanguage';
import { useCorpus } from '@/hooks/useProgress';
import { useSetting } from '@/hooks/useSetting';
import type { Era, EraId } from '@/lib/corpus/types';

interface MuseumGuideProps {
  onSelectHall: (eraId: EraId) => void;
}

function HallRow({ era, onPress }: { era: Era; onPress: () => void }): ReactElement {
  const styles = useStyles();
  const language = useLanguage();
  const collectionCount = useCollectionCount(useCorpus().getEraWords(era.id));
  return (
    <ListRow
      title={era.hallTitle[language]}
      subtitle={collectionCount.label}
      leading={<EraIllustration eraId={era.id} style={styles.thumbnail} />}
      onPress={onPress}
    />
  );
}

/** Shortcuts to the halls, and the dictionary mode switch. */
export function MuseumGuide({ onSelectHall }: MuseumGuideProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const { eras } = useCorpus();
  const [isDictionaryMode, saveDictionaryMode] = useSetting('isDictionaryMode');
  return (
    <View>
      {eras.map((era) => (
        <HallRow key={era.id} era={era} onPress={() => onSelectHall(era.id)} />
      ))}
      <View style={styles.divider} />
      <SwitchRow
        title={t('museum.dictionary.title')}
        subtitle={t('museum.dictionary.description')}
        isOn={isDictionaryMode}
        onChange={saveDictionaryMode}
      />
    </View>
  );
}

const useStyles = createStyleHook((palette) => ({
  thumbnail: { ...createArchStyle(56, RADIUS.key), height: 56 },
  divider: { height: 1, marginVertical: SPACING.sm, backgroundColor: palette.border },
}));
