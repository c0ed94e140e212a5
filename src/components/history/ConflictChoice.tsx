import type { ReactNode } from 'react';

import { formatDayAndTime } from '../../i18n/format';
import { createStyles, radius, shadows, spacing } from '../../theme';
import { Avatar, ChoiceMark, Row, Text, Touchable, type Person } from '../ui';

interface ConflictChoiceProps {
  person: Person;
  label: string;
  editedAt: string;
  isSelected: boolean;
  disabled?: boolean;
  onSelect: () => void;
  children: ReactNode;
}

/** One side's value of a conflicting field. */
export function ConflictChoice({
  person,
  label,
  editedAt,
  isSelected,
  disabled,
  onSelect,
  children,
}: ConflictChoiceProps) {
  const styles = useStyles();
  return (
    <Touchable
      role="radio"
      aria-checked={isSelected}
      disabled={disabled}
      onPress={onSelect}
      style={[styles.choice, isSelected && styles.selected]}
    >
      <Row>
        <Avatar person={person} size={24} />
        <Text variant="secondaryStrong" style={styles.byline}>
          {label}
          <Text variant="caption" color="muted">
            {` · ${formatDayAndTime(editedAt)}`}
          </Text>
        </Text>
        <ChoiceMark control="radio" isChecked={isSelected} />
      </Row>
      {children}
    </Touchable>
  );
}

const useStyles = createStyles(colors => ({
  choice: {
    gap: spacing.sm,
    padding: 14,
    backgroundColor: colors.surface,
    borderColor: colors.border,
    borderWidth: 1,
    borderRadius: radius.md,
    boxShadow: shadows.card,
  },
  selected: {
    backgroundColor: colors.infoTint,
    borderColor: colors.primary,
    boxShadow: `0 0 0 1px ${colors.primary}`,
  },
  byline: { flex: 1 },
}));
