import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { SPACING } from '@/constants/dimensions';
import { useAppearance } from '@/hooks/useAppearance';

import { Button, type ButtonProps } from './Button';

interface ButtonRowProps {
  buttons: Omit<ButtonProps, 'style'>[];
}

const MIN_BUTTON_WIDTH_DP = 120;

/** Shows buttons of equal width side by side. They stack when large text needs the room. */
export function ButtonRow({ buttons }: ButtonRowProps): ReactElement {
  const { fontScale } = useAppearance();
  const buttonStyle = { flexGrow: 1, flexShrink: 1, flexBasis: MIN_BUTTON_WIDTH_DP * fontScale };
  return (
    <View style={styles.row}>
      {buttons.map((button) => (
        <Button key={button.label} {...button} style={buttonStyle} />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACING.sm },
});
