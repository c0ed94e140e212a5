import { t as translate } from 'i18next';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import type { ImportPreview } from '../../api/types';
import {
  assignField,
  getColumnLetters,
  IMPORT_FIELDS,
  type ImportField,
} from '../../domain/importColumns';
import { ListGroup, ListRow, OptionSheet, Pill, Section, SelectField } from '../ui';

type Columns = ImportPreview['columns'];

export function getColumnName(columns: Columns, index: number): string {
  return (
    columns[index]?.header || translate('imports.column', { letters: getColumnLetters(index) })
  );
}

interface SheetChoiceProps {
  preview: ImportPreview;
  onChange: (sheetIndex: number) => void;
}

/** Renders nothing for a file with one sheet. */
export function SheetChoice({ preview, onChange }: SheetChoiceProps) {
  const { t } = useTranslation();
  const [isOpen, setIsOpen] = useState(false);
  const { sheet_names: names, sheet_index: index } = preview;
  if (names.length < 2) {
    return null;
  }
  return (
    <>
      <SelectField
        label={t('imports.sheet')}
        value={names[index]}
        onPress={() => setIsOpen(true)}
      />
      {isOpen && (
        <OptionSheet
          title={t('imports.sheet')}
          options={names.map(name => ({ value: name, label: name }))}
          selectedValues={names.slice(index, index + 1)}
          onSelect={name => onChange(names.indexOf(name))}
          onClose={() => setIsOpen(false)}
        />
      )}
    </>
  );
}

interface ColumnMappingProps {
  columns: Columns;
  fields: (ImportField | null)[];
  onChange: (fields: (ImportField | null)[]) => void;
}

export function ColumnMapping({ columns, fields, onChange }: ColumnMappingProps) {
  const { t } = useTranslation();
  const [openIndex, setOpenIndex] = useState<number | null>(null);

  function getFieldName(field: ImportField | null | undefined): string {
    return field ? t(`imports.fields.${field}`) : t('imports.skipColumn');
  }

  return (
    <Section title={t('imports.columns')}>
      <ListGroup>
        {columns.map(
          (column, index) =>
            (column.header !== '' || column.example !== '') && (
              <ListRow
                key={index}
                title={getColumnName(columns, index)}
                subtitle={column.example.replace(/\s+/g, ' ') || t('imports.emptyColumn')}
                trailing={
                  <Pill
                    tone={fields[index] ? 'info' : 'neutral'}
                    label={getFieldName(fields[index])}
                    trailingIcon="chevron-down"
                  />
                }
                onPress={() => setOpenIndex(index)}
              />
            ),
        )}
      </ListGroup>
      {openIndex !== null && (
        <OptionSheet
          title={getColumnName(columns, openIndex)}
          subtitle={t('imports.chooseField')}
          options={[null, ...IMPORT_FIELDS].map(field => ({
            value: field,
            label: getFieldName(field),
            description: field === 'text' ? t('imports.textHint') : undefined,
          }))}
          selectedValues={[fields[openIndex] ?? null]}
          onSelect={field => onChange(assignField(fields, openIndex, field))}
          onClose={() => setOpenIndex(null)}
        />
      )}
    </Section>
  );
}
