import { useTranslation } from 'react-i18next';

import type { SignatureStatus } from '../../domain/signatures/status';
import type { Tone } from '../../theme';
import { Pill, type IconName } from '../ui';

export const STATUS_APPEARANCES: Record<SignatureStatus, { tone: Tone; icon: IconName }> = {
  requested: { tone: 'info', icon: 'hourglass-outline' },
  signed: { tone: 'success', icon: 'ribbon' },
  outdated: { tone: 'warning', icon: 'alert-circle-outline' },
  declined: { tone: 'danger', icon: 'close-circle-outline' },
  cancelled: { tone: 'neutral', icon: 'close-circle-outline' },
  rejected: { tone: 'danger', icon: 'cloud-offline-outline' },
  void: { tone: 'neutral', icon: 'ban-outline' },
};

export function SignatureStatusPill({ status }: { status: SignatureStatus }) {
  const { t } = useTranslation();
  return <Pill {...STATUS_APPEARANCES[status]} label={t(`signatures.status.${status}`)} />;
}
