import { diffArrays } from 'diff';
import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';

import { createStyles } from '../../theme';
import { Text } from '../ui';

/** Past this many differing words, the texts count as wholly different. */
const MAX_EDIT_LENGTH = 400;
const CONTEXT_LENGTH = 50;

interface Part {
  text: string;
  kind: 'same' | 'added' | 'removed';
}

/** A word keeps its leading space, so that "€612.40" differs as a whole and a phrase reads as one. */
function splitWords(text: string): string[] {
  return text.match(/\s*\S+/g) ?? [];
}

function compareTexts(before: string, after: string): Part[] {
  const changes = diffArrays(splitWords(before), splitWords(after), {
    maxEditLength: MAX_EDIT_LENGTH,
    comparator: (first, second) => first.trim() === second.trim(),
  });
  if (!changes) {
    return [
      { text: before, kind: 'removed' },
      { text: after, kind: 'added' },
    ];
  }
  return changes.map(({ value, added, removed }) => ({
    text: value.join(''),
    kind: added ? 'added' : removed ? 'removed' : 'same',
  }));
}

function shortenText(text: string): string {
  return text.length > 3 * CONTEXT_LENGTH
    ? `${text.slice(0, CONTEXT_LENGTH)} … ${text.slice(-CONTEXT_LENGTH)}`
    : text;
}

interface TextDifferenceProps {
  before: string;
  after: string;
  /** `edit` also strikes out what was removed, and shortens what did not change. */
  mode: 'edit' | 'value';
}

/** Shows `after`, with the words that `before` lacks highlighted. */
export function TextDifference({ before, after, mode }: TextDifferenceProps) {
  const { t } = useTranslation();
  const styles = useStyles();
  const parts = useMemo(
    () => compareTexts(before, after).filter(part => mode === 'edit' || part.kind !== 'removed'),
    [before, after, mode],
  );
  const variant = mode === 'edit' ? 'secondary' : 'body';

  if (parts.length === 0) {
    return (
      <Text variant={variant} color="muted">
        {t('history.emptyValue')}
      </Text>
    );
  }
  return (
    <Text variant={variant} numberOfLines={mode === 'edit' ? 8 : undefined}>
      {parts.map(({ text, kind }, index) => (
        <Text key={index} variant={variant}>
          {index > 0 && (text.startsWith('\n') ? '\n' : ' ')}
          <Text
            variant={variant}
            color={kind === 'removed' ? 'muted' : 'text'}
            style={kind !== 'same' && styles[kind]}
          >
            {kind === 'same' && mode === 'edit' ? shortenText(text.trim()) : text.trim()}
          </Text>
        </Text>
      ))}
    </Text>
  );
}

const useStyles = createStyles(colors => ({
  added: { backgroundColor: colors.highlight },
  removed: { textDecorationLine: 'line-through' },
}));
