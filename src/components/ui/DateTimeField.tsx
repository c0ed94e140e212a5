import { usePlatform } from '../../platform/PlatformContext';
import type { DateTimeInputProps } from '../../platform/types';
import { Field } from './TextField';

interface DateTimeFieldProps extends DateTimeInputProps {
  hint?: string;
  error?: string;
}

/** A labelled date or time, chosen with the platform's own picker. */
export function DateTimeField({ hint, error, ...input }: DateTimeFieldProps) {
  const { DateTimeInput } = usePlatform();
  return (
    <Field label={input.label} hint={hint} error={error}>
      <DateTimeInput {...input} />
    </Field>
  );
}
