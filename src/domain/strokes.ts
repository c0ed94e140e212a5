/** Freehand lines, for signatures and photo marks. */
import type { Schemas } from '../api/types';

export type Point = Schemas['Point'];

export interface Size {
  width: number;
  height: number;
}

export type Rectangle = Point & Size;

export function getDistance(first: Point, second: Point): number {
  return Math.hypot(first.x - second.x, first.y - second.y);
}

export function getBounds(points: Point[], padding = 0): Rectangle {
  const xValues = points.map(point => point.x);
  const yValues = points.map(point => point.y);
  const x = Math.min(...xValues) - padding;
  const y = Math.min(...yValues) - padding;
  return {
    x,
    y,
    width: Math.max(...xValues) + padding - x,
    height: Math.max(...yValues) + padding - y,
  };
}

/** Returns SVG path data that curves through the midpoints of `points`. One point gives a dot. */
export function createSmoothPath(points: Point[]): string {
  const commands = points.map(({ x, y }, index) => {
    const next = points[index + 1] ?? { x, y };
    return index === 0 ? `M${x} ${y}l0.01 0` : `Q${x} ${y} ${(x + next.x) / 2} ${(y + next.y) / 2}`;
  });
  return commands.join('');
}
