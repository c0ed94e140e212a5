import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import Svg, { Circle, Line, Polygon, Polyline } from 'react-native-svg';

import type { Task } from '../../api/types';
import { getPlannedPercent, type Now } from '../../domain/tasks/agenda';
import { getProgressCurves, type CurvePoint } from '../../domain/tasks/curves';
import { formatDateRange, formatPercent } from '../../i18n/taskTexts';
import { spacing, useColors } from '../../theme';
import { Card, Row, Text } from '../ui';

const CHART_HEIGHT = 96;
const INSET = 6;
const GRID_FRACTIONS = [0, 0.5, 1];
const PLANNED_DASHES = '4 4';

function LegendItem({ label, color, dashes }: { label: string; color: string; dashes?: string }) {
  return (
    <Row gap="xs">
      <Svg aria-hidden width={20} height={4}>
        <Line
          x1={0}
          x2={20}
          y1={2}
          y2={2}
          stroke={color}
          strokeWidth={2}
          strokeDasharray={dashes}
        />
      </Svg>
      <Text variant="caption" color="muted">
        {label}
      </Text>
    </Row>
  );
}

/** The reported progress against the plan. */
export function ProgressChart({ task, now }: { task: Task; now: Now }) {
  const { t } = useTranslation();
  const colors = useColors();
  const [width, setWidth] = useState(0);
  const { actual, planned, reports } = getProgressCurves(task, now.instant);
  const plannedPercent = getPlannedPercent(task, task.closed_at ?? now.instant);
  const { start_date, due_date } = task.schedule;
  const percent = formatPercent(task.last_progress_percent);

  const getX = (x: number) => INSET + x * (width - 2 * INSET);
  const getY = (y: number) => INSET + (1 - y) * (CHART_HEIGHT - 2 * INSET);
  const formatPoints = (points: CurvePoint[]) =>
    points.map(({ x, y }) => `${getX(x)},${getY(y)}`).join(' ');

  return (
    <Card style={styles.card}>
      <Row wrap align="baseline" justify="space-between" style={styles.summary}>
        <Row align="baseline" gap="xs">
          <Text variant="tabTitle" isNumeric>
            {percent}
          </Text>
          <Text variant="caption" color="muted">
            {plannedPercent === null
              ? t('tasks.detail.complete')
              : t('tasks.detail.ofPlanned', { planned: formatPercent(plannedPercent) })}
          </Text>
        </Row>
        <Text variant="caption" color="muted">
          {formatDateRange(start_date ?? due_date, due_date)}
        </Text>
      </Row>
      {(planned || reports.length > 0) && (
        <View
          role="img"
          aria-label={t('tasks.detail.chart', { percent })}
          onLayout={event => setWidth(event.nativeEvent.layout.width)}
          style={styles.chart}
        >
          {width > 0 && (
            <Svg width={width} height={CHART_HEIGHT}>
              {GRID_FRACTIONS.map(y => (
                <Line key={y} x1={0} x2={width} y1={getY(y)} y2={getY(y)} stroke={colors.border} />
              ))}
              <Polygon
                points={formatPoints([...actual, { x: actual.at(-1)?.x ?? 0, y: 0 }])}
                fill={colors.infoTint}
              />
              {planned && (
                <Polyline
                  points={formatPoints(planned)}
                  fill="none"
                  stroke={colors.muted}
                  strokeWidth={1.5}
                  strokeDasharray={PLANNED_DASHES}
                />
              )}
              <Polyline
                points={formatPoints(actual)}
                fill="none"
                stroke={colors.link}
                strokeWidth={2.5}
                strokeLinejoin="round"
                strokeLinecap="round"
              />
              {reports.map(({ x, y }, index) => (
                <Circle
                  key={index}
                  cx={getX(x)}
                  cy={getY(y)}
                  r={4}
                  fill={colors.surface}
                  stroke={colors.link}
                  strokeWidth={2}
                />
              ))}
            </Svg>
          )}
        </View>
      )}
      {planned && (
        <Row gap="lg">
          <LegendItem label={t('tasks.detail.actual')} color={colors.link} />
          <LegendItem
            label={t('tasks.detail.planned')}
            color={colors.muted}
            dashes={PLANNED_DASHES}
          />
        </Row>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.sm },
  summary: { rowGap: 0 },
  chart: { height: CHART_HEIGHT },
});
