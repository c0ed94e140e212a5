import { useTranslation } from 'react-i18next';

import type { SyncState } from '../../repositories/recordRepository';
import type { ColorName } from '../../theme';
import { Icon, type IconName } from '../ui';

const ICONS: Record<SyncState, { name: IconName; color: ColorName }> = {
  synced: { name: 'cloud-done-outline', color: 'muted' },
  pending: { name: 'cloud-upload-outline', color: 'warning' },
  held: { name: 'pause-circle', color: 'warning' },
  rejected: { name: 'alert-circle', color: 'danger' },
  conflict: { name: 'git-compare-outline', color: 'danger' },
};

export function SyncStateIcon({ state }: { state: SyncState }) {
  const { t } = useTranslation();
  return <Icon {...ICONS[state]} size={16} label={t(`entries.syncStates.${state}`)} />;
}
