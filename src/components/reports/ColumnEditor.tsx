import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { moveColumn, REPORT_COLUMNS, type ReportColumn } from '../../domain/reports/templates';
import { spacing } from '../../theme';
import { Chip, Field, IconButton, ListGroup, Row, Stack, Text } from '../ui';

interface ColumnEditorProps {
  columns: ReportColumn[];
  error: string | undefined;
  onChange: (columns: ReportColumn[]) => void;
}

/** Chooses a template's columns and their order. */
export function ColumnEditor({ columns, error, onChange }: ColumnEditorProps) {
  const { t } = useTranslation();
  const unusedColumns = REPORT_COLUMNS.filter(column => !columns.includes(column));

  function renderRow(column: ReportColumn, index: number) {
    const name = t(`reports.columns.${column}`);
    return (
      <Row key={column} gap="none" style={styles.row}>
        <Stack fill>
          <Text>{name}</Text>
        </Stack>
        <IconButton
          icon="arrow-up"
          color="secondary"
          label={t('reports.templates.moveUp', { column: name })}
          disabled={index === 0}
          onPress={() => onChange(moveColumn(columns, column, index - 1))}
        />
        <IconButton
          icon="arrow-down"
          color="secondary"
          label={t('reports.templates.moveDown', { column: name })}
          disabled={index === columns.length - 1}
          onPress={() => onChange(moveColumn(columns, column, index + 1))}
        />
        <IconButton
          icon="remove-circle-outline"
          color="danger"
          label={t('reports.templates.removeColumn', { column: name })}
          onPress={() => onChange(columns.filter(other => other !== column))}
        />
      </Row>
    );
  }

  return (
    <>
      <Field
        label={t('reports.templates.columns')}
        hint={t('reports.templates.columnsHint')}
        error={error}
      >
        {columns.length > 0 && <ListGroup>{columns.map(renderRow)}</ListGroup>}
      </Field>
      {unusedColumns.length > 0 && (
        <Field label={t('reports.templates.addColumns')}>
          <Row wrap>
            {unusedColumns.map(column => (
              <Chip
                key={column}
                icon="add"
                label={t(`reports.columns.${column}`)}
                onPress={() => onChange([...columns, column])}
              />
            ))}
          </Row>
        </Field>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  row: { paddingLeft: spacing.lg, paddingRight: spacing.xs, paddingVertical: spacing.xxs },
});
