import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import type { ImportPreview } from '../../api/types';
import { getLocalTimestamp } from '../../domain/entries/occurrence';
import { formatMovement, getEntryTitle } from '../../i18n/entryTexts';
import { formatDate, formatMoney } from '../../i18n/format';
import { spacing } from '../../theme';
import { TagList } from '../tags/TagList';
import { ListGroup, Pill, Row, Section, Stack, Text } from '../ui';

const MAX_VISIBLE_TAG_COUNT = 3;

function PreviewRow({ content }: Pick<ImportPreview['rows'][number], 'content'>) {
  const { occurred, details, money, supplier, tags, title, text } = content;
  const isIncome = money?.direction === 'income';
  return (
    <Row gap="md" style={styles.row}>
      <Stack gap="xxs" fill>
        <Text variant="caption" color="muted" numberOfLines={1}>
          {[formatDate(getLocalTimestamp(occurred)), supplier].filter(Boolean).join(' · ')}
        </Text>
        <Text variant="bodyStrong" numberOfLines={2}>
          {getEntryTitle(content)}
        </Text>
        {title !== '' && text !== '' && (
          <Text variant="secondary" color="secondary" numberOfLines={2}>
            {text}
          </Text>
        )}
        {(details.kind === 'item_movement' || tags.length > 0) && (
          <Row wrap style={styles.badges}>
            {details.kind === 'item_movement' && (
              <Pill
                tone={details.direction === 'in' ? 'success' : 'warning'}
                label={formatMovement(details)}
              />
            )}
            <TagList tags={tags} maxCount={MAX_VISIBLE_TAG_COUNT} />
          </Row>
        )}
      </Stack>
      {money && (
        <Text variant="bodyStrong" color={isIncome ? 'success' : 'text'} isNumeric>
          {(isIncome ? '+' : '') + formatMoney(money)}
        </Text>
      )}
    </Row>
  );
}

/** The first entries that the import will create. */
export function PreviewRows({ preview }: { preview: ImportPreview }) {
  const { t } = useTranslation();
  const { rows, new_count: count } = preview;
  if (rows.length === 0) {
    return null;
  }
  return (
    <Section
      title={t('imports.preview')}
      accessory={
        count > rows.length && (
          <Text variant="caption" color="muted">
            {t('imports.firstOf', { shown: rows.length, total: count })}
          </Text>
        )
      }
    >
      <ListGroup>
        {rows.map(row => (
          <PreviewRow key={row.row_number} content={row.content} />
        ))}
      </ListGroup>
    </Section>
  );
}

const styles = StyleSheet.create({
  row: { paddingHorizontal: 14, paddingVertical: spacing.md },
  badges: { marginTop: spacing.xs },
});
