import Constants from 'expo-constants';
import { router } from 'expo-router';
import Library from 'lucide-react-native/icons/library';
import Scale from 'lucide-react-native/icons/scale';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { BarkPanel } from '@/components/ui/BarkPanel';
import { ColumnPair } from '@/components/ui/ColumnPair';
import { IconDisc } from '@/components/ui/IconDisc';
import { ListRow } from '@/components/ui/ListRow';
import { RowGroup } from '@/components/ui/RowGroup';
import { Screen } from '@/components/ui/Screen';
import { ScreenTitle } from '@/components/ui/ScreenTitle';
import { Wordmark } from '@/components/ui/Wordmark';
import { SPACING } from '@/constants/dimensions';
import { useCorpus } from '@/hooks/useProgress';
import { useWindowClass } from '@/hooks/useWindowClass';

import { AuthorshipCard } from './AuthorshipCard';
import { LettersLink } from './LettersLink';

function DocumentLinks(): ReactElement {
  const { t } = useTranslation();
  const { sources } = useCorpus();
  return (
    <RowGroup>
      <ListRow
        title={t('about.sources.title')}
        subtitle={t('about.sources.workCount', { count: sources.length })}
        leading={<IconDisc icon={Library} tone="reward" />}
        onPress={() => router.navigate('/about/sources')}
      />
      <ListRow
        title={t('about.privacy.title')}
        subtitle={t('about.privacy.hint')}
        leading={<IconDisc icon={ShieldCheck} tone="primary" />}
        onPress={() => router.navigate('/about/privacy')}
      />
      <ListRow
        title={t('about.licenses.title')}
        subtitle={t('about.licenses.hint')}
        leading={<IconDisc icon={Scale} tone="secondary" />}
        onPress={() => router.navigate('/about/licenses')}
      />
    </RowGroup>
  );
}

export function AboutScreen(): ReactElement {
  const { t } = useTranslation();
  const { isTablet } = useWindowClass();
  return (
    <Screen header={<ScreenTitle title={t('about.title')} hasBackButton />}>
      <BarkPanel style={styles.banner}>
        <Wordmark fontSize={isTablet ? 88 : 52} />
        <AppText variant="reading" isCentered>
          {t('about.tagline')}
        </AppText>
        <AppText variant="captionBold" color="rewardText" selectable>
          {t('about.version', { version: Constants.expoConfig?.version })}
        </AppText>
      </BarkPanel>
      <ColumnPair
        first={<AuthorshipCard />}
        second={
          <>
            <LettersLink />
            <DocumentLinks />
          </>
        }
      />
    </Screen>
  );
}

const styles = StyleSheet.create({ banner: { alignItems: 'center', gap: SPACING.xs } });
