import type { ReactElement } from 'react';
import { Path, Text } from 'react-native-svg';

import iconPaths from '@/assets/generated/icon-paths.json';
import { FONT_FAMILIES } from '@/constants/typography';

/** `x` and `y` locate the centre. All lengths are in view box units. */
interface ShapeProps {
  x: number;
  y: number;
  size: number;
  color: string;
}

const CAP_HEIGHT_EM = 0.71;
const ICON_VIEW_BOX_SIZE = 512;

export function TextShape({
  text,
  x,
  y,
  size,
  color,
}: ShapeProps & { text: string }): ReactElement {
  return (
    <Text
      x={x}
      y={y + (size * CAP_HEIGHT_EM) / 2}
      fill={color}
      fontFamily={FONT_FAMILIES.serifBold}
      fontSize={size}
      textAnchor="middle"
    >
      {text}
    </Text>
  );
}

export function IconShape({
  name,
  x,
  y,
  size,
  color,
}: ShapeProps & { name: keyof typeof iconPaths }): ReactElement {
  const transform = `translate(${x - size / 2} ${y - size / 2}) scale(${size / ICON_VIEW_BOX_SIZE})`;
  return <Path d={iconPaths[name]} fill={color} transform={transform} />;
}
