import { readdirSync, readFileSync } from 'node:fs';
import { join } from 'node:path';

import { analyzeWorklets } from './analyze-worklets';

const WORKLET_MARKER = /'worklet'|react-native-(reanimated|gesture-handler)/;

function readWorkletSources() {
  const entries = ['components', 'hooks', 'lib']
    .flatMap((directory) =>
      readdirSync(directory, { recursive: true }).map((name) => join(directory, name)),
    )
    .filter((path) => /\.tsx?$/.test(path))
    .map((path) => [path, readFileSync(path, 'utf8')]);
  return Object.fromEntries(entries.filter(([, source]) => WORKLET_MARKER.test(source)));
}

describe('worklets of the app', () => {
  const { callCount, nonWorkletCalls, orderErrors } = analyzeWorklets(readWorkletSources());

  it('are recognised in the output of the Babel plugin', () => {
    expect(callCount).toBeGreaterThan(0);
  });

  it('call only other worklets', () => {
    expect(nonWorkletCalls).toEqual([]);
  });

  it('capture only values that are already defined', () => {
    expect(orderErrors).toEqual([]);
  });
});

describe('analyzeWorklets', () => {
  it('reports a plain function that an animated style calls', () => {
    const { nonWorkletCalls } = analyzeWorklets({
      'style.ts': 'function getStyle() {} useAnimatedStyle(() => getStyle());',
    });

    expect(nonWorkletCalls).toEqual(['style.ts: getStyle']);
  });

  it('reports an imported plain function that a gesture callback calls', () => {
    const { nonWorkletCalls } = analyzeWorklets({
      'cell.ts': 'export function findCell() {}',
      'drag.ts': "import { findCell } from './cell'; Gesture.Pan().onEnd(() => findCell());",
    });

    expect(nonWorkletCalls).toEqual(['drag.ts: findCell']);
  });

  it('reports a worklet that is declared after the worklet that captures it', () => {
    const { orderErrors } = analyzeWorklets({
      'size.ts': "function getArea() { 'worklet'; getWidth(); } function getWidth() { 'worklet'; }",
    });

    expect(orderErrors).toEqual(["size.ts: 'getWidth' was used before it was defined."]);
  });
});
