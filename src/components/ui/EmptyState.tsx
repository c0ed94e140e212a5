import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import Svg, { Circle, Path, Rect } from 'react-native-svg';

import { createStyles, radius, spacing, useColors } from '../../theme';
import { Card } from './Card';
import { Icon, type IconName } from './Icon';
import { Row, Stack } from './Layout';
import { Text } from './Text';

const ILLUSTRATION_SIZE = 132;

/** A notebook in front of the sun. `icon` replaces its ruled lines. */
export function Illustration({ icon }: { icon?: IconName }) {
  const colors = useColors();
  const styles = useStyles();
  return (
    <View aria-hidden>
      <Svg width={ILLUSTRATION_SIZE} height={ILLUSTRATION_SIZE} viewBox="0 0 132 132">
        <Circle cx={66} cy={66} r={62} fill={colors.infoTint} />
        <Path d="M84 44a21 21 0 0 1 42 0z" fill={colors.accent} />
        <Rect
          x={28}
          y={26}
          width={76}
          height={88}
          rx={10}
          fill={colors.surface}
          stroke={colors.primary}
          strokeWidth={2.5}
        />
        <Path
          d="M22 46h12M22 70h12M22 94h12"
          stroke={colors.primary}
          strokeWidth={3}
          strokeLinecap="round"
        />
        {!icon && (
          <Path
            d="M45 54h44M45 70h44M45 86h26"
            stroke={colors.strongBorder}
            strokeWidth={4}
            strokeLinecap="round"
          />
        )}
      </Svg>
      {icon && (
        <View style={styles.illustrationIcon}>
          <Icon name={icon} size={40} color="link" />
        </View>
      )}
    </View>
  );
}

interface EmptyStateProps {
  title: string;
  message: string;
  icon?: IconName;
  /** The buttons that say what to do next. */
  children?: ReactNode;
}

export function EmptyState({ title, message, icon, children }: EmptyStateProps) {
  const styles = useStyles();
  return (
    <Stack align="center" justify="center" style={styles.emptyState}>
      <Illustration icon={icon} />
      <Text role="heading" aria-level={2} variant="title" align="center" style={styles.text}>
        {title}
      </Text>
      <Text variant="secondary" color="secondary" align="center" style={styles.text}>
        {message}
      </Text>
      {children ? (
        <Stack gap="xs" style={styles.actions}>
          {children}
        </Stack>
      ) : null}
    </Stack>
  );
}

/** Stands in for a list of which nothing is cached yet. */
export function SkeletonList({ rowCount = 4 }: { rowCount?: number }) {
  const { t } = useTranslation();
  const styles = useStyles();
  return (
    <Stack role="progressbar" aria-label={t('common.loading')}>
      {Array.from({ length: rowCount }, (_, index) => (
        <Card key={index}>
          <Row gap="md">
            <View style={styles.skeletonTile} />
            <Stack gap="sm" fill>
              <View style={[styles.skeletonLine, styles.longLine]} />
              <View style={styles.skeletonLine} />
            </Stack>
          </Row>
        </Card>
      ))}
    </Stack>
  );
}

const useStyles = createStyles(colors => ({
  emptyState: {
    flexGrow: 1,
    paddingHorizontal: spacing.lg,
    paddingTop: spacing.xl,
    paddingBottom: spacing.xxxl,
  },
  illustrationIcon: { position: 'absolute', top: 50, left: 48 },
  text: { maxWidth: 320, flexShrink: 0 },
  actions: { minWidth: 230, marginTop: spacing.xs },
  skeletonTile: {
    width: 44,
    height: 44,
    borderRadius: radius.md,
    backgroundColor: colors.surfaceAlt,
  },
  skeletonLine: {
    width: '40%',
    height: 12,
    borderRadius: radius.full,
    backgroundColor: colors.surfaceAlt,
  },
  longLine: { width: '70%' },
}));
