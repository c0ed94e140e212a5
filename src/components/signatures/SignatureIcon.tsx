import { useTranslation } from 'react-i18next';

import type { Entry } from '../../api/types';
import { getEntrySignatureStatus } from '../../domain/signatures/status';
import { useEntrySignatures, useSignatureEntryIds } from '../../hooks/useSignatures';
import { tones } from '../../theme';
import { Icon } from '../ui';
import { STATUS_APPEARANCES } from './SignatureStatusPill';

/** A small icon for a list row: signed, outdated or requested. Most rows need no query of their own. */
export function SignatureIcon({ entry }: { entry: Entry }) {
  const hasSignatures = useSignatureEntryIds()?.has(entry.id);
  return hasSignatures ? <StatusIcon entry={entry} /> : null;
}

function StatusIcon({ entry }: { entry: Entry }) {
  const { t } = useTranslation();
  const { data: signatures = [] } = useEntrySignatures(entry.id);
  const status = getEntrySignatureStatus(signatures, entry);
  if (status === null) {
    return null;
  }
  return (
    <Icon
      name={status === 'requested' ? 'ribbon-outline' : STATUS_APPEARANCES[status].icon}
      size={16}
      color={tones[STATUS_APPEARANCES[status].tone].foreground}
      label={t(`signatures.icon.${status}`)}
    />
  );
}
