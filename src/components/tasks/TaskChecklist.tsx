import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { Task } from '../../api/types';
import { countCheckedItems } from '../../domain/tasks/checklist';
import { isOpen } from '../../domain/tasks/status';
import type { ChecklistItem } from '../../domain/tasks/types';
import { useAction } from '../../hooks/useAction';
import { useMembers } from '../../hooks/useMembers';
import { getFirstName } from '../../i18n/format';
import { formatRecentTime } from '../../i18n/taskTexts';
import { useWorkspace } from '../../store/contexts';
import { sizes, spacing } from '../../theme';
import { checkTaskItem } from '../../usecases/tasks';
import { Icon, ListGroup, Section, Text, Touchable } from '../ui';

function ItemContent({ item, checkerName }: { item: ChecklistItem; checkerName?: string }) {
  return (
    <>
      <Icon
        name={item.checked_at ? 'checkmark-circle' : 'ellipse-outline'}
        size={24}
        color={item.checked_at ? 'success' : 'muted'}
      />
      <Text style={styles.text}>{item.text}</Text>
      {item.checked_at && (
        <Text variant="caption" color="muted" align="right" style={styles.credit}>
          {checkerName}, {formatRecentTime(item.checked_at)}
        </Text>
      )}
    </>
  );
}

/** The checklist of a closed task is a record, and takes no more checks. */
export function TaskChecklist({ task }: { task: Task }) {
  const { t } = useTranslation();
  const context = useWorkspace();
  const { getPerson } = useMembers();
  const toggleItem = useAction((item: ChecklistItem) =>
    checkTaskItem(context, task, item.id, item.checked_at === null),
  );
  const counts = {
    checkedCount: countCheckedItems(task.checklist),
    totalCount: task.checklist.length,
  };
  return (
    <Section title={t('tasks.detail.checklist', counts)}>
      <ListGroup>
        {task.checklist.map(item => {
          const checkerName = item.checked_by_id
            ? getFirstName(getPerson(item.checked_by_id).display_name)
            : undefined;
          const content = <ItemContent item={item} checkerName={checkerName} />;
          const state = { role: 'checkbox', 'aria-checked': item.checked_at !== null } as const;
          return isOpen(task) ? (
            <Touchable
              key={item.id}
              {...state}
              onPress={() => toggleItem.run(item)}
              style={styles.row}
            >
              {content}
            </Touchable>
          ) : (
            <View key={item.id} {...state} accessible aria-disabled style={styles.row}>
              {content}
            </View>
          );
        })}
      </ListGroup>
    </Section>
  );
}

const styles = StyleSheet.create({
  row: {
    minHeight: sizes.touchTarget + spacing.xs,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingHorizontal: 14,
    paddingVertical: spacing.sm,
  },
  text: { flex: 1 },
  credit: { maxWidth: '40%' },
});
