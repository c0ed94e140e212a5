import { useFocusEffect } from '@react-navigation/native';
import { useCallback, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { BackHandler, Platform } from 'react-native';

import type { Task } from '../../api/types';
import { useMembers } from '../../hooks/useMembers';
import { createStyles, spacing } from '../../theme';
import { Button, IconButton, Row, Stack, Text } from '../ui';
import { TaskBatchSheet, type BatchOperation } from './TaskBatchSheet';

interface TaskSelectionBarProps {
  tasks: Task[];
  onSelectAll: () => void;
  onClose: () => void;
}

/** The actions on the selected `tasks`. Android's back button ends the selection. */
export function TaskSelectionBar({ tasks, onSelectAll, onClose }: TaskSelectionBarProps) {
  const { t } = useTranslation();
  const styles = useStyles();
  const { isSolo } = useMembers();
  const [operation, setOperation] = useState<BatchOperation | null>(null);
  const operations: BatchOperation[] = isSolo ? ['reschedule'] : ['reschedule', 'reassign'];

  useFocusEffect(
    useCallback(() => {
      if (Platform.OS === 'android') {
        const subscription = BackHandler.addEventListener('hardwareBackPress', () => {
          onClose();
          return true;
        });
        return () => subscription.remove();
      }
    }, [onClose]),
  );

  return (
    <Stack gap="xs" style={styles.bar}>
      <Row gap="xs" style={styles.summary}>
        <IconButton icon="close" label={t('common.cancel')} onPress={onClose} />
        <Text role="status" variant="bodyStrong" style={styles.count}>
          {t('tasks.selection.count', { count: tasks.length })}
        </Text>
        <Button
          variant="link"
          size="compact"
          label={t('tasks.selection.all')}
          onPress={onSelectAll}
        />
      </Row>
      <Row align="stretch">
        {operations.map(name => (
          <Button
            key={name}
            fill
            variant={name === 'reassign' ? 'primary' : 'secondary'}
            label={t(`tasks.actions.${name}`)}
            disabled={tasks.length === 0}
            onPress={() => setOperation(name)}
          />
        ))}
      </Row>
      {operation && (
        <TaskBatchSheet
          operation={operation}
          tasks={tasks}
          onSaved={onClose}
          onClose={() => setOperation(null)}
        />
      )}
    </Stack>
  );
}

const useStyles = createStyles(colors => ({
  bar: {
    paddingHorizontal: spacing.lg,
    paddingTop: spacing.xs,
    paddingBottom: spacing.md,
    backgroundColor: colors.surface,
    borderTopColor: colors.border,
    borderTopWidth: 1,
  },
  summary: { marginHorizontal: -spacing.sm },
  count: { flex: 1 },
}));
