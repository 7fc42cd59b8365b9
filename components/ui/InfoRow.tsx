import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { SPACING } from '@/constants/dimensions';

import { AppText } from './AppText';
import { IconDisc, type IconDiscProps } from './IconDisc';

interface InfoRowProps extends IconDiscProps {
  title: string;
  text: string;
}

/** A read-only row with an icon, a title and an explanation. */
export function InfoRow({ title, text, ...discProps }: InfoRowProps): ReactElement {
  return (
    <View accessible style={styles.row}>
      <IconDisc {...discProps} />
      <View style={styles.texts}>
        <AppText variant="bodyBold">{title}</AppText>
        <AppText variant="caption" color="textMuted">
          {text}
        </AppText>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: SPACING.md },
  texts: { flex: 1 },
});
