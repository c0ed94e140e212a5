import { View } from 'react-native';

import { createStyles, radius } from '../../theme';
import { Avatar, Icon, type Person } from '../ui';

/** A null `person` is the vacancy of an unassigned task. */
export function AssigneeAvatar({ person, size }: { person: Person | null; size: number }) {
  const styles = useStyles();
  if (person) {
    return <Avatar person={person} size={size} />;
  }
  return (
    <View style={[styles.vacant, { width: size, height: size }]}>
      <Icon name="person-outline" size={size / 2} color="muted" />
    </View>
  );
}

const useStyles = createStyles(colors => ({
  vacant: {
    alignItems: 'center',
    justifyContent: 'center',
    borderWidth: 1,
    borderStyle: 'dashed',
    borderColor: colors.muted,
    borderRadius: radius.full,
  },
}));
