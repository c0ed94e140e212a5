import { useDueCounts } from '../../hooks/useTasks';
import { formatCount } from '../../i18n/format';
import { Pill } from '../ui';

/** The number of tasks that are due, beside Tasks in the sidebar. */
export function OpenTaskCount() {
  const { overdueCount, todayCount } = useDueCounts();
  const dueCount = overdueCount + todayCount;
  return (
    dueCount > 0 && (
      <Pill label={formatCount(dueCount)} tone={overdueCount > 0 ? 'danger' : 'info'} />
    )
  );
}
