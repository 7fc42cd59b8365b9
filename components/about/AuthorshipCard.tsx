import BadgeCheck from 'lucide-react-native/icons/badge-check';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { Card } from '@/components/ui/Card';
import { InfoRow } from '@/components/ui/InfoRow';
import { SPACING } from '@/constants/dimensions';

/** States how the corpus was written and checked. It must agree with docs/corpus.md. */
export function AuthorshipCard(): ReactElement {
  const { t } = useTranslation();
  return (
    <Card style={styles.card}>
      <AppText role="heading" variant="subheading">
        {t('about.authorship.title')}
      </AppText>
      <AppText>{t('about.authorship.statement')}</AppText>
      <InfoRow
        icon={BadgeCheck}
        tone="primary"
        title={t('about.authorship.checkedTitle')}
        text={t('about.authorship.checked')}
      />
      <InfoRow
        icon={CircleAlert}
        tone="reward"
        title={t('about.authorship.uncheckedTitle')}
        text={t('about.authorship.unchecked')}
      />
    </Card>
  );
}

const styles = StyleSheet.create({ card: { flexGrow: 1, gap: SPACING.md } });
