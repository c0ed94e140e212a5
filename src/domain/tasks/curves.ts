import type { Task } from '../../api/types';
import { getStartAt } from './agenda';
import { COMPLETE_PERCENT, listCountedPoints } from './status';

/** Time and progress, each as a fraction of its axis. */
export interface CurvePoint {
  x: number;
  y: number;
}

interface ProgressCurves {
  reports: CurvePoint[];
  /** From zero through the reports, then level until now or the task's closing. */
  actual: CurvePoint[];
  /** Null for a task without a start date. */
  planned: CurvePoint[] | null;
}

/** The time axis spans the plan, every report and the present. */
export function getProgressCurves(task: Task, nowInstant: string): ProgressCurves {
  const points = listCountedPoints(task);
  const startAt = getStartAt(task);
  const endAt = task.closed_at ?? nowInstant;
  const instants = [
    startAt ?? task.created_at,
    task.due_at,
    endAt,
    ...points.map(point => point.at),
  ];
  const times = instants.map(instant => Date.parse(instant));
  const firstTime = Math.min(...times);
  const spanMs = Math.max(Math.max(...times) - firstTime, 1);
  const getX = (instant: string) => (Date.parse(instant) - firstTime) / spanMs;

  const origin = { x: 0, y: 0 };
  const reports = points.map(point => ({ x: getX(point.at), y: point.percent / COMPLETE_PERCENT }));
  const latest = reports.at(-1) ?? origin;
  return {
    reports,
    actual: [origin, ...reports, { x: Math.max(getX(endAt), latest.x), y: latest.y }],
    planned:
      startAt === null
        ? null
        : [
            { x: getX(startAt), y: 0 },
            { x: getX(task.due_at), y: 1 },
            { x: 1, y: 1 },
          ],
  };
}
