import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { useMembers } from '../../hooks/useMembers';
import { sizes, spacing } from '../../theme';
import { Avatar, Icon, Row, Text, Touchable, type IconName } from '../ui';

interface FactRowProps {
  icon: IconName;
  label: string;
  onPress?: () => void;
  /** A blue verb at the end, shown while there is no value. */
  actionLabel?: string;
  /** The value: a text, or elements that are no controls. */
  children?: ReactNode;
}

/** A field's name with its value, for a `ListGroup`. */
export function FactRow({ icon, label, onPress, actionLabel, children }: FactRowProps) {
  const content = (
    <>
      <Icon name={icon} color="muted" />
      <Text variant="secondary" color="secondary">
        {label}
      </Text>
      <Row fill wrap justify="flex-end" style={styles.value}>
        {typeof children === 'object' && children}
        {(!children || typeof children === 'string') && (
          <Text variant="secondaryStrong" color={children ? 'text' : 'link'} align="right">
            {children || actionLabel}
          </Text>
        )}
      </Row>
    </>
  );
  return onPress ? (
    <Touchable onPress={() => onPress()} style={styles.row}>
      {content}
    </Touchable>
  ) : (
    <View style={styles.row}>{content}</View>
  );
}

/** A member as the value of a `FactRow`. */
export function PersonValue({ userId }: { userId: string }) {
  const person = useMembers().getPerson(userId);
  return (
    <Row style={styles.person}>
      <Avatar person={person} size={24} />
      <Text variant="secondaryStrong">{person.display_name}</Text>
    </Row>
  );
}

const styles = StyleSheet.create({
  row: {
    minHeight: sizes.touchTarget + spacing.xs,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingHorizontal: 14,
    paddingVertical: 10,
  },
  value: { gap: 6, minWidth: '25%' },
  person: { flexShrink: 1, gap: 6 },
});
