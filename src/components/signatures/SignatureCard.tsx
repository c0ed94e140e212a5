import { useNavigation } from '@react-navigation/native';
import moment from 'moment';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import type { Entry, Signature } from '../../api/types';
import { hasPermission } from '../../domain/permissions';
import { getSignatureStatus, isSignatureRenewed } from '../../domain/signatures/status';
import { useAction } from '../../hooks/useAction';
import { useMembers } from '../../hooks/useMembers';
import { formatDate, formatTime, getFirstName } from '../../i18n/format';
import { useWorkspace } from '../../store/contexts';
import { showToast } from '../../store/feedbackStore';
import { spacing } from '../../theme';
import { cancelSignatureRequest, requestSignatures } from '../../usecases/signatures';
import { Avatar, Button, ListGroup, Row, Stack, Text, Touchable } from '../ui';
import { SignatureImage } from './SignatureImage';
import { SignatureStatusPill } from './SignatureStatusPill';

interface SignatureCardProps {
  signature: Signature;
  /** All signatures and requests of `entry`. */
  signatures: Signature[];
  entry: Entry;
}

export function SignatureCard(props: SignatureCardProps) {
  return props.signature.state === 'signed' ? (
    <SignedCard {...props} />
  ) : (
    <RequestCard {...props} />
  );
}

/** `12:40` today, and `8 Jan` before. The signature's own screen has both. */
function formatTimeOrDate(value: string | null): string {
  return moment().isSame(value, 'day') ? formatTime(value) : formatDate(value);
}

function CardFooter({ message, children }: { message?: string; children?: ReactNode }) {
  return (
    <Row wrap justify="flex-end" gap="none" style={styles.footer}>
      {message ? (
        <Text variant="caption" color="secondary" style={styles.message}>
          {message}
        </Text>
      ) : null}
      {children}
    </Row>
  );
}

function SignedCard({ signature, signatures, entry }: SignatureCardProps) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { getPerson } = useMembers();
  const status = getSignatureStatus(signature, entry);
  const needsRenewal = status === 'outdated' && !isSignatureRenewed(signature, signatures, entry);
  const signerName = getPerson(signature.signer_id).display_name;
  return (
    <ListGroup>
      <Touchable
        accessibilityHint={t('signatures.detail.hint')}
        onPress={() => navigation.navigate('SignatureDetail', { signatureId: signature.id })}
        style={styles.summary}
      >
        <Stack gap="none" style={styles.names}>
          <Text variant="secondaryStrong">
            {signature.is_guest ? signature.typed_name : signerName}
          </Text>
          <Text variant="caption" color="muted">
            {t('signatures.signedAt', {
              time: formatTimeOrDate(signature.signed_at),
              version: signature.entry_version,
            })}
          </Text>
        </Stack>
        <SignatureImage signature={signature} />
        <SignatureStatusPill status={status} />
      </Touchable>
      {signature.is_guest && <CardFooter message={t('signatures.guestOf', { name: signerName })} />}
      {needsRenewal && (
        <CardFooter message={t('signatures.changedSince')}>
          <RenewalButton signature={signature} entry={entry} />
        </CardFooter>
      )}
    </ListGroup>
  );
}

/** Asks a member again. A guest has no inbox, and signs again on this device. */
function RenewalButton({ signature, entry }: Omit<SignatureCardProps, 'signatures'>) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const context = useWorkspace();
  const canSignerSign = useMembers()
    .listLogbookMembers(entry.logbook_id)
    .some(member => member.id === signature.signer_id && hasPermission(member.role, 'sign'));
  const request = useAction(async () => {
    await requestSignatures(context, entry, [signature.signer_id]);
    showToast({ message: t('signatures.request.sent', { count: 1 }) });
  });
  if (!context.can('sign')) {
    return null;
  }
  if (signature.is_guest) {
    return (
      <Button
        variant="link"
        size="compact"
        label={t('signatures.signAgain')}
        onPress={() => navigation.navigate('SignEntry', { entryId: entry.id, signer: 'guest' })}
      />
    );
  }
  return (
    canSignerSign && (
      <Button
        variant="link"
        size="compact"
        label={t('signatures.requestAgain')}
        isBusy={request.isBusy}
        onPress={request.run}
      />
    )
  );
}

function RequestCard({ signature, entry }: SignatureCardProps) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const context = useWorkspace();
  const { getPerson } = useMembers();
  const status = getSignatureStatus(signature, entry);
  const signer = getPerson(signature.signer_id);
  const isOpen = status === 'requested' && context.can('sign');
  const canAnswer = isOpen && signature.signer_id === context.userId;
  const canCancel =
    isOpen && (signature.requester_id === context.userId || context.can('edit_any_entry'));
  const cancellation = useAction(async () => {
    await cancelSignatureRequest(context, signature);
    showToast({ message: t('signatures.request.cancelled') });
  });
  return (
    <ListGroup>
      <Row gap="md" style={styles.summary}>
        <Avatar person={signer} size={32} />
        <Stack gap="none" style={styles.names}>
          <Text variant="secondaryStrong">{signer.display_name}</Text>
          <Text variant="caption" color="muted">
            {t('signatures.askedBy', {
              name: getFirstName(getPerson(signature.requester_id ?? signer.id).display_name),
              time: formatTimeOrDate(signature.created_at),
            })}
          </Text>
        </Stack>
        <SignatureStatusPill status={status} />
      </Row>
      {signature.decline_reason !== null && (
        <CardFooter message={t('signatures.decline.quote', { reason: signature.decline_reason })} />
      )}
      {(canAnswer || canCancel) && (
        <CardFooter>
          {canCancel && (
            <Button
              variant="link"
              size="compact"
              label={t('signatures.request.cancel')}
              isBusy={cancellation.isBusy}
              onPress={cancellation.run}
            />
          )}
          {canAnswer && (
            <Button
              variant="link"
              size="compact"
              label={t('signatures.review')}
              onPress={() => navigation.navigate('SignEntry', { entryId: entry.id })}
            />
          )}
        </CardFooter>
      )}
    </ListGroup>
  );
}

const styles = StyleSheet.create({
  summary: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingHorizontal: 14,
    paddingVertical: spacing.md,
  },
  names: { flexGrow: 1, flexShrink: 1, flexBasis: 120 },
  footer: { paddingLeft: 14, paddingRight: 6 },
  message: { flexGrow: 1, flexBasis: 'auto', paddingVertical: spacing.md },
});
