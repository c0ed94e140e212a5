import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { useIsOnline } from '../../hooks/useSyncStatus';
import { Button, ErrorNotice, Header, OfflineNotice, Screen, ScrollContent } from '../ui';

interface OnlineFormScreenProps {
  title: string;
  isDirty: boolean;
  save: { isBusy: boolean; error: Error | null };
  onSubmit: () => void;
  children: ReactNode;
}

/** The frame of a form that saves straight to the server. */
export function OnlineFormScreen({
  title,
  isDirty,
  save,
  onSubmit,
  children,
}: OnlineFormScreenProps) {
  const { t } = useTranslation();
  const isOnline = useIsOnline();
  return (
    <Screen
      header={<Header title={title} />}
      footer={
        <Button
          fill
          label={t('common.save')}
          disabled={!isOnline || !isDirty}
          isBusy={save.isBusy}
          onPress={onSubmit}
        />
      }
    >
      <ScrollContent>
        {!isOnline && <OfflineNotice message={t('settings.needsConnection')} />}
        {children}
        <ErrorNotice error={save.error} />
      </ScrollContent>
    </Screen>
  );
}
