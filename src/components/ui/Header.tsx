import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { createStyles, spacing, useIsWide } from '../../theme';
import { IconButton } from './Button';
import { Row, Stack } from './Layout';
import { Text } from './Text';

/** The surface behind a header, which extends under the status bar. */
export function HeaderSurface({ children }: { children: ReactNode }) {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  return <View style={[styles.surface, { paddingTop: insets.top }]}>{children}</View>;
}

interface HeaderProps {
  title: string;
  subtitle?: string;
  /** `close` is for forms, and `none` for a pane beside its list. */
  leading?: 'back' | 'close' | 'none';
  /** Replaces going back. */
  onLeadingPress?: () => void;
  /** Buttons at the end. */
  children?: ReactNode;
}

export function Header({
  title,
  subtitle,
  leading = 'back',
  onLeadingPress,
  children,
}: HeaderProps) {
  const { t } = useTranslation();
  const styles = useStyles();
  const isWide = useIsWide();
  const navigation = useNavigation();
  return (
    <HeaderSurface>
      <Row gap="xs" style={[styles.bar, isWide && styles.wideBar]}>
        {leading !== 'none' && (
          <IconButton
            icon={leading === 'back' ? 'chevron-back' : 'close'}
            label={leading === 'back' ? t('common.back') : t('common.close')}
            onPress={onLeadingPress ?? navigation.goBack}
          />
        )}
        <Stack gap="none" fill style={leading === 'none' && styles.inset}>
          <Text role="heading" variant={isWide ? 'title' : 'header'} numberOfLines={1}>
            {title}
          </Text>
          {subtitle ? (
            <Text variant="caption" color="muted" numberOfLines={1}>
              {subtitle}
            </Text>
          ) : null}
        </Stack>
        <Row gap={isWide ? 'sm' : 'none'}>{children}</Row>
      </Row>
    </HeaderSurface>
  );
}

const useStyles = createStyles(colors => ({
  surface: {
    backgroundColor: colors.surface,
    borderBottomColor: colors.border,
    borderBottomWidth: 1,
  },
  bar: {
    minHeight: 58,
    paddingLeft: spacing.xs,
    paddingRight: spacing.sm,
    paddingVertical: spacing.xs,
  },
  wideBar: { minHeight: 68, paddingLeft: spacing.sm, paddingRight: spacing.lg },
  inset: { paddingLeft: spacing.md },
}));
