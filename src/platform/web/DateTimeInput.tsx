import { useState } from 'react';

import { radius, sizes, typography, useColors, useColorSchemeName } from '../../theme';
import type { DateTimeInputProps } from '../types';

export function DateTimeInput({ mode, label, value, onChange }: DateTimeInputProps) {
  const colors = useColors();
  // While a part is being typed, the browser reports values such as '' and the year 0002.
  const [incompleteValue, setIncompleteValue] = useState<string | null>(null);
  return (
    <input
      type={mode}
      aria-label={label}
      value={incompleteValue ?? value ?? ''}
      min={mode === 'date' ? '1900-01-02' : undefined}
      max={mode === 'date' ? '2999-12-30' : undefined}
      onChange={({ target }) => {
        const isComplete = target.value !== '' && target.validity.valid;
        setIncompleteValue(isComplete ? null : target.value);
        if (isComplete) {
          onChange(target.value);
        }
      }}
      onBlur={() => setIncompleteValue(null)}
      style={{
        boxSizing: 'border-box',
        width: '100%',
        height: sizes.control,
        padding: '0 14px',
        border: `1px solid ${colors.strongBorder}`,
        borderRadius: radius.md,
        background: colors.surface,
        color: colors.text,
        colorScheme: useColorSchemeName(),
        fontFamily: typography.body.fontFamily,
        fontSize: typography.body.fontSize,
      }}
    />
  );
}
