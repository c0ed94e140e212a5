import { useTranslation } from 'react-i18next';

import { Button } from './Button';
import { Stack } from './Layout';
import { Sheet } from './Sheet';

/** Asks before unsaved input is dropped inside a modal, which `requestConfirmation` cannot cover. */
export function DiscardSheet({ onDiscard, onKeep }: { onDiscard: () => void; onKeep: () => void }) {
  const { t } = useTranslation();
  return (
    <Sheet
      title={t('common.discardChanges.title')}
      subtitle={t('common.discardChanges.message')}
      onClose={onKeep}
    >
      <Stack gap="sm">
        <Button variant="danger" label={t('common.discard')} onPress={onDiscard} />
        <Button
          variant="secondary"
          label={t('common.discardChanges.keepEditing')}
          onPress={onKeep}
        />
      </Stack>
    </Sheet>
  );
}
