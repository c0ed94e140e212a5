import { getBounds, type Point } from '../strokes';

const MIN_INK_EXTENT = 24;

/** Returns false for an empty pad, and for the dot that a stray touch leaves. */
export function hasEnoughInk(strokes: Point[][]): boolean {
  const { width, height } = getBounds(strokes.flat());
  return Math.max(width, height) >= MIN_INK_EXTENT;
}
