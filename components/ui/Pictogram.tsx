import { memo, type ReactElement } from 'react';
import Svg, { Path } from 'react-native-svg';

import iconPaths from '@/assets/generated/icon-paths.json';

interface PictogramProps {
  /** An icon used by the corpus or listed in assets/interface-icons.json. */
  name: string;
  size: number;
  color: string;
}

const ICON_PATHS: Record<string, string> = iconPaths;

/** Draws a game-icons.net icon. */
export const Pictogram = memo(function Pictogram({
  name,
  size,
  color,
}: PictogramProps): ReactElement {
  return (
    <Svg aria-hidden width={size} height={size} viewBox="0 0 512 512">
      <Path d={ICON_PATHS[name]} fill={color} />
    </Svg>
  );
});
