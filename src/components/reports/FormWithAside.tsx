import type { ReactNode } from 'react';
import { View } from 'react-native';

import { createStyles, useIsWide } from '../../theme';
import { ScrollContent } from '../ui';

/** On the wide layout `aside` stands beside `children`, and on a phone it follows them. */
export function FormWithAside({ aside, children }: { aside: ReactNode; children: ReactNode }) {
  const styles = useStyles();
  if (!useIsWide()) {
    return (
      <ScrollContent>
        {children}
        {aside}
      </ScrollContent>
    );
  }
  return (
    <View style={styles.columns}>
      <View style={styles.form}>
        <ScrollContent>{children}</ScrollContent>
      </View>
      <View style={styles.aside}>
        <ScrollContent>{aside}</ScrollContent>
      </View>
    </View>
  );
}

const useStyles = createStyles(colors => ({
  columns: { flex: 1, flexDirection: 'row' },
  form: { flex: 1, borderRightColor: colors.border, borderRightWidth: 1 },
  aside: { flex: 1 },
}));
