import type { ReactElement } from 'react';
import { G, Path, Rect } from 'react-native-svg';

import { usePalette } from '@/hooks/useAppearance';

import { IconShape, TextShape } from './shapes';

export function PairsScene(): ReactElement {
  const palette = usePalette();
  const { foreground, container } = palette.eras['twentieth-century'];
  return (
    <>
      <G transform="translate(48 36) rotate(-9)">
        <Rect x={-19} y={-25} width={38} height={50} rx={7} fill={foreground} />
        <Rect
          x={-15.5}
          y={-21.5}
          width={31}
          height={43}
          rx={4}
          fill="none"
          stroke={container}
          opacity={0.4}
        />
        <IconShape name="triquetra" x={0} y={0} size={24} color={container} />
      </G>
      <G transform="translate(92 36) rotate(8)">
        <Rect
          x={-19}
          y={-25}
          width={38}
          height={50}
          rx={7}
          fill={palette.surface}
          stroke={foreground}
          strokeOpacity={0.3}
        />
        <IconShape name="horse-head" x={0} y={0} size={28} color={foreground} />
      </G>
    </>
  );
}

export function WordSetsScene(): ReactElement {
  const palette = usePalette();
  const cardFrame = { x: -36, y: -20, width: 72, height: 40, rx: 7 };
  return (
    <>
      <G transform="translate(56 36)">
        <Rect {...cardFrame} fill={palette.primary} transform="rotate(-12)" />
        <Rect {...cardFrame} fill={palette.reward} transform="rotate(9)" />
        <Rect {...cardFrame} fill={palette.panel} stroke={palette.panelBorder} />
        <Path
          d="M-30-14h12M-26-11h5M16 14h14M22 11h6"
          stroke={palette.panelBorder}
          strokeWidth={1.2}
          strokeLinecap="round"
        />
        <TextShape text="слово" x={0} y={-1.5} size={17} color={palette.text} />
      </G>
      <IconShape
        name="quill-ink"
        x={116}
        y={37}
        size={38}
        color={palette.eras.imperial.foreground}
      />
    </>
  );
}
