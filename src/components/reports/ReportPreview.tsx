import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { listVisiblePhotos } from '../../domain/entries/attachments';
import type { EntryFilter } from '../../domain/entries/filter';
import type { ReportFormat } from '../../domain/reports/reports';
import type { Orientation, ReportColumn, TemplateFields } from '../../domain/reports/templates';
import { useRecord } from '../../hooks/useLocalQuery';
import { useDeviceHits } from '../../hooks/useSearch';
import { useWorkspace } from '../../store/contexts';
import {
  ColorSchemeContext,
  createStyles,
  lightColors,
  radius,
  shadows,
  spacing,
} from '../../theme';
import { describeDateRange } from '../entries/DateRangeSheet';
import { PreviewPage } from './PreviewPage';
import { usePreviewCells, type PreviewCells } from './usePreviewCells';

const PAGE_WIDTHS: Record<Orientation, number> = { portrait: 640, landscape: 905 };
/** The share of the frame's width that the page takes. */
const PAGE_SHARES: Record<Orientation, number> = { portrait: 0.8, landscape: 0.94 };
const FRAME_ASPECT_RATIO = 1.42;
const ROW_COUNT = 9;
const ROW_COUNT_WITH_PHOTOS = 5;
const PHOTO_COUNT = 3;
const OPTIONAL_STANDARD_COLUMNS: ReportColumn[] = [
  'responsible',
  'person',
  'item',
  'quantity',
  'amount',
];

/** The standard template shows the columns that the entries use. */
function listStandardColumns(rows: PreviewCells[]): ReportColumn[] {
  const usedColumns = OPTIONAL_STANDARD_COLUMNS.filter(column => rows.some(row => row[column]));
  return ['number', 'date', 'title', ...usedColumns];
}

interface ReportPreviewProps {
  filter: EntryFilter;
  format: ReportFormat;
  /** Undefined for the standard template. */
  template: TemplateFields | undefined;
  orientation: Orientation;
}

/** A sketch of the report, drawn from the latest matching entries on the device. */
export function ReportPreview({ filter, format, template, orientation }: ReportPreviewProps) {
  const { t } = useTranslation();
  const { workspace } = useWorkspace();
  const styles = useStyles();
  const [frameWidth, setFrameWidth] = useState(0);
  const { data: logbook } = useRecord('logbook', filter.logbook_id);
  const entries = useDeviceHits(filter).hits?.map(hit => hit.entry) ?? [];
  const photos =
    format === 'pdf_photos'
      ? entries.flatMap(entry => listVisiblePhotos(entry.content.attachments))
      : [];
  const rowCount = photos.length > 0 ? ROW_COUNT_WITH_PHOTOS : ROW_COUNT;
  const rows = usePreviewCells(entries.slice(0, rowCount).reverse());

  const title = template?.title.trim() || t('reports.standardTitle');
  const subtitle = [logbook?.name ?? t('search.filters.allLogbooks'), describeDateRange(filter)];
  const columns = template?.columns ?? listStandardColumns(rows);
  const columnNames = columns.map(column => t(`reports.columns.${column}`)).join(', ');
  const pageWidth = PAGE_WIDTHS[orientation];
  const paperWidth = frameWidth * PAGE_SHARES[orientation];

  return (
    <View
      accessible
      role="img"
      aria-label={t('reports.preview.label', { title, columns: columnNames })}
      onLayout={event => setFrameWidth(event.nativeEvent.layout.width)}
      style={styles.frame}
    >
      <View aria-hidden style={[styles.paper, { width: paperWidth }]}>
        <View
          style={[
            styles.scaled,
            { width: pageWidth, transform: [{ scale: paperWidth / pageWidth }] },
          ]}
        >
          {/* Paper is white in both schemes. */}
          <ColorSchemeContext value="light">
            <PreviewPage
              title={title}
              subtitle={subtitle.filter(Boolean).join(' · ')}
              logoId={(template?.logo ?? workspace.logo)?.id}
              headerColor={template?.header_color ?? lightColors.primary}
              columns={columns}
              rows={rows}
              photoIds={photos.slice(0, PHOTO_COUNT).map(photo => photo.id)}
              hasGridLines={format === 'xlsx'}
            />
          </ColorSchemeContext>
        </View>
      </View>
    </View>
  );
}

const useStyles = createStyles(colors => ({
  frame: {
    aspectRatio: FRAME_ASPECT_RATIO,
    alignItems: 'center',
    overflow: 'hidden',
    paddingTop: spacing.md,
    backgroundColor: colors.border,
    borderRadius: radius.md,
  },
  paper: {
    flex: 1,
    overflow: 'hidden',
    backgroundColor: lightColors.surface,
    boxShadow: shadows.card,
  },
  scaled: { position: 'absolute', top: 0, left: 0, transformOrigin: 'top left' },
}));
