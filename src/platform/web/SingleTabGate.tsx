import { useEffect, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Button, EmptyState, Screen, ScrollContent } from '../../components/ui';

const LOCK_NAME = 'jornada-active-tab';
/** Long enough for the previous page of a reload to release the lock. */
const LOCK_WAIT_MS = 1500;

const takeoverChannel = new BroadcastChannel(LOCK_NAME);

/** Lets one tab use the database. `children` mount only in the tab that holds the lock. */
export function SingleTabGate({ children }: { children: ReactNode }) {
  const { t } = useTranslation();
  const [state, setState] = useState<'waiting' | 'blocked' | 'takingOver' | 'active'>('waiting');

  function holdLock(): Promise<never> {
    setState('active');
    // Reloading releases the lock and the database's files, and leads back to this gate.
    takeoverChannel.onmessage = () => location.reload();
    return new Promise(() => undefined);
  }

  useEffect(() => {
    navigator.locks
      .request(LOCK_NAME, { signal: AbortSignal.timeout(LOCK_WAIT_MS) }, holdLock)
      .catch(() => setState('blocked'));
  }, []);

  function takeOver() {
    setState('takingOver');
    void navigator.locks.request(LOCK_NAME, holdLock);
    takeoverChannel.postMessage('release');
  }

  if (state === 'active') {
    return children;
  }
  return (
    state !== 'waiting' && (
      <Screen>
        <ScrollContent>
          <EmptyState
            icon="browsers-outline"
            title={t('auth.otherTab.title')}
            message={t('auth.otherTab.message')}
          >
            <Button
              label={t('auth.otherTab.useHere')}
              isBusy={state === 'takingOver'}
              onPress={takeOver}
            />
          </EmptyState>
        </ScrollContent>
      </Screen>
    )
  );
}
