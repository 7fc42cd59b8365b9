import { toRadians } from '@/lib/hunt/angles';
import { createRotation, rotateVector, Z_AXIS } from '@/lib/hunt/quaternion';
import type { Vector3 } from '@/lib/hunt/vector';

interface Polygon {
  color: string;
  /** In metres from the camera, in world axes. */
  vertices: Vector3[];
}

/** A rectangle on a wall, in metres from the wall's centre line and from the floor. */
type WallRectangle = [color: string, left: number, bottom: number, width: number, height: number];

const WALL_DISTANCE_M = 3.6;
const WALL_HEIGHT_M = 3.4;
const CAMERA_HEIGHT_M = 1.2;
const PLANK_COUNT = 24;
const BOOK_COLORS = ['#8C3B2E', '#2F5668', '#C49A45', '#49664A', '#D9CDB4', '#5B4470', '#A5623A'];

const BARE_WALL: WallRectangle[] = [
  ['#7F8B84', -3.6, 0, 7.2, WALL_HEIGHT_M],
  ['#65736C', -3.6, 0, 7.2, 0.85],
  ['#C9C2B0', -3.6, 0.85, 7.2, 0.04],
  ['#C9C2B0', -3.6, 0, 7.2, 0.12],
  ['#C9C2B0', -3.6, WALL_HEIGHT_M - 0.14, 7.2, 0.14],
  ['#00000018', -3.6, 0, 0.12, WALL_HEIGHT_M],
];

const DOOR: WallRectangle[] = [
  ['#D8D1BF', -0.6, 0, 1.2, 2.25],
  ['#8A6240', -0.5, 0, 1, 2.15],
  ['#795335', -0.36, 1.15, 0.72, 0.85],
  ['#795335', -0.36, 0.2, 0.72, 0.75],
  ['#E0B855', 0.3, 1.02, 0.15, 0.04],
];

const SOFA: WallRectangle[] = [
  ['#3A2A1C', -1.1, 0, 2.2, 0.14],
  ['#8E4634', -1.15, 0.12, 2.3, 0.88],
  ['#A3553F', -1.15, 0.12, 2.3, 0.38],
  ['#7A3A2B', -1.32, 0.12, 0.24, 0.6],
  ['#7A3A2B', 1.08, 0.12, 0.24, 0.6],
  ['#D9B668', -0.95, 0.5, 0.42, 0.36],
];

function createWindow(left: number): WallRectangle[] {
  return [
    ['#E6E0D0', left, 1, 1.5, 1.7],
    ['#BFD8E6', left + 0.07, 1.07, 1.36, 1.56],
    ['#A3C0A0', left + 0.07, 1.07, 1.36, 0.4],
    ['#E6E0D0', left + 0.72, 1, 0.06, 1.7],
    ['#E6E0D0', left, 2.15, 1.5, 0.05],
    ['#B08D57', left - 0.28, 0.5, 0.32, 2.35],
    ['#B08D57', left + 1.46, 0.5, 0.32, 2.35],
    ['#4A3524', left - 0.4, 2.83, 2.3, 0.04],
  ];
}

function createPainting(left: number): WallRectangle[] {
  return [
    ['#4A3524', left, 1.4, 1, 0.75],
    ['#E3CF9F', left + 0.05, 1.45, 0.9, 0.65],
    ['#6C8B67', left + 0.05, 1.45, 0.9, 0.26],
    ['#4F7487', left + 0.05, 1.45, 0.9, 0.12],
  ];
}

function createBookcase(left: number): WallRectangle[] {
  const books = Array.from({ length: 60 }, (_, index): WallRectangle => {
    const color = BOOK_COLORS[(index * 3) % BOOK_COLORS.length] ?? 'black';
    const bottom = 0.14 + Math.floor(index / 12) * 0.42;
    return [color, left + 0.09 + (index % 12) * 0.11, bottom, 0.095, 0.24 + (index % 5) * 0.025];
  });
  return [['#6B4A2F', left, 0, 1.5, 2.3], ['#33241A', left + 0.06, 0.12, 1.38, 2.1], ...books];
}

function createWall(headingDeg: number, furniture: WallRectangle[]): Polygon[] {
  const rotation = createRotation(Z_AXIS, -toRadians(headingDeg));
  const toVertex = (x: number, height: number): Vector3 =>
    rotateVector(rotation, { x, y: WALL_DISTANCE_M, z: height - CAMERA_HEIGHT_M });
  return [...BARE_WALL, ...furniture].map(([color, left, bottom, width, height]) => ({
    color,
    vertices: [
      toVertex(left, bottom),
      toVertex(left + width, bottom),
      toVertex(left + width, bottom + height),
      toVertex(left, bottom + height),
    ],
  }));
}

/** Creates a horizontal rectangle at `height` that extends from `left` to the east wall. */
function createHorizontalSurface(color: string, left: number, height: number): Polygon {
  const z = height - CAMERA_HEIGHT_M;
  const vertices = [
    { x: left, y: -WALL_DISTANCE_M, z },
    { x: WALL_DISTANCE_M, y: -WALL_DISTANCE_M, z },
    { x: WALL_DISTANCE_M, y: WALL_DISTANCE_M, z },
    { x: left, y: WALL_DISTANCE_M, z },
  ];
  return { color, vertices };
}

const FLOOR = Array.from({ length: PLANK_COUNT }, (_, index) => {
  const left = WALL_DISTANCE_M * ((2 * index) / PLANK_COUNT - 1);
  return createHorizontalSurface(`hsl(28, 32%, ${29 + ((index * 7) % 5)}%)`, left, 0);
});

/** The room's surfaces in drawing order. */
export const ROOM_POLYGONS: Polygon[] = [
  ...FLOOR,
  createHorizontalSurface('#A9A89E', -WALL_DISTANCE_M, WALL_HEIGHT_M),
  ...createWall(0, [...createPainting(-2.2), ...createWindow(0.4)]),
  ...createWall(90, [...createBookcase(-2.4), ...createBookcase(-0.8), ...createPainting(1.5)]),
  ...createWall(180, [...DOOR, ...createPainting(-2.6), ...createBookcase(1.4)]),
  ...createWall(270, [...SOFA, ...createPainting(-0.5), ...createWindow(1.6)]),
];
