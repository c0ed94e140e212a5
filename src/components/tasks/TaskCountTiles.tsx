import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { useDueCounts } from '../../hooks/useTasks';
import { formatCount } from '../../i18n/format';
import { useWorkspace } from '../../store/contexts';
import { StatTile } from '../ui';

/** Two `StatTile` siblings for the Logbooks tab: the tasks of today and the overdue ones. */
export function TaskCountTiles() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { can } = useWorkspace();
  const { overdueCount, todayCount } = useDueCounts();
  const openTasks = () => navigation.navigate('Home', { screen: 'Tasks' });
  return (
    can('work_on_tasks') && (
      <>
        <StatTile
          value={formatCount(todayCount)}
          label={t('tasks.tiles.today')}
          color="primary"
          onPress={openTasks}
        />
        <StatTile
          value={formatCount(overdueCount)}
          label={t('tasks.tiles.overdue')}
          color={overdueCount > 0 ? 'danger' : 'strongBorder'}
          onPress={openTasks}
        />
      </>
    )
  );
}
