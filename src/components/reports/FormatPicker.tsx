import { useTranslation } from 'react-i18next';

import type { ReportFormat } from '../../domain/reports/reports';
import { createStyles, radius, spacing, type Tone } from '../../theme';
import { ChoiceMark, IconTile, Row, Stack, Text, Touchable, type IconName } from '../ui';

const FORMAT_ICONS: Record<ReportFormat, { name: IconName; tone: Tone }> = {
  pdf_photos: { name: 'newspaper', tone: 'info' },
  pdf: { name: 'document-text', tone: 'danger' },
  xlsx: { name: 'grid', tone: 'success' },
  images_zip: { name: 'images', tone: 'violet' },
};
const FORMATS = Object.keys(FORMAT_ICONS) as ReportFormat[];

export function FormatIcon({ format, size }: { format: ReportFormat; size?: number }) {
  return <IconTile {...FORMAT_ICONS[format]} size={size} />;
}

interface FormatPickerProps {
  format: ReportFormat;
  onChange: (format: ReportFormat) => void;
}

export function FormatPicker({ format: selectedFormat, onChange }: FormatPickerProps) {
  const { t } = useTranslation();
  const styles = useStyles();
  return (
    <Row wrap align="stretch" role="radiogroup" aria-label={t('reports.format')}>
      {FORMATS.map(format => (
        <Touchable
          key={format}
          role="radio"
          aria-label={t(`reports.formats.${format}.name`)}
          aria-checked={format === selectedFormat}
          onPress={() => onChange(format)}
          style={[styles.tile, format === selectedFormat && styles.selected]}
        >
          <Row justify="space-between" align="flex-start">
            <FormatIcon format={format} size={36} />
            <ChoiceMark control="radio" isChecked={format === selectedFormat} />
          </Row>
          <Stack gap="none">
            <Text variant="secondaryStrong">{t(`reports.formats.${format}.name`)}</Text>
            <Text variant="caption" color="muted">
              {t(`reports.formats.${format}.description`)}
            </Text>
          </Stack>
        </Touchable>
      ))}
    </Row>
  );
}

const useStyles = createStyles(colors => ({
  tile: {
    flexGrow: 1,
    flexBasis: '40%',
    gap: spacing.sm,
    padding: spacing.md,
    backgroundColor: colors.surface,
    borderColor: colors.border,
    borderWidth: 1,
    borderRadius: radius.md,
  },
  selected: { borderColor: colors.primary, boxShadow: `0 0 0 1px ${colors.primary}` },
}));
