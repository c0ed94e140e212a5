import type { FormikProps } from 'formik';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import type { Logbook } from '../../api/types';
import type { NewTask } from '../../domain/tasks/types';
import { cleanTaskFields, validateTask } from '../../domain/tasks/validation';
import { useMembers } from '../../hooks/useMembers';
import { getLogbookIconName } from '../logbooks/LogbookIcon';
import { OptionSheet, SelectField, TextField } from '../ui';
import { AssigneeAvatar } from './AssigneeAvatar';
import { AssigneeSheet } from './AssigneeSheet';
import { ChecklistEditor } from './ChecklistEditor';
import { RepeatFields, ScheduleFields } from './ScheduleFields';
import { listLogbookOptions } from './taskOptions';
import { useAssigneeLookup } from './useAssigneeLookup';

interface TaskFormFieldsProps {
  form: FormikProps<NewTask>;
  /** The logbooks to choose from. Null for an existing task, whose entries tie it to its logbook. */
  logbooks: Logbook[] | null;
}

export function TaskFormFields({ form, logbooks }: TaskFormFieldsProps) {
  const { t } = useTranslation();
  const { isSolo, listLogbookMembers } = useMembers();
  const [openSheet, setOpenSheet] = useState<'logbook' | 'assignee' | null>(null);
  const { values } = form;
  const assignee = useAssigneeLookup()(values.assignee_id);
  const logbook = logbooks?.find(({ id }) => id === values.logbook_id);
  const issues = form.submitCount > 0 ? validateTask(cleanTaskFields(values)) : {};
  const errors = Object.fromEntries(
    Object.entries(issues).map(([name, issue]) => [name, t(`tasks.issues.${issue}`)]),
  );
  const closeSheet = () => setOpenSheet(null);

  function changeValues(changedValues: Partial<NewTask>) {
    void form.setValues(currentValues => ({ ...currentValues, ...changedValues }));
  }

  function selectLogbook(logbookId: string) {
    const keepsAssignee = listLogbookMembers(logbookId).some(({ id }) => id === values.assignee_id);
    changeValues({ logbook_id: logbookId, assignee_id: keepsAssignee ? values.assignee_id : null });
  }

  return (
    <>
      <TextField
        label={t('tasks.form.title')}
        placeholder={t('tasks.form.titlePlaceholder')}
        autoFocus={form.initialValues.title === ''}
        value={values.title}
        error={errors.title}
        onChangeText={title => changeValues({ title })}
      />
      {logbook && (
        <SelectField
          label={t('tasks.form.logbook')}
          icon={getLogbookIconName(logbook)}
          value={logbook.name}
          onPress={() => setOpenSheet('logbook')}
        />
      )}
      {!isSolo && (
        <SelectField
          label={t('tasks.form.assignee')}
          leading={<AssigneeAvatar person={assignee.person} size={26} />}
          value={assignee.name}
          onPress={() => setOpenSheet('assignee')}
        />
      )}
      <ScheduleFields values={values} errors={errors} onChange={changeValues} />
      <RepeatFields values={values} errors={errors} onChange={changeValues} />
      <TextField
        multiline
        label={t('tasks.form.instructions')}
        placeholder={t('tasks.form.instructionsPlaceholder')}
        value={values.instructions}
        error={errors.instructions}
        onChangeText={instructions => changeValues({ instructions })}
        style={styles.instructions}
      />
      <ChecklistEditor
        lines={values.checklist}
        error={errors.checklist}
        onChange={checklist => changeValues({ checklist })}
      />
      {openSheet === 'logbook' && logbooks && (
        <OptionSheet
          title={t('tasks.form.logbook')}
          options={listLogbookOptions(logbooks)}
          selectedValues={[values.logbook_id]}
          onSelect={selectLogbook}
          onClose={closeSheet}
        />
      )}
      {openSheet === 'assignee' && (
        <AssigneeSheet
          logbookIds={[values.logbook_id]}
          assigneeId={values.assignee_id}
          onSelect={assignee_id => changeValues({ assignee_id })}
          onClose={closeSheet}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({ instructions: { minHeight: 96 } });
