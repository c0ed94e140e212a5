import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import type { Entry, Signature } from '../../api/types';
import { hasPermission } from '../../domain/permissions';
import { findOpenRequest } from '../../domain/signatures/status';
import { useAction } from '../../hooks/useAction';
import { useMembers } from '../../hooks/useMembers';
import { useWorkspace } from '../../store/contexts';
import { showToast } from '../../store/feedbackStore';
import { requestSignatures } from '../../usecases/signatures';
import { Avatar, Button, ErrorNotice, Notice, OptionSheet, Sheet, Stack } from '../ui';

interface SignerSheetProps {
  entry: Entry;
  signatures: Signature[];
  onClose: () => void;
}

/** Asks one or more members to sign. Only its button sends the request. */
export function SignerSheet({ entry, signatures, onClose }: SignerSheetProps) {
  const { t } = useTranslation();
  const context = useWorkspace();
  const [signerIds, setSignerIds] = useState<string[]>([]);
  const candidates = useMembers()
    .listLogbookMembers(entry.logbook_id)
    .filter(member => member.id !== context.userId && hasPermission(member.role, 'sign'))
    .filter(member => !findOpenRequest(signatures, member.id));
  const request = useAction(
    async () => {
      await requestSignatures(context, entry, signerIds);
      onClose();
      showToast({ message: t('signatures.request.sent', { count: signerIds.length }) });
    },
    { showsErrorInline: true },
  );

  function toggleSigner(userId: string) {
    setSignerIds(ids =>
      ids.includes(userId) ? ids.filter(id => id !== userId) : [...ids, userId],
    );
  }

  if (candidates.length === 0) {
    return (
      <Sheet title={t('signatures.request.action')} onClose={onClose}>
        <Notice message={t('signatures.request.noSigners')} />
      </Sheet>
    );
  }
  return (
    <OptionSheet
      allowsMultiple
      title={t('signatures.request.action')}
      subtitle={t('signatures.request.explanation')}
      options={candidates.map(member => ({
        value: member.id,
        label: member.display_name,
        description: t(`common.roles.${member.role}`),
        leading: <Avatar person={member} size={32} />,
      }))}
      selectedValues={signerIds}
      onSelect={toggleSigner}
      onClose={onClose}
      footer={
        <Stack fill>
          <ErrorNotice error={request.error} />
          <Button
            label={t('signatures.request.send')}
            disabled={signerIds.length === 0}
            isBusy={request.isBusy}
            onPress={request.run}
          />
        </Stack>
      }
    />
  );
}
