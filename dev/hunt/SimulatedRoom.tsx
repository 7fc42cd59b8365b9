import { useEffect, useRef, type ReactElement } from 'react';
import { useWindowDimensions } from 'react-native';

import { getFocalLength } from '@/lib/hunt/projection';

import { drawRoom } from './draw-room';
import type { FakeHeadingSource } from './fake-heading-source';
import { attachLookControls } from './look-controls';

interface SimulatedRoomProps {
  headingSource: FakeHeadingSource;
}

/** The browser preview's camera image: a drawn room that turns with a drag or the arrow keys. */
export function SimulatedRoom({ headingSource }: SimulatedRoomProps): ReactElement {
  const canvasRef = useRef<HTMLCanvasElement>(null);
  const { width, height } = useWindowDimensions();

  useEffect(() => {
    const context = canvasRef.current?.getContext('2d');
    if (!context) {
      return;
    }
    drawRoom(context, headingSource.getPose());
    const subscription = headingSource.subscribe((pose) => drawRoom(context, pose));
    const controls = attachLookControls(headingSource, getFocalLength({ width, height }));
    return () => {
      subscription.remove();
      controls.remove();
    };
  }, [headingSource, width, height]);

  return (
    <canvas
      ref={canvasRef}
      width={width}
      height={height}
      style={{ position: 'absolute', inset: 0, filter: 'blur(1.5px)' }}
    />
  );
}
