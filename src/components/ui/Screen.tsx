import type { ReactElement, ReactNode, Ref } from 'react';
import {
  KeyboardAvoidingView,
  ScrollView,
  View,
  type RefreshControlProps,
  type StyleProp,
  type ViewStyle,
} from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { createStyles, sizes, spacing } from '../../theme';
import { Row } from './Layout';

interface ScreenProps {
  header?: ReactNode;
  /** The primary actions, kept above the keyboard and the home indicator. Give buttons `fill`. */
  footer?: ReactNode;
  background?: 'background' | 'surface';
  /** A `ScrollContent`, or a list with `useContentStyle`, and any floating button. */
  children: ReactNode;
}

export function Screen({ header, footer, background = 'background', children }: ScreenProps) {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  return (
    <KeyboardAvoidingView
      behavior="padding"
      // The keyboard covers the home indicator, so the footer's inset is not needed above it.
      keyboardVerticalOffset={footer ? -insets.bottom : 0}
      style={[styles[background], { paddingLeft: insets.left, paddingRight: insets.right }]}
    >
      {header}
      <View style={styles.fill}>{children}</View>
      {footer ? (
        <View style={[styles.footer, { paddingBottom: spacing.md + insets.bottom }]}>
          <Row style={styles.column}>{footer}</Row>
        </View>
      ) : null}
    </KeyboardAvoidingView>
  );
}

interface ContentOptions {
  hasFloatingButton?: boolean;
  /** Lifts the limit on the column's width, for grids. */
  isFullWidth?: boolean;
}

/** Returns the `contentContainerStyle` of a screen's list: a padded, centred column without a gap. */
export function useContentStyle({
  hasFloatingButton,
  isFullWidth,
}: ContentOptions = {}): StyleProp<ViewStyle> {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const paddingBottom =
    insets.bottom + (hasFloatingButton ? sizes.floatingButtonClearance : spacing.xl);
  return [styles.column, styles.content, isFullWidth && styles.fullWidth, { paddingBottom }];
}

interface ScrollContentProps extends ContentOptions {
  refreshControl?: ReactElement<RefreshControlProps>;
  ref?: Ref<ScrollView>;
  children: ReactNode;
}

export function ScrollContent({ refreshControl, ref, children, ...options }: ScrollContentProps) {
  const styles = useStyles();
  return (
    <ScrollView
      ref={ref}
      keyboardShouldPersistTaps="handled"
      refreshControl={refreshControl}
      contentContainerStyle={[useContentStyle(options), styles.spaced]}
    >
      {children}
    </ScrollView>
  );
}

/** A list beside the detail of its selected item, for the wide layout. */
export function SplitView({ list, detail }: { list: ReactNode; detail: ReactNode }) {
  const styles = useStyles();
  return (
    <View style={styles.split}>
      <View style={styles.listPane}>{list}</View>
      <View style={styles.surface}>{detail}</View>
    </View>
  );
}

const useStyles = createStyles(colors => ({
  background: { flex: 1, backgroundColor: colors.background },
  surface: { flex: 1, backgroundColor: colors.surface },
  fill: { flex: 1 },
  column: {
    width: '100%',
    maxWidth: sizes.contentWidth,
    alignSelf: 'center',
    paddingHorizontal: spacing.lg,
  },
  fullWidth: { maxWidth: '100%' },
  content: { flexGrow: 1, paddingTop: spacing.lg },
  spaced: { gap: spacing.lg },
  footer: {
    paddingTop: spacing.md,
    backgroundColor: colors.surface,
    borderTopColor: colors.border,
    borderTopWidth: 1,
  },
  split: { flex: 1, flexDirection: 'row' },
  listPane: {
    width: '46%',
    maxWidth: sizes.listPaneWidth,
    borderRightColor: colors.border,
    borderRightWidth: 1,
  },
}));
