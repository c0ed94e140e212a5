import { useNavigation } from '@react-navigation/native';
import { useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import type { ScrollView } from 'react-native';

import type { Entry, Signature } from '../../api/types';
import { EntryContentView } from '../../components/entries/EntryContentView';
import { DeclineSheet } from '../../components/signatures/DeclineSheet';
import { SignaturePad, useSignatureCanvas } from '../../components/signatures/SignaturePad';
import {
  Button,
  Card,
  ChoiceRow,
  ErrorNotice,
  FieldError,
  Header,
  ListGroup,
  Notice,
  OfflineNotice,
  Screen,
  ScrollContent,
  SegmentedControl,
  Stack,
  TextField,
  UnavailableScreen,
} from '../../components/ui';
import { findOpenRequest, isSameVersion } from '../../domain/signatures/status';
import { useAction } from '../../hooks/useAction';
import { useDiscardGuard } from '../../hooks/useDiscardGuard';
import { useRecord } from '../../hooks/useLocalQuery';
import { useMembers } from '../../hooks/useMembers';
import { useAttachmentDownload, useEntrySignatures } from '../../hooks/useSignatures';
import { getEntryName } from '../../i18n/entryTexts';
import type { ScreenProps } from '../../navigation/routes';
import { useWorkspace } from '../../store/contexts';
import { showToast } from '../../store/feedbackStore';
import { signEntry } from '../../usecases/signatures';
import { MissingRecordScreen } from './MissingRecordScreen';
import { useSignatureForm, type SignatureValues, type SignerKind } from './useSignatureForm';

export function SignEntryScreen({ route }: ScreenProps<'SignEntry'>) {
  const { t } = useTranslation();
  const { can } = useWorkspace();
  const entry = useRecord('entry', route.params.entryId);
  if (!can('sign')) {
    return <UnavailableScreen title={t('signatures.form.title')} reason="notAllowed" />;
  }
  if (!entry.data || entry.data.deleted_at !== null) {
    return <MissingRecordScreen title={t('signatures.form.title')} query={entry} />;
  }
  const initialSigner = route.params.signer === 'guest' ? 'guest' : 'member';
  return <SignatureForm entry={entry.data} initialSigner={initialSigner} />;
}

function SignatureForm({ entry, initialSigner }: { entry: Entry; initialSigner: SignerKind }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const context = useWorkspace();
  const { getPerson } = useMembers();
  const scrollView = useRef<ScrollView>(null);
  const [openedEntry] = useState(entry);
  const [declinedRequest, setDeclinedRequest] = useState<Signature | null>(null);
  const request = findOpenRequest(useEntrySignatures(entry.id).data ?? [], context.userId);
  const download = useAttachmentDownload(entry.content.attachments);
  const renderSignature = useSignatureCanvas().data?.renderSignature;

  const signing = useAction(
    async ({ signer, strokes, typedName, confirmedEntry }: SignatureValues) => {
      if (renderSignature && confirmedEntry) {
        const image = await context.media.importBytes(renderSignature(strokes), 'image/png');
        await signEntry(context, confirmedEntry, { typedName, image, isGuest: signer === 'guest' });
        showToast({ message: t('signatures.form.done') });
        leaveScreen();
      }
    },
    { showsErrorInline: true },
  );
  const form = useSignatureForm(entry, initialSigner, signing.run);
  const liftDiscardGuard = useDiscardGuard(form.isDirty);
  const { values, errors } = form;
  const isGuest = values.signer === 'guest';

  function leaveScreen() {
    liftDiscardGuard();
    navigation.goBack();
  }

  async function submitSignature() {
    await form.submitForm();
    // The fields, and so any error, are below the entry.
    scrollView.current?.scrollToEnd();
  }

  return (
    <Screen
      header={
        <Header leading="close" title={t('signatures.form.title')} subtitle={getEntryName(entry)} />
      }
      footer={
        <>
          {request && !isGuest && (
            <Button
              fill
              variant="secondary"
              label={t('signatures.decline.action')}
              onPress={() => setDeclinedRequest(request)}
            />
          )}
          <Button
            fill
            icon="ribbon-outline"
            label={t('signatures.form.submit')}
            isBusy={signing.isBusy}
            disabled={!download.isSuccess}
            onPress={submitSignature}
          />
        </>
      }
    >
      <ScrollContent ref={scrollView}>
        {request?.requester_id && request.requester_id !== context.userId && (
          <Notice
            icon="ribbon-outline"
            message={t('signatures.form.requestedBy', {
              name: getPerson(request.requester_id).display_name,
            })}
          />
        )}
        {download.errorUpdateCount > 0 && !download.isSuccess ? (
          <OfflineNotice message={t('signatures.form.mediaMissing')} />
        ) : (
          download.isPending && (
            <Notice icon="cloud-download-outline" message={t('signatures.form.downloading')} />
          )
        )}
        <Card>
          <EntryContentView content={entry.content} />
        </Card>
        {!isSameVersion(openedEntry, entry) && (
          <Notice tone="warning" message={t('signatures.form.changed')} />
        )}
        <SegmentedControl<SignerKind>
          label={t('signatures.form.signer')}
          value={values.signer}
          options={[
            { value: 'member', label: t('signatures.form.signers.member') },
            { value: 'guest', label: t('signatures.form.signers.guest') },
          ]}
          onChange={signer => signer !== values.signer && form.changeSigner(signer)}
        />
        <SignaturePad
          strokes={values.strokes}
          error={errors?.strokes}
          onChange={strokes => form.changeValues({ strokes })}
        />
        <TextField
          label={isGuest ? t('signatures.form.guestName') : t('signatures.form.name')}
          hint={
            isGuest
              ? t('signatures.form.guestHint', { name: context.user.display_name })
              : undefined
          }
          autoCapitalize="words"
          autoCorrect={false}
          returnKeyType="done"
          value={values.typedName}
          error={errors?.typedName}
          onChangeText={typedName => form.changeValues({ typedName })}
        />
        <Stack gap="sm">
          <ListGroup>
            <ChoiceRow
              control="checkbox"
              title={t('signatures.form.confirmation')}
              subtitle={t('signatures.form.lockHint')}
              isChecked={form.isConfirmed}
              onPress={() => form.changeValues({ confirmedEntry: form.isConfirmed ? null : entry })}
            />
          </ListGroup>
          <FieldError message={errors?.confirmedEntry} />
        </Stack>
        <ErrorNotice error={signing.error} />
      </ScrollContent>
      {declinedRequest && (
        <DeclineSheet
          request={declinedRequest}
          onDeclined={() => {
            setDeclinedRequest(null);
            leaveScreen();
          }}
          onClose={() => setDeclinedRequest(null)}
        />
      )}
    </Screen>
  );
}
