import type { CameraPose } from '@/lib/hunt/camera-pose';

export type PoseListener = (pose: CameraPose) => void;

export interface Subscription {
  remove(): void;
}

/** Tracks the camera's rotation during one hunt. */
export interface HeadingTracker {
  /**
   * Runs the sensors until the subscription is removed. A later subscription continues from the
   * last heading.
   */
  subscribe(listener: PoseListener): Subscription;
}

/** The device's rotation sensors. */
export interface HeadingSource {
  /** Resolves to `null` when the device has no sensors that can track rotation. */
  createTracker(): Promise<HeadingTracker | null>;
}
