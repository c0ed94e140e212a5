import { useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, View } from 'react-native';

import type { Point } from '../../domain/strokes';
import { useSkiaModule } from '../../hooks/useSkiaModule';
import { describeError } from '../../i18n/describeError';
import { createStyles, radius, spacing } from '../../theme';
import { DrawingSurface } from '../markup/DrawingSurface';
import { Button, Field, Notice, Text } from '../ui';

const PAD_HEIGHT = 200;

export function useSignatureCanvas() {
  return useSkiaModule('SignatureCanvas', () => import('./SignatureCanvas'));
}

interface SignaturePadProps {
  strokes: Point[][];
  error?: string;
  /** Called when a stroke ends, so that the form does not render for every point. */
  onChange: (strokes: Point[][]) => void;
}

export function SignaturePad({ strokes, error, onChange }: SignaturePadProps) {
  const { t } = useTranslation();
  const styles = useStyles();
  const canvas = useSignatureCanvas();
  const [activeStroke, setActiveStroke] = useState<Point[]>([]);
  // Touch events can outrun rendering, so the end of a stroke reads its points from here.
  const activePoints = useRef<Point[]>([]);
  const visibleStrokes = activeStroke.length > 0 ? [...strokes, activeStroke] : strokes;

  function setActivePoints(points: Point[]) {
    activePoints.current = points;
    setActiveStroke(points);
  }

  function addPoint({ x, y }: Point) {
    setActivePoints([...activePoints.current, { x, y: Math.max(0, Math.min(PAD_HEIGHT, y)) }]);
  }

  function endStroke() {
    if (activePoints.current.length > 0) {
      onChange([...strokes, activePoints.current]);
      setActivePoints([]);
    }
  }

  if (canvas.error) {
    const action = { label: t('common.retry'), onPress: () => void canvas.refetch() };
    return <Notice tone="danger" message={describeError(canvas.error)} action={action} />;
  }
  return (
    <Field label={t('signatures.form.signature')} error={error}>
      <View style={[styles.pad, !!error && styles.invalid]}>
        <View style={styles.baseline}>
          <Text variant="caption" color="muted" align="center">
            {t('signatures.form.padHint')}
          </Text>
        </View>
        {canvas.data ? (
          <DrawingSurface
            label={t('signatures.form.pad')}
            style={styles.surface}
            onTouchStart={addPoint}
            onTouchMove={addPoint}
            onTouchEnd={endStroke}
          >
            <canvas.data.SignatureCanvas strokes={visibleStrokes} />
          </DrawingSurface>
        ) : (
          <ActivityIndicator aria-label={t('common.loading')} style={styles.surface} />
        )}
        {strokes.length > 0 && (
          <Button
            variant="link"
            size="compact"
            label={t('signatures.form.clear')}
            onPress={() => onChange([])}
            style={styles.clearButton}
          />
        )}
      </View>
    </Field>
  );
}

const useStyles = createStyles(colors => ({
  pad: {
    height: PAD_HEIGHT,
    overflow: 'hidden',
    backgroundColor: colors.surface,
    borderColor: colors.strongBorder,
    borderWidth: 1,
    borderRadius: radius.md,
  },
  invalid: { borderColor: colors.danger },
  surface: { flex: 1 },
  baseline: {
    position: 'absolute',
    left: spacing.xl,
    right: spacing.xl,
    top: PAD_HEIGHT * 0.75,
    paddingTop: spacing.sm,
    borderTopColor: colors.strongBorder,
    borderTopWidth: 1,
  },
  clearButton: { position: 'absolute', top: 0, right: spacing.xs },
}));
