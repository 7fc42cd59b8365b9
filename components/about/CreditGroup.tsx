import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { RowGroup } from '@/components/ui/RowGroup';
import { SPACING } from '@/constants/dimensions';

import type { Credit } from './credits';

interface CreditGroupProps {
  credits: readonly Credit[];
}

/** Attributions. URLs are selectable text, because the app has no outbound links. */
export function CreditGroup({ credits }: CreditGroupProps): ReactElement {
  const { t } = useTranslation();
  return (
    <RowGroup>
      {credits.map(({ id, url, license, licenseUrl }) => (
        <View key={id} style={styles.credit}>
          <AppText variant="bodyBold">{t(`about.licenses.credits.${id}.title`)}</AppText>
          <AppText variant="caption">{t(`about.licenses.credits.${id}.text`)}</AppText>
          <AppText variant="captionBold" color="rewardText">
            {license}
          </AppText>
          <AppText variant="caption" color="textMuted" selectable>
            {`${url}\n${licenseUrl}`}
          </AppText>
        </View>
      ))}
    </RowGroup>
  );
}

const styles = StyleSheet.create({ credit: { gap: SPACING.xs, paddingVertical: SPACING.sm } });
