import { useIsFocused } from '@react-navigation/native';
import { FormikProvider, useFormik } from 'formik';
import { useEffect, useEffectEvent, useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import type { Attachment, Entry } from '../../../api/types';
import { findFormProblems, type EntryFormValues } from '../../../domain/entries/form';
import { useAction } from '../../../hooks/useAction';
import { useAttachmentCapture } from '../../../hooks/useAttachmentCapture';
import { useDiscardGuard } from '../../../hooks/useDiscardGuard';
import { useDraftAutosave } from '../../../hooks/useDrafts';
import { useIsEntryLocked } from '../../../hooks/useSignatures';
import { describeError } from '../../../i18n/describeError';
import { useWorkspace } from '../../../store/contexts';
import { showToast } from '../../../store/feedbackStore';
import { spacing } from '../../../theme';
import { commitDraft, discardDraft, type OpenedDraft } from '../../../usecases/drafts';
import { requestSignatures } from '../../../usecases/signatures';
import {
  Button,
  ErrorNotice,
  FieldError,
  Header,
  Notice,
  Screen,
  ScrollContent,
  SegmentedControl,
  Stack,
  Text,
} from '../../ui';
import { AttachmentFields } from './AttachmentFields';
import { MovementFields } from './MovementFields';
import { NoteCard } from './NoteCard';
import { OptionalFields } from './OptionalFields';
import { PersonFields } from './PersonFields';

const KINDS = ['general', 'item_movement', 'person'] as const;

function SignedWarning({ entry }: { entry: Entry }) {
  const { t } = useTranslation();
  return useIsEntryLocked(entry) ? (
    <Notice tone="warning" icon="ribbon-outline" message={t('entries.editor.signedWarning')} />
  ) : null;
}

interface EntryFormProps {
  /** Read once. A pull that arrives later changes nothing in the form. */
  opened: OpenedDraft;
  opensCamera?: boolean;
  onCameraOpened: () => void;
  onDiscardRecovered: () => void;
  onSaved: (entryId: string) => void;
}

export function EntryForm({
  opened,
  opensCamera,
  onCameraOpened,
  onDiscardRecovered,
  onSaved,
}: EntryFormProps) {
  const { t } = useTranslation();
  const context = useWorkspace();
  const { FileDropTarget } = context.platform;
  const { target } = opened.draft;
  const [isSaved, setIsSaved] = useState(false);

  const form = useFormik<EntryFormValues>({
    initialValues: opened.draft.values,
    validate: findFormProblems,
    onSubmit: async values => saving.run(values),
  });
  const draft = useMemo(() => ({ ...opened.draft, values: form.values }), [opened, form.values]);

  function addAttachment(attachment: Attachment) {
    void form.setValues(values => ({
      ...values,
      attachments: [...values.attachments, attachment],
    }));
  }
  const capture = useAttachmentCapture(form.values.attachments.length, addAttachment);

  const isDirty = form.dirty || opened.isRecovered;
  const liftGuard = useDiscardGuard(isDirty || capture.pendingCount > 0, () =>
    discardDraft(context, target),
  );

  const saving = useAction(
    async (values: EntryFormValues) => {
      const id = await commitDraft(context, { ...draft, values });
      setIsSaved(true);
      showToast({ message: t('entries.editor.saved') });
      if (values.signer_ids.length > 0) {
        await requestSignatures(
          context,
          { id, logbook_id: target.logbookId },
          values.signer_ids,
        ).catch(error =>
          showToast({
            message: t('entries.editor.signatureRequestFailed', { reason: describeError(error) }),
          }),
        );
      }
      liftGuard();
      onSaved(id);
    },
    { showsErrorInline: true },
  );
  const draftStatus = useDraftAutosave(draft, isDirty, saving.isBusy || isSaved);

  /** Formik renders the form several times before it submits, so only an invalid form goes through it. */
  function submitForm() {
    if (Object.keys(findFormProblems(form.values)).length === 0) {
      saving.run(form.values);
    } else {
      void form.submitForm();
    }
  }

  const openCamera = useEffectEvent(() => {
    onCameraOpened();
    capture.takePhoto();
  });
  useEffect(() => {
    if (opensCamera) {
      openCamera();
    }
  }, [opensCamera]);

  const header = (
    <Header
      leading="close"
      title={target.entryId ? t('entries.editor.editTitle') : t('entries.editor.newTitle')}
      subtitle={opened.logbook?.name}
    >
      {draftStatus !== 'none' && (
        <Text
          variant="caption"
          color={draftStatus === 'failed' ? 'danger' : 'muted'}
          style={styles.status}
        >
          {t(`entries.drafts.${draftStatus}`)}
        </Text>
      )}
    </Header>
  );

  const footer = (
    <Stack gap="sm" fill>
      <ErrorNotice error={saving.error} />
      {form.submitCount > 0 && !form.isValid && (
        <FieldError message={t('entries.editor.fixProblems')} />
      )}
      <Button
        label={t('entries.editor.save')}
        disabled={capture.pendingCount > 0}
        isBusy={form.isSubmitting || saving.isBusy || isSaved}
        onPress={submitForm}
      />
    </Stack>
  );

  return (
    <FormikProvider value={form}>
      <FileDropTarget isEnabled={useIsFocused()} onFiles={capture.addFiles}>
        <Screen header={header} footer={footer}>
          <ScrollContent>
            <Stack>
              {opened.isRecovered && (
                <Notice
                  icon="document-text-outline"
                  message={t('entries.drafts.recovered')}
                  action={{ label: t('entries.drafts.discard'), onPress: onDiscardRecovered }}
                />
              )}
              {target.entryId && opened.source && <SignedWarning entry={opened.source} />}
              <SegmentedControl
                label={t('entries.fields.kind')}
                value={form.values.kind}
                onChange={kind => void form.setFieldValue('kind', kind)}
                options={KINDS.map(kind => ({ value: kind, label: t(`entries.kinds.${kind}`) }))}
              />
              {form.values.kind === 'item_movement' && (
                <MovementFields logbookId={target.logbookId} isNew={!target.entryId} />
              )}
              {form.values.kind === 'person' && <PersonFields />}
              <NoteCard />
              <AttachmentFields capture={capture} onAdd={addAttachment} />
              <OptionalFields logbookId={target.logbookId} />
            </Stack>
          </ScrollContent>
        </Screen>
      </FileDropTarget>
    </FormikProvider>
  );
}

const styles = StyleSheet.create({ status: { marginRight: spacing.sm } });
