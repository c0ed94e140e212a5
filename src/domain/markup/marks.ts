/** The geometry of marks, in the pixels of the upright photo. Sizes scale with the photo. */
import type { Schemas } from '../../api/types';
import {
  createSmoothPath,
  getBounds,
  getDistance,
  type Point,
  type Rectangle,
  type Size,
} from '../strokes';

/** An arrow has its tail and its head, a circle two corners of its box, and a text its centre. */
export type Mark = Schemas['Mark'];
export type MarkShape = Mark['shape'];

/** `server/src/jornada/media/markup.py` and `entries/content.py` hold the same limits. */
export const MAX_MARK_COUNT = 500;
export const MAX_POINT_COUNT = 2000;

const ARROW_HEAD_ANGLE = Math.PI / 6;
const ELLIPSE_SEGMENT_COUNT = 48;

export interface PhotoMetrics extends Size {
  strokeWidth: number;
  fontSize: number;
  measureText(text: string): number;
}

export interface LabelLayout {
  box: Rectangle;
  /** Each line with the start of its baseline. */
  lines: (Point & { text: string })[];
}

export function getMarkSizes({ width, height }: Size): { strokeWidth: number; fontSize: number } {
  const meanEdge = Math.sqrt(width * height);
  return { strokeWidth: meanEdge * 0.012, fontSize: meanEdge * 0.05 };
}

function getEndPoints({ points }: Mark): [Point, Point] {
  const [first = { x: 0, y: 0 }] = points;
  return [first, points.at(-1) ?? first];
}

/** Returns the SVG path data of any mark but a text. */
export function createMarkPath(mark: Mark, strokeWidth: number): string {
  if (mark.shape === 'freehand') {
    return createSmoothPath(mark.points);
  }
  if (mark.shape === 'circle') {
    const { x, y, width, height } = getBounds(mark.points);
    const halfEllipse = `a${width / 2} ${height / 2} 0 1 0`;
    return `M${x} ${y + height / 2}${halfEllipse} ${width} 0${halfEllipse} ${-width} 0Z`;
  }
  const [tail, head] = getEndPoints(mark);
  const angle = Math.atan2(tail.y - head.y, tail.x - head.x);
  const barbLength = Math.min(strokeWidth * 6, getDistance(tail, head) / 2);
  const [left, right] = [angle - ARROW_HEAD_ANGLE, angle + ARROW_HEAD_ANGLE].map(
    barbAngle =>
      `${head.x + barbLength * Math.cos(barbAngle)} ${head.y + barbLength * Math.sin(barbAngle)}`,
  );
  return `M${tail.x} ${tail.y}L${head.x} ${head.y}M${left}L${head.x} ${head.y}L${right}`;
}

/** Breaks `text` between words, and inside a word that is wider than `maxWidth`. */
function wrapText(text: string, maxWidth: number, measureText: (text: string) => number): string[] {
  const pieces = text
    .split(/(?=\s)/)
    .flatMap(word => (measureText(word) > maxWidth ? [...word] : [word]));
  const lines: string[] = [];
  let line = '';
  for (const piece of pieces) {
    if (line !== '' && measureText(line + piece) > maxWidth) {
      lines.push(line);
      line = '';
    }
    line = (line + piece).trimStart();
  }
  return [...lines, line];
}

/** Centres a text mark's label on its point, and moves it as needed to keep it inside the photo. */
export function layOutLabel(mark: Mark, photo: PhotoMetrics): LabelLayout {
  const { fontSize, measureText } = photo;
  const [center] = getEndPoints(mark);
  const lineHeight = fontSize * 1.25;
  const padding = { x: fontSize * 0.6, y: fontSize * 0.28 };
  const texts = wrapText(mark.text, photo.width * 0.9 - 2 * padding.x, measureText);
  const width = Math.max(...texts.map(text => measureText(text))) + 2 * padding.x;
  const height = texts.length * lineHeight + 2 * padding.y;
  const x = Math.max(0, Math.min(photo.width - width, center.x - width / 2));
  const y = Math.max(0, Math.min(photo.height - height, center.y - height / 2));
  const lines = texts.map((text, index) => ({
    text,
    x: x + padding.x,
    y: y + padding.y + index * lineHeight + fontSize,
  }));
  return { box: { x, y, width, height }, lines };
}

export function getMarkBounds(mark: Mark, photo: PhotoMetrics): Rectangle {
  return mark.shape === 'text' ? layOutLabel(mark, photo).box : getBounds(mark.points);
}

/** Returns the points that the user can drag to reshape `mark`. */
export function listHandles(mark: Mark): Point[] {
  return mark.shape === 'arrow' || mark.shape === 'circle' ? mark.points : [];
}

function listOutlinePoints(mark: Mark): Point[] {
  if (mark.shape !== 'circle') {
    return mark.points;
  }
  const { x, y, width, height } = getBounds(mark.points);
  return Array.from({ length: ELLIPSE_SEGMENT_COUNT + 1 }, (_, index) => {
    const angle = (2 * Math.PI * index) / ELLIPSE_SEGMENT_COUNT;
    return {
      x: x + (width * (1 + Math.cos(angle))) / 2,
      y: y + (height * (1 + Math.sin(angle))) / 2,
    };
  });
}

function getDistanceToSegment(point: Point, start: Point, end: Point): number {
  const direction = { x: end.x - start.x, y: end.y - start.y };
  const projection = (point.x - start.x) * direction.x + (point.y - start.y) * direction.y;
  const fraction = Math.max(0, Math.min(1, projection / (getDistance(start, end) ** 2 || 1)));
  return getDistance(point, {
    x: start.x + fraction * direction.x,
    y: start.y + fraction * direction.y,
  });
}

/** Returns whether `point` is on a text's label, or within `tolerance` of another mark's line. */
export function isMarkTouched(
  mark: Mark,
  point: Point,
  photo: PhotoMetrics,
  tolerance: number,
): boolean {
  if (mark.shape === 'text') {
    const { x, y, width, height } = layOutLabel(mark, photo).box;
    return point.x >= x && point.x <= x + width && point.y >= y && point.y <= y + height;
  }
  return listOutlinePoints(mark).some(
    (start, index, points) =>
      getDistanceToSegment(point, start, points[index + 1] ?? start) <= tolerance,
  );
}

export function moveMark(mark: Mark, from: Point, to: Point): Mark {
  const points = mark.points.map(({ x, y }) => ({ x: x + to.x - from.x, y: y + to.y - from.y }));
  return { ...mark, points };
}
