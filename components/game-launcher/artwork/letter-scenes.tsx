import type { ReactElement } from 'react';
import { Circle, G, Line, Path, Rect } from 'react-native-svg';

import { usePalette } from '@/hooks/useAppearance';

import { TextShape } from './shapes';

const HANGMAN_LETTERS = ['В', null, 'Ч', 'Е'];

export function HangmanScene(): ReactElement {
  const palette = usePalette();
  const { foreground } = palette.eras['muscovite-rus'];
  return (
    <>
      <Circle cx={21} cy={23} r={13} fill={palette.reward} opacity={0.25} />
      <Path d="M21 13c3 4 5 7 5 10a5 5 0 0 1-10 0c0-3 2-6 5-10z" fill={palette.reward} />
      <Rect x={20.25} y={24} width={1.5} height={8} rx={0.75} fill={foreground} />
      <Rect x={15.5} y={31} width={11} height={25} rx={2.5} fill={foreground} />
      <Rect x={18} y={34} width={2} height={10} rx={1} fill={palette.surface} opacity={0.5} />
      <Path d="M9 54h24c-1 4-4 6-8 6h-8c-4 0-7-2-8-6z" fill={palette.reward} />
      {HANGMAN_LETTERS.map((letter, index) => (
        <G key={index} transform={`translate(${51 + index * 23} 39)`}>
          {letter && <TextShape text={letter} x={0} y={0} size={23} color={foreground} />}
          <Rect x={-9.5} y={13} width={19} height={2.5} rx={1.25} fill={foreground} />
        </G>
      ))}
    </>
  );
}

const GRID_CELLS = ['ЖОРАМ', 'КТУЛЯ', 'ДЕСНИ'].flatMap((letters, row) =>
  [...letters].map((letter, column) => ({
    letter,
    x: 30 + column * 20,
    y: 17 + row * 19,
    isFound: row === 1 && column >= 1 && column <= 3,
  })),
);

export function WordSearchScene(): ReactElement {
  const palette = usePalette();
  const { foreground } = palette.eras['kievan-rus'];
  return (
    <>
      <Line
        x1={50}
        y1={36}
        x2={90}
        y2={36}
        stroke={palette.reward}
        strokeWidth={20}
        strokeLinecap="round"
      />
      {GRID_CELLS.map(({ letter, x, y, isFound }, index) => (
        <TextShape
          key={index}
          text={letter}
          x={x}
          y={y}
          size={14}
          color={isFound ? palette.onReward : foreground}
        />
      ))}
    </>
  );
}

const ANAGRAM_TILES = [
  { letter: 'Р', transform: 'translate(24 37) rotate(-10)' },
  { letter: 'А', transform: 'translate(55 31) rotate(6)' },
  { letter: 'В', transform: 'translate(85 39) rotate(-5)' },
  { letter: 'И', transform: 'translate(116 33) rotate(10)' },
];

export function AnagramScene(): ReactElement {
  const palette = usePalette();
  return (
    <>
      {ANAGRAM_TILES.map(({ letter, transform }) => (
        <G key={letter} transform={transform}>
          <Rect x={-13.5} y={-11} width={27} height={28} rx={7} fill={palette.secondaryEdge} />
          <Rect x={-13.5} y={-14} width={27} height={28} rx={7} fill={palette.secondary} />
          <TextShape text={letter} x={0} y={0} size={17} color={palette.onPrimary} />
        </G>
      ))}
    </>
  );
}
