import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { useRef } from 'react';
import { useTranslation } from 'react-i18next';

import { requestConfirmation } from '../store/feedbackStore';

/**
 * Asks before a form with unsaved input is left, by any button or gesture.
 * Returns a function that lifts the guard; call it after saving and before leaving.
 */
export function useDiscardGuard(isDirty: boolean, onDiscard?: () => Promise<void>): () => void {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const isLifted = useRef(false);

  usePreventRemove(isDirty, async ({ data }) => {
    if (!isLifted.current) {
      const isConfirmed = await requestConfirmation({
        title: t('common.discardChanges.title'),
        message: t('common.discardChanges.message'),
        confirmLabel: t('common.discard'),
        cancelLabel: t('common.discardChanges.keepEditing'),
        isDestructive: true,
      });
      if (!isConfirmed) {
        return;
      }
      await onDiscard?.();
    }
    navigation.dispatch(data.action);
  });

  return () => {
    isLifted.current = true;
  };
}
