import { StyleSheet } from 'react-native';

import { radius, spacing, tones, useColors, type Tone } from '../../theme';
import { Button } from './Button';
import { Icon, type IconName } from './Icon';
import { Row, Stack } from './Layout';
import { Text } from './Text';

const DEFAULT_ICONS: Record<Tone, IconName> = {
  neutral: 'information-circle-outline',
  info: 'information-circle-outline',
  violet: 'sparkles-outline',
  success: 'checkmark-circle-outline',
  warning: 'warning-outline',
  danger: 'alert-circle-outline',
};

interface NoticeProps {
  message: string;
  title?: string;
  tone?: Tone;
  icon?: IconName;
  action?: { label: string; onPress: () => void };
}

/** An inline message on a tint. Being offline is `neutral`, never `danger`. */
export function Notice({ message, title, tone = 'info', icon, action }: NoticeProps) {
  const colors = useColors();
  const { foreground, tint } = tones[tone];
  return (
    <Row
      role={tone === 'danger' ? 'alert' : undefined}
      gap="md"
      align="flex-start"
      style={[styles.notice, { backgroundColor: colors[tint] }]}
    >
      <Icon name={icon ?? DEFAULT_ICONS[tone]} color={foreground} />
      <Stack gap="xxs" fill>
        {title ? (
          <Text variant="secondaryStrong" color={foreground}>
            {title}
          </Text>
        ) : null}
        <Text variant="secondary" color={foreground}>
          {message}
        </Text>
        {action && <Button {...action} variant="link" size="compact" style={styles.action} />}
      </Stack>
    </Row>
  );
}

const styles = StyleSheet.create({
  notice: { paddingHorizontal: 14, paddingVertical: spacing.md, borderRadius: radius.md },
  action: {
    alignSelf: 'flex-start',
    marginLeft: -spacing.sm,
    marginTop: -spacing.xs,
    marginBottom: -spacing.sm,
  },
});
