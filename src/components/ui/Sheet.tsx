import BottomSheet, { BottomSheetScrollView } from '@gorhom/bottom-sheet';
import { useEffect, useEffectEvent, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { KeyboardAvoidingView, Modal, Pressable, ScrollView, StyleSheet, View } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { createStyles, radius, shadows, sizes, spacing, useIsWide } from '../../theme';
import { IconButton } from './Button';
import { Row, Stack } from './Layout';
import { Text } from './Text';

interface SheetProps {
  title: string;
  subtitle?: string;
  onClose: () => void;
  /** The moment to focus a field. `autoFocus` would act while the sheet is still off the screen. */
  onOpened?: () => void;
  /** Buttons after the content. Give them `fill`. */
  footer?: ReactNode;
  children?: ReactNode;
}

/**
 * A bottom sheet on a phone and a dialog on the wide layout. It is open while it is mounted, and
 * its content scrolls. iOS presents one modal per parent, so render a second sheet inside the first.
 */
export function Sheet({ title, subtitle, onClose, onOpened, footer, children }: SheetProps) {
  const { t } = useTranslation();
  const styles = useStyles();
  const isWide = useIsWide();
  const insets = useSafeAreaInsets();

  const [isOpen, setIsOpen] = useState(false);
  const reportOpened = useEffectEvent(() => onOpened?.());
  useEffect(() => {
    if (!isOpen) {
      return;
    }
    // The sheet reports its position before it is painted there.
    let frameId = requestAnimationFrame(() => {
      frameId = requestAnimationFrame(() => reportOpened());
    });
    return () => cancelAnimationFrame(frameId);
  }, [isOpen]);

  const content = (
    <Stack
      gap="lg"
      style={[styles.content, { paddingBottom: spacing.lg + (isWide ? 0 : insets.bottom) }]}
    >
      <Row align="flex-start" style={styles.header}>
        <Stack gap="xs" fill style={styles.titles}>
          <Text role="heading" variant="title">
            {title}
          </Text>
          {subtitle ? (
            <Text variant="secondary" color="secondary">
              {subtitle}
            </Text>
          ) : null}
        </Stack>
        <IconButton icon="close" label={t('common.close')} color="muted" onPress={onClose} />
      </Row>
      {children}
      {footer ? <Row>{footer}</Row> : null}
    </Stack>
  );

  return (
    <Modal
      aria-label={title}
      transparent
      supportedOrientations={['portrait', 'landscape']}
      statusBarTranslucent
      navigationBarTranslucent
      onRequestClose={onClose}
      onShow={isWide && onOpened ? () => setIsOpen(true) : undefined}
    >
      <KeyboardAvoidingView behavior="padding" style={styles.scrim}>
        <GestureHandlerRootView style={[styles.root, isWide && styles.centered]}>
          <Pressable aria-hidden tabIndex={-1} onPress={onClose} style={StyleSheet.absoluteFill} />
          {isWide ? (
            <View style={styles.dialog}>
              <ScrollView keyboardShouldPersistTaps="handled">{content}</ScrollView>
            </View>
          ) : (
            <BottomSheet
              accessible={false}
              accessibilityRole={null}
              accessibilityLabel={null}
              enablePanDownToClose
              enableContentPanningGesture={false}
              topInset={insets.top + spacing.xl}
              onClose={onClose}
              onChange={onOpened && (index => setIsOpen(index === 0))}
              backgroundComponent={null}
              handleComponent={SheetHandle}
              style={styles.sheet}
            >
              <BottomSheetScrollView keyboardShouldPersistTaps="handled">
                {content}
              </BottomSheetScrollView>
            </BottomSheet>
          )}
        </GestureHandlerRootView>
      </KeyboardAvoidingView>
    </Modal>
  );
}

function SheetHandle() {
  const styles = useStyles();
  return (
    <View style={styles.handle}>
      <View style={styles.handleIndicator} />
    </View>
  );
}

const useStyles = createStyles(colors => ({
  scrim: { flex: 1, backgroundColor: colors.scrim },
  root: { flex: 1 },
  centered: { alignItems: 'center', justifyContent: 'center' },
  dialog: {
    width: sizes.dialogWidth,
    maxHeight: '86%',
    overflow: 'hidden',
    padding: spacing.sm,
    backgroundColor: colors.surface,
    borderRadius: radius.lg,
    boxShadow: shadows.overlay,
  },
  sheet: {
    backgroundColor: colors.surface,
    borderTopLeftRadius: radius.lg,
    borderTopRightRadius: radius.lg,
  },
  handle: { alignItems: 'center', paddingTop: spacing.sm, paddingBottom: spacing.xs },
  handleIndicator: {
    width: 36,
    height: 4,
    borderRadius: radius.full,
    backgroundColor: colors.strongBorder,
  },
  content: { paddingHorizontal: spacing.lg },
  header: { marginRight: -spacing.sm, marginBottom: -spacing.xs },
  titles: { paddingTop: 9 },
}));
