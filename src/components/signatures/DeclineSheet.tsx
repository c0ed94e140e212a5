import { useTranslation } from 'react-i18next';

import type { Signature } from '../../api/types';
import { MAX_NAME_LENGTH } from '../../domain/limits';
import { useAction } from '../../hooks/useAction';
import { validateName } from '../../i18n/validateName';
import { useWorkspace } from '../../store/contexts';
import { showToast } from '../../store/feedbackStore';
import { declineSignatureRequest } from '../../usecases/signatures';
import { TextPromptSheet } from '../ui';

interface DeclineSheetProps {
  request: Signature;
  onDeclined: () => void;
  onClose: () => void;
}

export function DeclineSheet({ request, onDeclined, onClose }: DeclineSheetProps) {
  const { t } = useTranslation();
  const context = useWorkspace();
  const decline = useAction(
    async (reason: string) => {
      await declineSignatureRequest(context, request, reason);
      onDeclined();
      showToast({ message: t('signatures.decline.done') });
    },
    { showsErrorInline: true },
  );
  return (
    <TextPromptSheet
      multiline
      title={t('signatures.decline.title')}
      subtitle={t('signatures.decline.explanation')}
      label={t('signatures.decline.reason')}
      maxLength={MAX_NAME_LENGTH}
      submitLabel={t('signatures.decline.title')}
      validateText={reason => validateName(reason, t('signatures.decline.reasonRequired'))}
      isBusy={decline.isBusy}
      error={decline.error}
      onSubmit={decline.run}
      onClose={onClose}
    />
  );
}
