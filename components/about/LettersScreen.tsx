import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { BarkPanel } from '@/components/ui/BarkPanel';
import { ColumnPair } from '@/components/ui/ColumnPair';
import { Pictogram } from '@/components/ui/Pictogram';
import { Screen } from '@/components/ui/Screen';
import { ScreenTitle } from '@/components/ui/ScreenTitle';
import { SPACING } from '@/constants/dimensions';
import { usePalette } from '@/hooks/useAppearance';

import { LetterCard } from './LetterCard';
import { OLD_LETTERS } from './old-letters';

export function LettersScreen(): ReactElement {
  const { t } = useTranslation();
  const palette = usePalette();
  const [yat, decimalI, fita, izhitsa, yer] = OLD_LETTERS;
  return (
    <Screen header={<ScreenTitle title={t('about.letters.title')} hasBackButton />}>
      <ColumnPair
        first={
          <BarkPanel style={styles.introduction}>
            <Pictogram name="quill-ink" size={56} color={palette.rewardText} />
            <AppText variant="reading" isCentered>
              {t('about.letters.introduction')}
            </AppText>
          </BarkPanel>
        }
        second={<LetterCard letter={yat} />}
      />
      <ColumnPair first={<LetterCard letter={decimalI} />} second={<LetterCard letter={fita} />} />
      <ColumnPair first={<LetterCard letter={izhitsa} />} second={<LetterCard letter={yer} />} />
    </Screen>
  );
}

const styles = StyleSheet.create({
  introduction: { flexGrow: 1, alignItems: 'center', justifyContent: 'center', gap: SPACING.sm },
});
