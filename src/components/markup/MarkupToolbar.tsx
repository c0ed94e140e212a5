import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import type { EditorAction } from '../../domain/markup/editorState';
import type { MarkShape } from '../../domain/markup/marks';
import { createStyles, markupColors, radius, sizes, spacing, useIsWide } from '../../theme';
import { Icon, Row, Text, Touchable, type IconName } from '../ui';

const TOOLS: { tool: MarkShape; icon: IconName }[] = [
  { tool: 'arrow', icon: 'arrow-forward' },
  { tool: 'circle', icon: 'ellipse-outline' },
  { tool: 'freehand', icon: 'brush-outline' },
  { tool: 'text', icon: 'text-outline' },
];
const COLOR_NAMES = Object.keys(markupColors) as (keyof typeof markupColors)[];

interface MarkupToolbarProps {
  tool: MarkShape;
  color: string;
  canAddText: boolean;
  dispatch: (action: EditorAction) => void;
}

export function MarkupToolbar({
  tool: currentTool,
  color,
  canAddText,
  dispatch,
}: MarkupToolbarProps) {
  const { t } = useTranslation();
  const styles = useStyles();
  const isWide = useIsWide();
  const insets = useSafeAreaInsets();
  return (
    <View
      style={[styles.bar, isWide && styles.wideBar, { paddingBottom: spacing.md + insets.bottom }]}
    >
      <Row
        role="radiogroup"
        aria-label={t('markup.color')}
        justify="space-between"
        gap="none"
        style={styles.group}
      >
        {COLOR_NAMES.map(name => (
          <Touchable
            key={name}
            role="radio"
            aria-label={t(`markup.colors.${name}`)}
            aria-checked={markupColors[name] === color}
            onPress={() => dispatch({ type: 'chooseColor', color: markupColors[name] })}
            style={[styles.swatchButton, markupColors[name] === color && styles.chosenSwatch]}
          >
            <View style={[styles.swatch, { backgroundColor: markupColors[name] }]} />
          </Touchable>
        ))}
      </Row>
      <Row
        role="radiogroup"
        aria-label={t('markup.tool')}
        gap="xs"
        align="stretch"
        style={styles.group}
      >
        {TOOLS.map(({ tool, icon }) => (
          <Touchable
            key={tool}
            role="radio"
            aria-label={t(`markup.tools.${tool}`)}
            aria-checked={tool === currentTool}
            disabled={tool === 'text' && !canAddText}
            onPress={() => dispatch({ type: 'chooseTool', tool })}
            style={[styles.tool, tool === currentTool && styles.chosenTool]}
          >
            <Icon name={icon} size={22} color={tool === currentTool ? 'link' : 'muted'} />
            <Text variant="badge" color={tool === currentTool ? 'link' : 'muted'} numberOfLines={1}>
              {t(`markup.tools.${tool}`)}
            </Text>
          </Touchable>
        ))}
      </Row>
    </View>
  );
}

const useStyles = createStyles(colors => ({
  bar: {
    alignItems: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.lg,
    paddingTop: spacing.sm,
    backgroundColor: colors.surface,
  },
  wideBar: {
    flexDirection: 'row-reverse',
    justifyContent: 'center',
    gap: spacing.xxxl,
    paddingTop: spacing.md,
  },
  group: { width: '100%', maxWidth: 360 },
  swatchButton: {
    width: sizes.touchTarget,
    height: sizes.touchTarget,
    alignItems: 'center',
    justifyContent: 'center',
    borderWidth: 2,
    borderColor: 'transparent',
    borderRadius: radius.full,
  },
  chosenSwatch: { borderColor: colors.onPrimary },
  swatch: {
    width: 32,
    height: 32,
    borderWidth: 1,
    borderColor: colors.strongBorder,
    borderRadius: radius.full,
  },
  tool: {
    flex: 1,
    minHeight: 56,
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.xxs,
    borderRadius: radius.md,
  },
  chosenTool: { backgroundColor: colors.infoTint },
}));
