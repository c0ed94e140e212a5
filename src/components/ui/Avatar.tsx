import { View } from 'react-native';

import { createStyles, getSwatchForId, radius, swatches } from '../../theme';
import { Text } from './Text';

export interface Person {
  id: string;
  display_name: string;
}

function getInitials(name: string): string {
  const words = name.trim().split(/\s+/).slice(0, 2);
  return words
    .map(word => [...word][0] ?? '')
    .join('')
    .toUpperCase();
}

function Circle({ text, color, size }: { text: string; color: string; size: number }) {
  const styles = useStyles();
  return (
    <View
      aria-hidden
      style={[styles.circle, { width: size, height: size, backgroundColor: color }]}
    >
      <Text
        variant="badge"
        color="onPrimary"
        allowFontScaling={false}
        style={{ fontSize: size * 0.38, lineHeight: size }}
      >
        {text}
      </Text>
    </View>
  );
}

/** Decorative: show the person's name beside it, or label its parent. */
export function Avatar({ person, size = 40 }: { person: Person; size?: number }) {
  return (
    <Circle text={getInitials(person.display_name)} color={getSwatchForId(person.id)} size={size} />
  );
}

const STACK_AVATAR_SIZE = 28;
const MAX_STACK_COUNT = 5;

export function AvatarStack({ people }: { people: Person[] }) {
  const styles = useStyles();
  const hiddenCount = people.length - MAX_STACK_COUNT;
  return (
    <View
      role="img"
      aria-label={people.map(person => person.display_name).join(', ')}
      style={styles.stack}
    >
      {people.slice(0, MAX_STACK_COUNT).map(person => (
        <View key={person.id} style={styles.ring}>
          <Avatar person={person} size={STACK_AVATAR_SIZE} />
        </View>
      ))}
      {hiddenCount > 0 && (
        <View style={styles.ring}>
          <Circle text={`+${hiddenCount}`} color={swatches.slate} size={STACK_AVATAR_SIZE} />
        </View>
      )}
    </View>
  );
}

const useStyles = createStyles(colors => ({
  circle: { alignItems: 'center', justifyContent: 'center', borderRadius: radius.full },
  stack: { flexDirection: 'row', paddingLeft: 4 },
  ring: { marginLeft: -6, padding: 2, borderRadius: radius.full, backgroundColor: colors.surface },
}));
