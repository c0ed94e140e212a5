import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import type { Entry, Signature } from '../../api/types';
import { hasPermission } from '../../domain/permissions';
import { findOpenRequest } from '../../domain/signatures/status';
import { normalizeText } from '../../domain/text';
import { useAction } from '../../hooks/useAction';
import { useMembers } from '../../hooks/useMembers';
import { useWorkspace } from '../../store/contexts';
import { showToast } from '../../store/feedbackStore';
import { requestSignatures } from '../../usecases/signatures';
import {
  Avatar,
  Button,
  ChoiceRow,
  ErrorNotice,
  ListGroup,
  Notice,
  Sheet,
  Text,
  TextField,
} from '../ui';

const SEARCH_THRESHOLD = 8;

interface SignerSheetProps {
  entry: Entry;
  signatures: Signature[];
  onClose: () => void;
}

/** Asks one or more members to sign. Only its button sends the request. */
export function SignerSheet({ entry, signatures, onClose }: SignerSheetProps) {
  const { t } = useTranslation();
  const context = useWorkspace();
  const [query, setQuery] = useState('');
  const [signerIds, setSignerIds] = useState<string[]>([]);
  const candidates = useMembers()
    .listLogbookMembers(entry.logbook_id)
    .filter(member => member.id !== context.userId && hasPermission(member.role, 'sign'));
  const matches = candidates.filter(member =>
    normalizeText(member.display_name).includes(normalizeText(query)),
  );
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
    <Sheet
      title={t('signatures.request.action')}
      subtitle={t('signatures.request.explanation')}
      onClose={onClose}
      footer={
        <Button
          fill
          label={t('signatures.request.send')}
          disabled={signerIds.length === 0}
          isBusy={request.isBusy}
          onPress={request.run}
        />
      }
    >
      {candidates.length > SEARCH_THRESHOLD && (
        <TextField
          hidesLabel
          icon="search-outline"
          label={t('common.search')}
          placeholder={t('common.search')}
          value={query}
          onChangeText={setQuery}
        />
      )}
      {matches.length === 0 ? (
        <Text color="muted" align="center">
          {t('common.noMatches')}
        </Text>
      ) : (
        <ListGroup>
          {matches.map(member => {
            const isRequested = findOpenRequest(signatures, member.id) !== undefined;
            return (
              <ChoiceRow
                key={member.id}
                control="checkbox"
                title={member.display_name}
                subtitle={
                  isRequested
                    ? t('signatures.request.alreadyAsked')
                    : t(`common.roles.${member.role}`)
                }
                leading={<Avatar person={member} size={32} />}
                isChecked={isRequested || signerIds.includes(member.id)}
                disabled={isRequested}
                onPress={() => toggleSigner(member.id)}
              />
            );
          })}
        </ListGroup>
      )}
      <ErrorNotice error={request.error} />
    </Sheet>
  );
}
