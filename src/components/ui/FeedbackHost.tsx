import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { AccessibilityInfo, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useFeedbackStore, type Toast } from '../../store/feedbackStore';
import { createStyles, radius, shadows, sizes, spacing } from '../../theme';
import { Button } from './Button';
import { Row, Stack } from './Layout';
import { Sheet } from './Sheet';
import { Text } from './Text';
import { Touchable } from './Touchable';

const TOAST_DURATION_MS = 4000;
const ACTION_TOAST_DURATION_MS = 8000;

function hideToast(): void {
  useFeedbackStore.setState({ toast: null });
}

function ToastBar({ toast }: { toast: Toast }) {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const { message, action } = toast;

  useEffect(() => {
    AccessibilityInfo.announceForAccessibility(toast.message);
    const timer = setTimeout(
      hideToast,
      toast.action ? ACTION_TOAST_DURATION_MS : TOAST_DURATION_MS,
    );
    return () => clearTimeout(timer);
  }, [toast]);

  return (
    <View style={[styles.toastArea, { bottom: insets.bottom + sizes.floatingButtonClearance }]}>
      <Row role="status" style={[styles.toast, !action && styles.passThrough]}>
        <Text variant="secondary" color="onPrimary" style={styles.message}>
          {message}
        </Text>
        {action && (
          <Touchable
            style={styles.action}
            onPress={() => {
              hideToast();
              action.onPress();
            }}
          >
            <Text variant="secondaryStrong" color="accent">
              {action.label}
            </Text>
          </Touchable>
        )}
      </Row>
    </View>
  );
}

/** Shows what `showToast` and `requestConfirmation` ask for. */
export function FeedbackHost() {
  const { t } = useTranslation();
  const { toast, confirmation } = useFeedbackStore();

  function answerConfirmation(isConfirmed: boolean) {
    useFeedbackStore.setState({ confirmation: null });
    confirmation?.resolve(isConfirmed);
  }

  return (
    <>
      {toast && <ToastBar toast={toast} />}
      {confirmation && (
        <Sheet title={confirmation.title} onClose={() => answerConfirmation(false)}>
          <Text color="secondary">{confirmation.message}</Text>
          <Stack gap="sm">
            <Button
              variant={confirmation.isDestructive ? 'danger' : 'primary'}
              label={confirmation.confirmLabel}
              onPress={() => answerConfirmation(true)}
            />
            <Button
              variant="secondary"
              label={confirmation.cancelLabel ?? t('common.cancel')}
              onPress={() => answerConfirmation(false)}
            />
          </Stack>
        </Sheet>
      )}
    </>
  );
}

const useStyles = createStyles(colors => ({
  toastArea: {
    position: 'absolute',
    left: spacing.lg,
    right: spacing.lg,
    alignItems: 'center',
    pointerEvents: 'box-none',
  },
  toast: {
    maxWidth: sizes.dialogWidth,
    paddingHorizontal: spacing.lg,
    backgroundColor: colors.slate,
    borderRadius: radius.md,
    boxShadow: shadows.overlay,
  },
  passThrough: { pointerEvents: 'none' },
  message: { paddingVertical: 14 },
  action: {
    minHeight: sizes.touchTarget,
    justifyContent: 'center',
    marginRight: -spacing.sm,
    paddingHorizontal: spacing.sm,
    borderRadius: radius.sm,
  },
}));
