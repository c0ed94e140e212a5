import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { ReportColumn } from '../../domain/reports/templates';
import { useWorkspace } from '../../store/contexts';
import { createStyles, spacing } from '../../theme';
import { MediaImage } from '../media/MediaImage';
import { Row, Stack, Text, type TextProps } from '../ui';
import type { PreviewCells } from './usePreviewCells';

const COLUMN_WEIGHTS: Partial<Record<ReportColumn, number>> = {
  number: 0.55,
  date: 1.15,
  title: 2.2,
  text: 2.2,
  responsible: 1.15,
  photos: 0.7,
};
const NUMERIC_COLUMNS: ReportColumn[] = ['quantity', 'progress', 'amount', 'photos'];
const PHOTO_HEIGHT = 150;

function PageText(props: TextProps) {
  return <Text allowFontScaling={false} numberOfLines={1} {...props} />;
}

export interface PreviewPageProps {
  title: string;
  subtitle: string;
  logoId: string | undefined;
  headerColor: string;
  columns: ReportColumn[];
  rows: PreviewCells[];
  photoIds: string[];
  hasGridLines: boolean;
}

/** The top of a report's first page, at full size. */
export function PreviewPage(props: PreviewPageProps) {
  const { title, subtitle, logoId, headerColor, columns, rows, photoIds, hasGridLines } = props;
  const { t } = useTranslation();
  const { workspace } = useWorkspace();
  const styles = useStyles();

  function renderCells(getText: (column: ReportColumn) => string, textProps: TextProps) {
    return columns.map(column => (
      <View
        key={column}
        style={[
          styles.cell,
          hasGridLines && styles.gridCell,
          { flex: COLUMN_WEIGHTS[column] ?? 1 },
        ]}
      >
        <PageText {...textProps} align={NUMERIC_COLUMNS.includes(column) ? 'right' : 'left'}>
          {getText(column)}
        </PageText>
      </View>
    ));
  }

  return (
    <Stack gap="lg" style={styles.page}>
      <Row gap="lg" align="flex-start">
        <Stack gap="xxs" fill>
          <PageText variant="captionStrong" color="muted">
            {workspace.name}
          </PageText>
          <PageText variant="tabTitle">{title}</PageText>
          <PageText color="secondary">{subtitle}</PageText>
        </Stack>
        {logoId && (
          <MediaImage
            workspaceId={workspace.id}
            mediaId={logoId}
            contentFit="contain"
            style={styles.logo}
          />
        )}
      </Row>
      {!hasGridLines && <View style={[styles.rule, { backgroundColor: headerColor }]} />}
      <View>
        <Row gap="none" align="stretch" style={{ backgroundColor: headerColor }}>
          {renderCells(column => t(`reports.columns.${column}`), {
            variant: 'captionStrong',
            color: 'onPrimary',
          })}
        </Row>
        {rows.map((cells, index) => (
          <Row key={index} gap="none" align="stretch" style={styles.row}>
            {renderCells(column => cells[column], { variant: 'caption' })}
          </Row>
        ))}
      </View>
      <Row gap="md">
        {photoIds.map(id => (
          <MediaImage key={id} workspaceId={workspace.id} mediaId={id} style={styles.photo} />
        ))}
      </Row>
    </Stack>
  );
}

const useStyles = createStyles(colors => ({
  page: { padding: spacing.xxl },
  logo: { width: 72, height: 72 },
  rule: { height: 3 },
  row: { borderBottomColor: colors.border, borderBottomWidth: 1 },
  cell: { minWidth: 0, paddingHorizontal: 6, paddingVertical: 7 },
  gridCell: { borderRightColor: colors.border, borderRightWidth: 1 },
  photo: { flex: 1, maxWidth: (PHOTO_HEIGHT * 4) / 3, height: PHOTO_HEIGHT },
}));
