import { useTranslation } from 'react-i18next';

import type { Entry, EntryContent, Signature } from '../../api/types';
import { EntryContentView } from '../../components/entries/EntryContentView';
import { SignatureImage } from '../../components/signatures/SignatureImage';
import { SignatureStatusPill } from '../../components/signatures/SignatureStatusPill';
import {
  Card,
  Divider,
  Header,
  Notice,
  Row,
  Screen,
  ScrollContent,
  Section,
  Stack,
  Text,
} from '../../components/ui';
import { getSignatureStatus } from '../../domain/signatures/status';
import { useRecord } from '../../hooks/useLocalQuery';
import { useMembers } from '../../hooks/useMembers';
import { getEntryName } from '../../i18n/entryTexts';
import { formatLongDate, formatTime } from '../../i18n/format';
import type { ScreenProps } from '../../navigation/routes';
import { MissingRecordScreen } from './MissingRecordScreen';

/** One signature, with exactly the content that its signer saw. */
export function SignatureDetailScreen({ route }: ScreenProps<'SignatureDetail'>) {
  const { t } = useTranslation();
  const signature = useRecord('signature', route.params.signatureId);
  const entry = useRecord('entry', signature.data?.entry_id);
  if (!signature.data?.snapshot || !entry.data) {
    return (
      <MissingRecordScreen
        title={t('signatures.detail.title')}
        query={signature.data ? entry : signature}
      />
    );
  }
  return (
    <SignedVersion
      signature={signature.data}
      snapshot={signature.data.snapshot}
      entry={entry.data}
    />
  );
}

interface SignedVersionProps {
  signature: Signature;
  snapshot: EntryContent;
  entry: Entry;
}

function SignedVersion({ signature, snapshot, entry }: SignedVersionProps) {
  const { t } = useTranslation();
  const { getPerson } = useMembers();
  const status = getSignatureStatus(signature, entry);
  const accountName = getPerson(signature.signer_id).display_name;
  return (
    <Screen header={<Header title={t('signatures.detail.title')} subtitle={getEntryName(entry)} />}>
      <ScrollContent>
        {(status === 'outdated' || status === 'void' || status === 'rejected') && (
          <Notice tone="warning" message={t(`signatures.detail.notices.${status}`)} />
        )}
        <Card>
          <SignatureImage isLarge signature={signature} />
          <Row align="flex-start">
            <Stack gap="xxs" fill>
              <Text variant="header">{signature.typed_name}</Text>
              <Text variant="caption" color="muted">
                {signature.is_guest
                  ? t('signatures.guestOf', { name: accountName })
                  : t('signatures.detail.account', { name: accountName })}
              </Text>
              <Text variant="caption" color="muted">
                {`${formatLongDate(signature.signed_at)}, ${formatTime(signature.signed_at)}`}
              </Text>
            </Stack>
            <SignatureStatusPill status={status} />
          </Row>
          <Divider />
          <Stack gap="xxs">
            <Text variant="captionStrong" color="secondary">
              {t('signatures.detail.fingerprint')}
            </Text>
            <Text selectable isNumeric variant="caption" color="muted">
              {signature.snapshot_sha256?.match(/.{8}/g)?.join(' ') ??
                t('signatures.detail.fingerprintPending')}
            </Text>
          </Stack>
        </Card>
        <Section title={t('signatures.detail.content', { version: signature.entry_version })}>
          <Card>
            <EntryContentView content={snapshot} />
          </Card>
        </Section>
      </ScrollContent>
    </Screen>
  );
}
