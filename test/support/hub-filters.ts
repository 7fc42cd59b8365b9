import { screen } from '@testing-library/react-native';

import { pressButton, pressElement } from './interactions';

/** Opens the sheet of the hub's chip `chipLabel` and chooses `optionName`. */
export async function chooseFilterOption(chipLabel: string, optionName: string) {
  await pressButton(chipLabel);
  await pressElement(screen.getByRole('radio', { name: optionName }));
}
