import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import type { Tag } from '../../api/types';
import { useAction } from '../../hooks/useAction';
import { useWorkspace } from '../../store/contexts';
import { getSwatchForId } from '../../theme';
import { updateTag } from '../../usecases/tags';
import { Button, ChoiceRow, ErrorNotice, ListGroup, Sheet } from '../ui';
import { SwatchPicker } from './SwatchPicker';

export function TagSettingsSheet({ tag, onClose }: { tag: Tag; onClose: () => void }) {
  const { t } = useTranslation();
  const context = useWorkspace();
  const [color, setColor] = useState(tag.color);
  const [archived, setArchived] = useState(tag.archived);
  const saving = useAction(
    async () => {
      await updateTag(context, tag, { color, archived });
      onClose();
    },
    { showsErrorInline: true },
  );

  return (
    <Sheet
      title={tag.label}
      onClose={onClose}
      footer={<Button fill label={t('common.save')} isBusy={saving.isBusy} onPress={saving.run} />}
    >
      <SwatchPicker
        label={t('tags.color')}
        color={color ?? getSwatchForId(tag.id)}
        onChange={setColor}
      />
      <ListGroup>
        <ChoiceRow
          control="switch"
          icon="archive-outline"
          title={t('tags.archived')}
          subtitle={t('tags.archivedHint')}
          isChecked={archived}
          onPress={() => setArchived(!archived)}
        />
      </ListGroup>
      <ErrorNotice error={saving.error} />
    </Sheet>
  );
}
