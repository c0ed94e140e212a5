import { useTranslation } from 'react-i18next';

import { useAccount, useSession } from '../store/contexts';
import { requestConfirmation } from '../store/feedbackStore';
import { useAction } from './useAction';

/** Signs out after a confirmation. Local data is deleted only if all of it is on the server. */
export function useSignOut(): ReturnType<typeof useAction<void>> {
  const { t } = useTranslation();
  const session = useSession();
  const { sync, user } = useAccount();

  return useAction(async () => {
    const hasUnsyncedWork = await sync.hasUnsyncedWork();
    const isConfirmed = await requestConfirmation({
      title: hasUnsyncedWork ? t('auth.signOut.unsyncedTitle') : t('auth.signOut.title'),
      message: hasUnsyncedWork
        ? t('auth.signOut.unsyncedMessage', { email: user.email })
        : t('auth.signOut.message'),
      confirmLabel: t('auth.signOut.action'),
    });
    if (isConfirmed) {
      await session.signOut({ deletesLocalData: !hasUnsyncedWork });
    }
  });
}
