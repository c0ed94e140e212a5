import type { Task } from '../../api/types';
import { getDueGroup, type DueGroup, type Now } from '../../domain/tasks/agenda';
import type { ColorName, Tone } from '../../theme';

type TaskPhase = DueGroup | 'done' | 'cancelled';

interface TaskAppearance {
  phase: TaskPhase;
  tone: Tone;
  stripe: ColorName;
  barColor: ColorName;
}

const APPEARANCES: Record<TaskPhase, Omit<TaskAppearance, 'phase'>> = {
  overdue: { tone: 'danger', stripe: 'danger', barColor: 'danger' },
  today: { tone: 'info', stripe: 'primary', barColor: 'primary' },
  upcoming: { tone: 'neutral', stripe: 'strongBorder', barColor: 'primary' },
  done: { tone: 'success', stripe: 'success', barColor: 'success' },
  cancelled: { tone: 'neutral', stripe: 'strongBorder', barColor: 'strongBorder' },
};

export function getTaskAppearance(task: Task, now: Now): TaskAppearance {
  const phase =
    task.status === 'done' || task.status === 'cancelled' ? task.status : getDueGroup(task, now);
  return { phase, ...APPEARANCES[phase] };
}
