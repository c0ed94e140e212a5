import { t } from 'i18next';
import { StyleSheet, View } from 'react-native';

import type { TemplateFields } from '../../domain/reports/templates';
import { radius, useColors } from '../../theme';
import { Icon } from '../ui';

/** `Portrait · 5 columns`. */
export function describeTemplate({ orientation, columns }: TemplateFields): string {
  const columnCount = t('reports.templates.columnCount', { count: columns.length });
  return `${t(`reports.orientations.${orientation}`)} · ${columnCount}`;
}

/** Leads a template's row, in its header colour. Without `color`, it is the standard template. */
export function TemplateTile({ color }: { color?: string }) {
  const colors = useColors();
  return (
    <View style={[styles.tile, { backgroundColor: color ?? colors.primary }]}>
      <Icon name="document-text" color="onPrimary" />
    </View>
  );
}

const styles = StyleSheet.create({
  tile: {
    width: 40,
    height: 40,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.sm,
  },
});
