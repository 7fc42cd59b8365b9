import { render, screen } from '@testing-library/react-native';
import { Text } from 'react-native';

import { Flip } from '@/components/ui/motion/Flip';

test.each([
  [false, 'front'],
  [true, 'back'],
])('with isFlipped %s, only the %s is exposed to the screen reader', (isFlipped, expected) => {
  render(<Flip isFlipped={isFlipped} front={<Text>front</Text>} back={<Text>back</Text>} />);

  expect(screen.getByText(/front|back/)).toHaveTextContent(expected);
});
