import type { CameraPose } from '@/lib/hunt/camera-pose';
import { getFocalLength, toScreenAxes } from '@/lib/hunt/projection';
import { interpolateVectors, type Vector3 } from '@/lib/hunt/vector';

import { ROOM_POLYGONS } from './room-model';

const NEAR_PLANE_Z = -0.1;

/** Draws the room as seen from `pose`, with the same pinhole camera as the hunt's cards. */
export function drawRoom(context: CanvasRenderingContext2D, pose: CameraPose): void {
  const { width, height } = context.canvas;
  const focalLength = getFocalLength({ width, height });
  for (const { color, vertices } of ROOM_POLYGONS) {
    const visibleVertices = clipToNearPlane(vertices.map((vertex) => toScreenAxes(vertex, pose)));
    context.fillStyle = color;
    context.beginPath();
    for (const { x, y, z } of visibleVertices) {
      context.lineTo(width / 2 - (focalLength * x) / z, height / 2 + (focalLength * y) / z);
    }
    context.fill();
  }
}

/** Sutherland–Hodgman clipping against one plane. */
function clipToNearPlane(vertices: Vector3[]): Vector3[] {
  return vertices.flatMap((vertex, index) => {
    const next = vertices[(index + 1) % vertices.length] ?? vertex;
    const isInside = vertex.z <= NEAR_PLANE_Z;
    const isNextInside = next.z <= NEAR_PLANE_Z;
    const clipped = isInside ? [vertex] : [];
    if (isInside !== isNextInside) {
      clipped.push(
        interpolateVectors(vertex, next, (NEAR_PLANE_Z - vertex.z) / (next.z - vertex.z)),
      );
    }
    return clipped;
  });
}
