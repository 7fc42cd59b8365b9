import { addDirections, getCameraDirection, type Direction } from '@/lib/hunt/camera-pose';
import { convertDragToTurn } from '@/lib/hunt/projection';
import type { Subscription } from '@/services/heading/heading-source';

import type { FakeHeadingSource } from './fake-heading-source';

const KEY_STEP_DEG = 5;
const MAX_CLICK_DISTANCE_PX = 8;

const TURN_BY_KEY: Partial<Record<string, Direction>> = {
  ArrowLeft: { headingDeg: -KEY_STEP_DEG, elevationDeg: 0 },
  ArrowRight: { headingDeg: KEY_STEP_DEG, elevationDeg: 0 },
  ArrowUp: { headingDeg: 0, elevationDeg: KEY_STEP_DEG },
  ArrowDown: { headingDeg: 0, elevationDeg: -KEY_STEP_DEG },
};

/** Turns `headingSource` on arrow keys and on pointer drags anywhere in the page. */
export function attachLookControls(
  headingSource: FakeHeadingSource,
  focalLength: number,
): Subscription {
  const controller = new AbortController();
  const options = { signal: controller.signal, capture: true, passive: false };
  let previousEvent: PointerEvent | null = null;
  let dragDistancePx = 0;

  function turnCamera(delta: Direction): void {
    headingSource.setDirection(addDirections(getCameraDirection(headingSource.getPose()), delta));
  }

  function handleKeyDown(event: KeyboardEvent): void {
    const delta = TURN_BY_KEY[event.key];
    if (delta) {
      turnCamera(delta);
    }
  }

  function handlePointerDown(event: PointerEvent): void {
    previousEvent = event;
    dragDistancePx = 0;
  }

  /** A drag that ends over the reticle must not collect its card. */
  function suppressClickAfterDrag(event: MouseEvent): void {
    if (dragDistancePx > MAX_CLICK_DISTANCE_PX) {
      event.stopPropagation();
    }
    dragDistancePx = 0;
  }

  function handlePointerMove(event: PointerEvent): void {
    if (!previousEvent || event.buttons === 0) {
      return;
    }
    const deltaX = event.clientX - previousEvent.clientX;
    const deltaY = event.clientY - previousEvent.clientY;
    turnCamera(convertDragToTurn(deltaX, deltaY, focalLength));
    dragDistancePx += Math.hypot(deltaX, deltaY);
    previousEvent = event;
  }

  window.addEventListener('keydown', handleKeyDown, options);
  window.addEventListener('pointerdown', handlePointerDown, options);
  window.addEventListener('click', suppressClickAfterDrag, options);
  window.addEventListener('pointermove', handlePointerMove, options);
  // The browser otherwise claims a touch drag for scrolling and cancels its pointer events.
  window.addEventListener('touchmove', (event) => event.preventDefault(), options);
  return { remove: () => controller.abort() };
}
