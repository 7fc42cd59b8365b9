import type { ReactElement } from 'react';
import { Circle, G, Path, Rect } from 'react-native-svg';

import { usePalette } from '@/hooks/useAppearance';
import { ERA_IDS } from '@/lib/corpus/types';

import { TextShape } from './shapes';

export function QuizScene(): ReactElement {
  const palette = usePalette();
  return (
    <>
      {[9, 51].map((y) => (
        <G key={y} transform={`translate(28 ${y})`}>
          <Rect width={84} height={13} rx={5} fill={palette.surface} />
          <Circle cx={9} cy={6.5} r={2.5} fill={palette.primary} opacity={0.3} />
          <Rect x={17} y={5} width={44} height={3} rx={1.5} fill={palette.primary} opacity={0.3} />
        </G>
      ))}
      <Rect x={21} y={29} width={98} height={18} rx={7} fill={palette.primaryEdge} />
      <Rect x={21} y={26} width={98} height={18.5} rx={7} fill={palette.primary} />
      <Path
        d="M30 35.5l3.5 3.5 6.5-7.5M48 35.5h34M89 35.5h16"
        fill="none"
        stroke={palette.onPrimary}
        strokeWidth={2.5}
        strokeLinecap="round"
        strokeLinejoin="round"
      />
    </>
  );
}

const CONNECTIONS = [
  { startY: 18, endY: 54 },
  { startY: 36, endY: 18 },
  { startY: 54, endY: 36 },
];

export function ConnectScene(): ReactElement {
  const palette = usePalette();
  return (
    <>
      {CONNECTIONS.map(({ startY, endY }) => (
        <G key={startY} fill={palette.surface}>
          <Rect x={8} y={startY - 7} width={32} height={14} rx={5} />
          <Rect x={100} y={endY - 7} width={32} height={14} rx={5} />
          <G stroke={palette.eras['early-rus'].foreground} strokeWidth={2.5} strokeLinecap="round">
            <Path d={`M15 ${startY}h15M110 ${endY}h15`} opacity={0.3} />
            <Path d={`M40 ${startY}C70 ${startY} 70 ${endY} 100 ${endY}`} fill="none" />
            <Circle cx={40} cy={startY} r={4} />
            <Circle cx={100} cy={endY} r={4} />
          </G>
        </G>
      ))}
    </>
  );
}

export function TimelineScene(): ReactElement {
  const palette = usePalette();
  const targetColor = palette.eras['muscovite-rus'].foreground;
  return (
    <>
      <G transform="translate(70 19) rotate(-5)">
        <Rect
          x={-29}
          y={-11}
          width={58}
          height={22}
          rx={7}
          fill={palette.surface}
          stroke={targetColor}
          strokeWidth={1.5}
        />
        <TextShape text="алтын" x={0} y={-1} size={13} color={palette.text} />
      </G>
      <Path d="M65.5 33.5h9l-4.5 5z" fill={targetColor} />
      {ERA_IDS.map((eraId, index) => {
        const height = eraId === 'muscovite-rus' ? 23 : 15;
        return (
          <Rect
            key={eraId}
            x={8.5 + index * 25}
            y={64 - height}
            width={23}
            height={height}
            rx={5}
            fill={palette.eras[eraId].foreground}
          />
        );
      })}
    </>
  );
}
