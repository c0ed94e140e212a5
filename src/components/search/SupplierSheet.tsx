import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { MAX_NAME_LENGTH } from '../../domain/limits';
import { removeUnstorableCharacters } from '../../domain/text';
import { useSuggestions } from '../../hooks/useEntries';
import { Button, Chip, Row, Sheet, TextField } from '../ui';

interface SupplierSheetProps {
  supplier: string | undefined;
  onChange: (supplier: string | undefined) => void;
  onClose: () => void;
}

export function SupplierSheet({ supplier = '', onChange, onClose }: SupplierSheetProps) {
  const { t } = useTranslation();
  const [input, setInput] = useState(supplier);
  const suggestions = useSuggestions('supplier', input);

  function applySupplier(name: string) {
    onChange(removeUnstorableCharacters(name).trim() || undefined);
    onClose();
  }

  const footer = (
    <>
      <Button
        fill
        variant="secondary"
        label={t('common.clear')}
        onPress={() => applySupplier('')}
      />
      <Button fill label={t('entries.filters.apply')} onPress={() => applySupplier(input)} />
    </>
  );
  return (
    <Sheet title={t('entries.fields.supplier')} footer={footer} onClose={onClose}>
      <TextField
        hidesLabel
        icon="storefront-outline"
        label={t('entries.fields.supplier')}
        placeholder={t('entries.fields.supplier')}
        hint={t('search.filters.supplierHint')}
        maxLength={MAX_NAME_LENGTH}
        returnKeyType="done"
        value={input}
        onChangeText={setInput}
        onSubmitEditing={() => applySupplier(input)}
      />
      {suggestions.length > 0 && (
        <Row wrap>
          {suggestions.map(({ supplier: name }) => (
            <Chip key={name} label={name} onPress={() => applySupplier(name)} />
          ))}
        </Row>
      )}
    </Sheet>
  );
}
