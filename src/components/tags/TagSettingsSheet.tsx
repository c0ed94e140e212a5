import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import type { Tag } from '../../api/types';
import { useAction } from '../../hooks/useAction';
import { useWorkspace } from '../../store/contexts';
import { getSwatchForId, radius, sizes, swatches } from '../../theme';
import { updateTag } from '../../usecases/tags';
import {
  Button,
  ChoiceRow,
  ErrorNotice,
  Field,
  Icon,
  ListGroup,
  Row,
  Sheet,
  Touchable,
} from '../ui';

const SWATCH_NAMES = Object.keys(swatches) as (keyof typeof swatches)[];

export function TagSettingsSheet({ tag, onClose }: { tag: Tag; onClose: () => void }) {
  const { t } = useTranslation();
  const context = useWorkspace();
  const [color, setColor] = useState(tag.color);
  const [archived, setArchived] = useState(tag.archived);
  const shownColor = color ?? getSwatchForId(tag.id);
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
      <Field label={t('tags.color')}>
        <Row wrap role="radiogroup" aria-label={t('tags.color')}>
          {SWATCH_NAMES.map(name => (
            <Touchable
              key={name}
              role="radio"
              aria-label={t(`tags.colors.${name}`)}
              aria-checked={swatches[name] === shownColor}
              onPress={() => setColor(swatches[name])}
              style={[styles.swatch, { backgroundColor: swatches[name] }]}
            >
              {swatches[name] === shownColor && <Icon name="checkmark" color="onPrimary" />}
            </Touchable>
          ))}
        </Row>
      </Field>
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

const styles = StyleSheet.create({
  swatch: {
    flexGrow: 1,
    flexBasis: '21%',
    height: sizes.touchTarget,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.md,
  },
});
