import { useNavigation } from '@react-navigation/native';
import { useFormik } from 'formik';
import { useRef } from 'react';
import { useTranslation } from 'react-i18next';
import type { ScrollView } from 'react-native';

import type { Logbook, Task } from '../../api/types';
import { TaskFormFields } from '../../components/tasks/TaskFormFields';
import {
  Button,
  EmptyState,
  ErrorNotice,
  Header,
  Screen,
  ScrollContent,
  SkeletonList,
  UnavailableScreen,
} from '../../components/ui';
import { getTaskFields } from '../../domain/tasks/changes';
import { createBlankTask, duplicateTask } from '../../domain/tasks/drafts';
import type { NewTask } from '../../domain/tasks/types';
import { cleanTaskFields, isTaskDate, validateTask } from '../../domain/tasks/validation';
import { useAction } from '../../hooks/useAction';
import { useDiscardGuard } from '../../hooks/useDiscardGuard';
import { useRecords } from '../../hooks/useLocalQuery';
import { useMembers } from '../../hooks/useMembers';
import { getNow } from '../../hooks/useNow';
import { useTaskSnapshot } from '../../hooks/useTasks';
import type { ScreenProps } from '../../navigation/routes';
import { useWorkspace } from '../../store/contexts';
import { showToast } from '../../store/feedbackStore';
import { createTask, updateTask } from '../../usecases/tasks';

interface TaskFormProps {
  initialValues: NewTask;
  /** Null for a new task. */
  editedTask: Task | null;
  logbooks: Logbook[];
}

function TaskForm({ initialValues, editedTask, logbooks }: TaskFormProps) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const context = useWorkspace();
  const scrollRef = useRef<ScrollView>(null);
  const form = useFormik({
    initialValues,
    validate: values => validateTask(cleanTaskFields(values)),
    // `save` continues after the validation, because it depends on the button that was pressed.
    onSubmit: async () => undefined,
  });
  const liftGuard = useDiscardGuard(form.dirty);

  const save = useAction(
    async ({ addsAnother }: { addsAnother: boolean }) => {
      const { values } = form;
      await form.submitForm();
      if (Object.keys(await form.validateForm()).length > 0) {
        showToast({ message: t('tasks.form.hasIssues') });
        scrollRef.current?.scrollTo({ y: 0 });
        return;
      }
      if (editedTask) {
        const { logbook_id, ...fields } = values;
        await updateTask(context, editedTask, fields);
      } else {
        await createTask(context, values);
        showToast({ message: t('tasks.form.created') });
      }
      if (addsAnother) {
        form.resetForm({
          values: { ...values, title: '', instructions: '', repeat: null, checklist: [] },
        });
        scrollRef.current?.scrollTo({ y: 0 });
      } else {
        liftGuard();
        navigation.goBack();
      }
    },
    { showsErrorInline: true },
  );

  return (
    <Screen
      header={
        <Header
          title={editedTask ? t('tasks.form.editTitle') : t('tasks.newTask')}
          leading="close"
        />
      }
      footer={
        <Button
          fill
          label={editedTask ? t('common.save') : t('tasks.form.create')}
          isBusy={save.isBusy}
          onPress={() => save.run({ addsAnother: false })}
        />
      }
    >
      <ScrollContent ref={scrollRef}>
        <ErrorNotice error={save.error} />
        <TaskFormFields form={form} logbooks={editedTask ? null : logbooks} />
        {!editedTask && (
          <Button
            variant="secondary"
            label={t('tasks.form.createAnother')}
            disabled={save.isBusy}
            onPress={() => save.run({ addsAnother: true })}
          />
        )}
      </ScrollContent>
    </Screen>
  );
}

function NoLogbookScreen() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <Screen header={<Header title={t('tasks.newTask')} leading="close" />}>
      <ScrollContent>
        <EmptyState
          title={t('tasks.empty.noLogbook.title')}
          message={t('tasks.empty.noLogbook.message')}
        >
          <Button
            icon="add"
            label={t('tasks.empty.createLogbook')}
            onPress={() => navigation.navigate('LogbookForm', {})}
          />
        </EmptyState>
      </ScrollContent>
    </Screen>
  );
}

export function TaskFormScreen({ route }: ScreenProps<'TaskForm'>) {
  const { taskId, duplicateOfId, logbookId, assigneeId, dueDate } = route.params ?? {};
  const { t } = useTranslation();
  const { can, workspace, userId } = useWorkspace();
  const { members, isSolo, listLogbookMembers } = useMembers();
  const { data: allLogbooks } = useRecords('logbook');
  const sourceId = taskId ?? duplicateOfId;
  const sourceTask = useTaskSnapshot(sourceId);

  if (!can('manage_tasks') || (sourceId && sourceTask === null)) {
    return (
      <UnavailableScreen
        title={t('tasks.task')}
        reason={can('manage_tasks') ? 'notFound' : 'notAllowed'}
      />
    );
  }
  if (!allLogbooks || sourceTask === undefined || members.length === 0) {
    return (
      <Screen header={<Header title={t('tasks.task')} leading="close" />}>
        <ScrollContent>
          <SkeletonList />
        </ScrollContent>
      </Screen>
    );
  }

  const today = getNow().date;
  const logbooks = allLogbooks.filter(
    logbook => !logbook.archived || logbook.id === sourceTask?.logbook_id,
  );
  if (sourceTask) {
    const initialValues = taskId
      ? { ...getTaskFields(sourceTask), logbook_id: sourceTask.logbook_id }
      : duplicateTask(sourceTask, today);
    return (
      <TaskForm
        initialValues={initialValues}
        editedTask={taskId ? sourceTask : null}
        logbooks={logbooks}
      />
    );
  }

  const isOpenToAssignee = ({ id }: Logbook) =>
    listLogbookMembers(id).some(member => member.id === assigneeId);
  const logbook =
    logbooks.find(({ id }) => id === logbookId) ?? logbooks.find(isOpenToAssignee) ?? logbooks[0];
  if (!logbook) {
    return <NoLogbookScreen />;
  }
  const requestedAssigneeId = assigneeId && isOpenToAssignee(logbook) ? assigneeId : null;
  const initialValues = createBlankTask({
    logbookId: logbook.id,
    assigneeId: isSolo ? userId : requestedAssigneeId,
    dueDate: dueDate && isTaskDate(dueDate) ? dueDate : today,
    timeZone: workspace.time_zone,
  });
  return <TaskForm initialValues={initialValues} editedTask={null} logbooks={logbooks} />;
}
