import { useFormik } from 'formik';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import type { Logbook } from '../../api/types';
import { UnloadedScreen } from '../../components/entries/UnloadedScreen';
import type { LogbookIconKey } from '../../components/logbooks/LogbookIcon';
import { LogbookIconPicker } from '../../components/logbooks/LogbookIconPicker';
import {
  Button,
  ChoiceRow,
  ErrorNotice,
  Field,
  Header,
  ListGroup,
  ListRow,
  Screen,
  ScrollContent,
  TextField,
  UnavailableScreen,
  type IconName,
} from '../../components/ui';
import {
  findLogbookNameProblem,
  type LogbookSettings,
  type LogbookType,
} from '../../domain/logbooks';
import { useAction } from '../../hooks/useAction';
import { useDiscardGuard } from '../../hooks/useDiscardGuard';
import { useLocalQuery, useRecord } from '../../hooks/useLocalQuery';
import type { ScreenProps } from '../../navigation/routes';
import { hasEntries } from '../../repositories/logbookRepository';
import { useWorkspace } from '../../store/contexts';
import { requestConfirmation, showToast } from '../../store/feedbackStore';
import { createLogbook, deleteLogbook, updateLogbook } from '../../usecases/logbooks';

const TYPES: { type: LogbookType; rowIcon: IconName; defaultIcon: LogbookIconKey }[] = [
  { type: 'general', rowIcon: 'reader-outline', defaultIcon: 'construction' },
  { type: 'inventory', rowIcon: 'cube-outline', defaultIcon: 'inventory' },
  { type: 'people', rowIcon: 'people-outline', defaultIcon: 'people' },
];
const NEW_SETTINGS: LogbookSettings = { name: '', icon: 'construction', type: 'general' };

function DeleteRow({ logbook, onDeleted }: { logbook: Logbook; onDeleted: () => void }) {
  const { t } = useTranslation();
  const context = useWorkspace();
  const { data: isInUse = true } = useLocalQuery(
    ['hasEntries', logbook.id],
    ['entries'],
    (database, workspaceId) => hasEntries(database, workspaceId, logbook.id),
  );
  const deletion = useAction(async () => {
    const isConfirmed = await requestConfirmation({
      title: t('logbooks.form.deleteTitle', { name: logbook.name }),
      message: t('logbooks.form.deleteMessage'),
      confirmLabel: t('common.delete'),
      isDestructive: true,
    });
    if (isConfirmed) {
      await deleteLogbook(context, logbook.id);
      onDeleted();
      showToast({ message: t('logbooks.form.deleted') });
    }
  });
  return (
    <ListRow
      icon="trash-outline"
      title={t('logbooks.form.delete')}
      subtitle={isInUse ? t('errors.logbook_not_empty') : undefined}
      isDestructive={!isInUse}
      onPress={isInUse ? undefined : deletion.run}
    />
  );
}

interface LogbookFormProps {
  /** Null for a new logbook. */
  logbook: Logbook | null;
  title: string;
  navigation: ScreenProps<'LogbookForm'>['navigation'];
}

function LogbookForm({ logbook, title, navigation }: LogbookFormProps) {
  const { t } = useTranslation();
  const context = useWorkspace();
  const [base] = useState(logbook);
  const [hasChosenIcon, setHasChosenIcon] = useState(base !== null);
  const { name, icon, type } = base ?? NEW_SETTINGS;

  const form = useFormik({
    initialValues: { name, icon, type, archived: base?.archived ?? false },
    validate: values => {
      const problem = findLogbookNameProblem(values.name);
      return problem && { name: t(`logbooks.form.${problem}`) };
    },
    onSubmit: async values => saving.run(values),
  });
  const liftGuard = useDiscardGuard(form.dirty);
  const saving = useAction(
    async ({ archived, ...settings }: LogbookSettings & { archived: boolean }) => {
      await (base
        ? updateLogbook(context, base, { ...settings, archived })
        : createLogbook(context, settings));
      liftGuard();
      navigation.goBack();
    },
    { showsErrorInline: true },
  );
  const { values } = form;

  const footer = (
    <Button
      fill
      label={base ? t('common.save') : t('logbooks.form.create')}
      isBusy={form.isSubmitting || saving.isBusy}
      onPress={form.submitForm}
    />
  );
  return (
    <Screen header={<Header leading="close" title={title} />} footer={footer}>
      <ScrollContent>
        <ErrorNotice error={saving.error} />
        <TextField
          autoFocus={!base}
          label={t('logbooks.form.name')}
          placeholder={t('logbooks.form.namePlaceholder')}
          returnKeyType="done"
          value={values.name}
          onChangeText={form.handleChange('name')}
          error={form.submitCount > 0 || values.name ? form.errors.name : undefined}
        />
        <Field label={t('logbooks.form.type')} hint={t('logbooks.form.typeHint')}>
          <ListGroup>
            {TYPES.map(choice => (
              <ChoiceRow
                key={choice.type}
                control="radio"
                icon={choice.rowIcon}
                title={t(`logbooks.types.${choice.type}.name`)}
                subtitle={t(`logbooks.types.${choice.type}.description`)}
                isChecked={values.type === choice.type}
                onPress={() =>
                  void form.setValues({
                    ...values,
                    type: choice.type,
                    icon: hasChosenIcon ? values.icon : choice.defaultIcon,
                  })
                }
              />
            ))}
          </ListGroup>
        </Field>
        <LogbookIconPicker
          icon={values.icon}
          onChange={newIcon => {
            setHasChosenIcon(true);
            void form.setFieldValue('icon', newIcon);
          }}
        />
        {base && (
          <ListGroup>
            <ChoiceRow
              control="switch"
              icon="archive-outline"
              title={t('logbooks.form.archived')}
              subtitle={t('logbooks.form.archivedHint')}
              isChecked={values.archived}
              onPress={() => void form.setFieldValue('archived', !values.archived)}
            />
            <DeleteRow
              logbook={base}
              onDeleted={() => {
                liftGuard();
                navigation.popToTop();
              }}
            />
          </ListGroup>
        )}
      </ScrollContent>
    </Screen>
  );
}

export function LogbookFormScreen({ route, navigation }: ScreenProps<'LogbookForm'>) {
  const { t } = useTranslation();
  const { can } = useWorkspace();
  const logbookId = route.params?.logbookId;
  const query = useRecord('logbook', logbookId);
  const title = logbookId ? t('logbooks.form.editTitle') : t('logbooks.new');
  if (!can('manage_logbooks')) {
    return <UnavailableScreen title={title} reason="notAllowed" />;
  }
  if (logbookId && !query.data) {
    return <UnloadedScreen title={title} query={query} />;
  }
  return <LogbookForm logbook={query.data ?? null} title={title} navigation={navigation} />;
}
