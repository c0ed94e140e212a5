import { Text as NativeText } from 'react-native';

import { splitAtMatches } from '../../domain/search/highlights';
import { createStyles } from '../../theme';

/** Goes inside a `Text`, whose style it inherits. */
export function HighlightedText({ text, terms }: { text: string; terms: string[] }) {
  const styles = useStyles();
  return splitAtMatches(text, terms).map((segment, index) =>
    segment.isMatch ? (
      <NativeText key={index} style={styles.match}>
        {segment.text}
      </NativeText>
    ) : (
      segment.text
    ),
  );
}

const useStyles = createStyles(colors => ({
  match: { color: colors.text, backgroundColor: colors.highlight, fontWeight: '600' },
}));
