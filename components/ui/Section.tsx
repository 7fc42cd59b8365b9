import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { SPACING } from '@/constants/dimensions';

import { SectionHeading } from './SectionHeading';

interface SectionProps {
  title: string;
  hasTopMargin?: boolean;
  children: ReactNode;
}

export function Section({ title, hasTopMargin = true, children }: SectionProps): ReactElement {
  return (
    <View style={[styles.section, hasTopMargin && styles.topMargin]}>
      <SectionHeading>{title}</SectionHeading>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  section: { gap: SPACING.sm },
  topMargin: { marginTop: SPACING.xs },
});
