import { useQuery } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';

import type { Schemas } from '../../api/types';
import {
  Button,
  EmptyState,
  ErrorState,
  Header,
  IconTile,
  ListGroup,
  ListRow,
  Pill,
  Screen,
  ScrollContent,
  SkeletonList,
} from '../../components/ui';
import { useAction } from '../../hooks/useAction';
import { useIsOnline } from '../../hooks/useSyncStatus';
import { formatDate, formatTimeAgo } from '../../i18n/format';
import { useAccount, useSession } from '../../store/contexts';
import { requestConfirmation, showToast } from '../../store/feedbackStore';

const PHONE_NAME = /android|ios|iphone|ipad/i;

function DeviceRow({
  device,
  onRevoked,
}: {
  device: Schemas['DeviceSessionView'];
  onRevoked: () => void;
}) {
  const { t } = useTranslation();
  const { api } = useAccount();
  const name = device.device_name;
  const revoke = useAction(async () => {
    const isConfirmed = await requestConfirmation({
      title: t('settings.devices.revokeTitle', { name }),
      message: t('settings.devices.revokeMessage'),
      confirmLabel: t('settings.devices.revoke'),
      isDestructive: true,
    });
    if (isConfirmed) {
      await api.request('delete', '/me/sessions/{session_id}', { path: { session_id: device.id } });
      showToast({ message: t('settings.devices.revoked') });
      onRevoked();
    }
  });
  return (
    <ListRow
      leading={
        <IconTile
          name={PHONE_NAME.test(name) ? 'phone-portrait-outline' : 'desktop-outline'}
          tone={device.is_current ? 'info' : 'neutral'}
        />
      }
      title={name}
      subtitle={
        device.is_current
          ? t('settings.devices.signedIn', { date: formatDate(device.created_at) })
          : t('settings.devices.lastUsed', { time: formatTimeAgo(device.last_used_at) })
      }
      trailing={
        device.is_current ? (
          <Pill tone="info" label={t('settings.devices.current')} />
        ) : (
          <Button
            variant="dangerLink"
            size="compact"
            label={t('settings.devices.revoke')}
            accessibilityLabel={t('settings.devices.revokeLabel', { name })}
            onPress={revoke.run}
          />
        )
      }
    />
  );
}

export function DevicesScreen() {
  const { t } = useTranslation();
  const { api, sync } = useAccount();
  const session = useSession();
  const isOnline = useIsOnline();
  const {
    data: devices,
    error,
    refetch,
  } = useQuery({
    queryKey: ['devices'],
    queryFn: () => api.request('get', '/me/sessions', {}),
    enabled: isOnline,
  });
  const signOutEverywhere = useAction(async () => {
    const isConfirmed = await requestConfirmation({
      title: t('settings.devices.everywhereTitle'),
      message: t('settings.devices.everywhereMessage'),
      confirmLabel: t('settings.devices.everywhere'),
      isDestructive: true,
    });
    if (isConfirmed) {
      await api.request('delete', '/me/sessions', {});
      await session.signOut({ deletesLocalData: !(await sync.hasUnsyncedWork()) });
    }
  });

  function renderContent() {
    if (!isOnline) {
      return (
        <EmptyState
          icon="cloud-offline-outline"
          title={t('settings.devices.offlineTitle')}
          message={t('settings.devices.offline')}
        />
      );
    }
    if (!devices) {
      return error ? <ErrorState error={error} onRetry={refetch} /> : <SkeletonList rowCount={2} />;
    }
    return (
      <>
        <ListGroup>
          {devices.map(device => (
            <DeviceRow key={device.id} device={device} onRevoked={refetch} />
          ))}
        </ListGroup>
        <Button
          variant="secondary"
          icon="log-out-outline"
          label={t('settings.devices.everywhere')}
          isBusy={signOutEverywhere.isBusy}
          onPress={signOutEverywhere.run}
        />
      </>
    );
  }

  return (
    <Screen header={<Header title={t('settings.devices.title')} />}>
      <ScrollContent>{renderContent()}</ScrollContent>
    </Screen>
  );
}
