import { useTranslation } from 'react-i18next';

import { describeError } from '../../i18n/describeError';
import { Button } from './Button';
import { EmptyState } from './EmptyState';
import { Header } from './Header';
import { Notice } from './Notice';
import { Screen, ScrollContent } from './Screen';

/** Replaces content that failed to load. */
export function ErrorState({ error, onRetry }: { error: unknown; onRetry: () => void }) {
  const { t } = useTranslation();
  return (
    <EmptyState
      icon="alert-circle-outline"
      title={t('common.loadFailed')}
      message={describeError(error)}
    >
      <Button label={t('common.retry')} icon="refresh" onPress={onRetry} />
    </EmptyState>
  );
}

/** Says why a form's submission failed. It renders nothing without an error. */
export function ErrorNotice({ error }: { error: unknown }) {
  return error ? <Notice tone="danger" message={describeError(error)} /> : null;
}

export function OfflineNotice({ message }: { message: string }) {
  return <Notice tone="neutral" icon="cloud-offline-outline" message={message} />;
}

/** A whole screen for a record that is gone, or that the user's role may not open. */
export function UnavailableScreen({
  title,
  reason,
}: {
  title: string;
  reason: 'notFound' | 'notAllowed';
}) {
  const { t } = useTranslation();
  return (
    <Screen header={<Header title={title} />}>
      <ScrollContent>
        <EmptyState
          icon={reason === 'notFound' ? 'help-outline' : 'lock-closed-outline'}
          title={t(`common.${reason}.title`)}
          message={t(`common.${reason}.message`)}
        />
      </ScrollContent>
    </Screen>
  );
}
