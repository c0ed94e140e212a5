import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import type { ImportPreview } from '../../api/types';
import { Button, IconTile, ListGroup, ListRow, Section, Text } from '../ui';
import { getColumnName } from './ColumnMapping';

const COLLAPSED_ERROR_COUNT = 3;

/** The rows that the import will leave out, each with its cause. */
export function ImportErrors({ preview }: { preview: ImportPreview }) {
  const { t } = useTranslation();
  const [isExpanded, setIsExpanded] = useState(false);
  const { errors, error_count: count, columns } = preview;
  const visibleErrors = isExpanded ? errors : errors.slice(0, COLLAPSED_ERROR_COUNT);
  if (count === 0) {
    return null;
  }
  return (
    <Section
      title={t('imports.errors')}
      accessory={
        count > visibleErrors.length && (
          <Text variant="caption" color="muted">
            {t('imports.firstOf', { shown: visibleErrors.length, total: count })}
          </Text>
        )
      }
    >
      <ListGroup>
        {visibleErrors.map(({ row_number: row, column_index: index, problem, value }) => (
          <ListRow
            key={row}
            leading={<IconTile name="alert-circle-outline" tone="danger" />}
            title={[t('imports.row', { row }), index !== null && getColumnName(columns, index)]
              .filter(Boolean)
              .join(' · ')}
            subtitle={t(`imports.problems.${problem}`, { value })}
          />
        ))}
      </ListGroup>
      {visibleErrors.length < errors.length && (
        <Button
          size="compact"
          variant="link"
          label={t('imports.moreErrors')}
          onPress={() => setIsExpanded(true)}
        />
      )}
      <Text variant="caption" color="muted">
        {t('imports.errorsHint')}
      </Text>
    </Section>
  );
}
