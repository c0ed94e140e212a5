import type { ReactNode } from 'react';
import { View } from 'react-native';

import { createStyles, radius, sizes, spacing } from '../../theme';
import { Icon, type IconName } from './Icon';
import { Stack } from './Layout';
import { Text } from './Text';
import { Touchable } from './Touchable';

interface RowContentProps {
  title: string;
  subtitle?: string;
  /** An outline icon before the title. */
  icon?: IconName;
  /** An avatar, tile or thumbnail before the title. It makes the title bold. */
  leading?: ReactNode;
  /** Muted text at the end. */
  value?: string;
  /** A blue verb at the end, such as "Add", in place of the chevron. */
  actionLabel?: string;
  /** Replaces the chevron. It must hold no control if the row has `onPress`. */
  trailing?: ReactNode;
  isDestructive?: boolean;
}

function RowContent({
  title,
  subtitle,
  icon,
  leading,
  value,
  actionLabel,
  trailing,
  isDestructive,
}: RowContentProps) {
  const styles = useStyles();
  return (
    <>
      {leading}
      {icon && <Icon name={icon} color={isDestructive ? 'danger' : 'muted'} />}
      <Stack gap="none" style={styles.texts}>
        <Text variant={leading ? 'bodyStrong' : 'body'} color={isDestructive ? 'danger' : 'text'}>
          {title}
        </Text>
        {subtitle ? (
          <Text variant="caption" color="muted">
            {subtitle}
          </Text>
        ) : null}
      </Stack>
      {value ? (
        <Text
          variant="secondary"
          color="muted"
          align="right"
          numberOfLines={2}
          style={styles.value}
        >
          {value}
        </Text>
      ) : null}
      {actionLabel ? (
        <Text variant="secondaryStrong" color="link" style={styles.action}>
          {actionLabel}
        </Text>
      ) : null}
      {trailing}
    </>
  );
}

interface ListRowProps extends RowContentProps {
  onPress?: () => void;
  disabled?: boolean;
}

export function ListRow({ onPress, disabled, ...content }: ListRowProps) {
  const styles = useStyles();
  if (!onPress) {
    return (
      <View style={styles.row}>
        <RowContent {...content} />
      </View>
    );
  }
  const showsChevron =
    content.trailing === undefined && !content.actionLabel && !content.isDestructive;
  return (
    <Touchable onPress={() => onPress()} disabled={disabled} style={styles.row}>
      <RowContent {...content} />
      {showsChevron && <Icon name="chevron-forward" size={18} color="muted" />}
    </Touchable>
  );
}

interface ChoiceRowProps extends RowContentProps {
  control: 'switch' | 'checkbox' | 'radio';
  isChecked: boolean;
  onPress: () => void;
  disabled?: boolean;
}

/** A row that is, as a whole, a switch, a checkbox or a radio button. */
export function ChoiceRow({ control, isChecked, onPress, disabled, ...content }: ChoiceRowProps) {
  const styles = useStyles();
  return (
    <Touchable
      role={control}
      aria-checked={isChecked}
      onPress={() => onPress()}
      disabled={disabled}
      style={styles.row}
    >
      <RowContent {...content} />
      <ChoiceMark control={control} isChecked={isChecked} />
    </Touchable>
  );
}

/** The picture of a choice. Its parent carries the role and the state. */
export function ChoiceMark({ control, isChecked }: Pick<ChoiceRowProps, 'control' | 'isChecked'>) {
  const styles = useStyles();
  if (control === 'switch') {
    return (
      <View style={[styles.track, isChecked && styles.checkedTrack]}>
        <View style={styles.thumb} />
      </View>
    );
  }
  return (
    <View
      style={[styles.mark, control === 'radio' && styles.round, isChecked && styles.checkedMark]}
    >
      {isChecked && <Icon name="checkmark" size={16} color="onPrimary" />}
    </View>
  );
}

const useStyles = createStyles(colors => ({
  row: {
    minHeight: sizes.control,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingHorizontal: 14,
    paddingVertical: 10,
  },
  texts: { flexGrow: 1, flexShrink: 1 },
  value: { maxWidth: '55%' },
  action: { flexShrink: 0 },
  track: { width: 46, padding: 3, borderRadius: radius.full, backgroundColor: colors.strongBorder },
  checkedTrack: { alignItems: 'flex-end', backgroundColor: colors.primary },
  thumb: { width: 22, height: 22, borderRadius: radius.full, backgroundColor: colors.onPrimary },
  mark: {
    width: 22,
    height: 22,
    alignItems: 'center',
    justifyContent: 'center',
    borderWidth: 1.5,
    borderColor: colors.strongBorder,
    borderRadius: 6,
  },
  round: { borderRadius: radius.full },
  checkedMark: { backgroundColor: colors.primary, borderColor: colors.primary },
}));
