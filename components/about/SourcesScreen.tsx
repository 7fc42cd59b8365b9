import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { BarkPanel } from '@/components/ui/BarkPanel';
import { Card } from '@/components/ui/Card';
import { SPACING } from '@/constants/dimensions';
import { useLanguage } from '@/hooks/useLanguage';
import { useCorpus } from '@/hooks/useProgress';
import type { Source } from '@/lib/corpus/types';

import { ListScreen } from './ListScreen';

function SourceCard({ source }: { source: Source }): ReactElement {
  const language = useLanguage();
  const { title, author, centuryLabel, credit } = source;
  return (
    <Card testID="source-card" style={styles.item}>
      <AppText variant="subheading">{title[language]}</AppText>
      <AppText variant="captionBold" color="rewardText">
        {[author?.[language], centuryLabel[language]].filter(Boolean).join(' · ')}
      </AppText>
      <AppText variant="footnote" color="textMuted" selectable>
        {credit[language]}
      </AppText>
    </Card>
  );
}

export function SourcesScreen(): ReactElement {
  const { t } = useTranslation();
  const { sources } = useCorpus();
  return (
    <ListScreen
      title={t('about.sources.title')}
      data={sources}
      renderItem={({ item }) => <SourceCard source={item} />}
      ListHeaderComponent={
        <BarkPanel style={styles.item}>
          <AppText variant="heading" maxFontSizeMultiplier={1.5}>
            {t('about.sources.workCount', { count: sources.length })}
          </AppText>
          <AppText>{t('about.sources.introduction')}</AppText>
        </BarkPanel>
      }
    />
  );
}

const styles = StyleSheet.create({ item: { gap: SPACING.xs, marginBottom: SPACING.sm } });
