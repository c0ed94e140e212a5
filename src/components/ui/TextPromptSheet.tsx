import { useFormik } from 'formik';
import { useRef, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, type TextInput } from 'react-native';

import { Button } from './Button';
import { DiscardSheet } from './DiscardSheet';
import { Sheet } from './Sheet';
import { ErrorNotice } from './StateViews';
import { TextField } from './TextField';

interface TextPromptSheetProps {
  title: string;
  subtitle?: string;
  label: string;
  initialText?: string;
  maxLength: number;
  multiline?: boolean;
  submitLabel: string;
  isBusy?: boolean;
  error?: unknown;
  /** Returns the message for a trimmed text that cannot be submitted. */
  validateText?: (text: string) => string | undefined;
  /** Receives the trimmed text. The sheet stays open until its parent unmounts it. */
  onSubmit: (text: string) => void;
  onClose: () => void;
  /** Shown under the field. */
  children?: ReactNode;
}

/** A sheet with one text field. It asks before typed text is dropped. */
export function TextPromptSheet({
  title,
  subtitle,
  label,
  initialText = '',
  maxLength,
  multiline,
  submitLabel,
  isBusy,
  error,
  validateText,
  onSubmit,
  onClose,
  children,
}: TextPromptSheetProps) {
  const { t } = useTranslation();
  const [isConfirmingDiscard, setIsConfirmingDiscard] = useState(false);
  const inputRef = useRef<TextInput>(null);
  const form = useFormik({
    initialValues: { text: initialText },
    validate: values => {
      const text = values.text.trim();
      const message =
        text.length > maxLength ? t('common.tooLong', { limit: maxLength }) : validateText?.(text);
      return message ? { text: message } : {};
    },
    onSubmit: values => onSubmit(values.text.trim()),
  });

  if (isConfirmingDiscard) {
    return <DiscardSheet onDiscard={onClose} onKeep={() => setIsConfirmingDiscard(false)} />;
  }
  return (
    <Sheet
      title={title}
      subtitle={subtitle}
      onClose={form.dirty ? () => setIsConfirmingDiscard(true) : onClose}
      onOpened={() => inputRef.current?.focus()}
      footer={<Button fill label={submitLabel} isBusy={isBusy} onPress={form.submitForm} />}
    >
      <TextField
        ref={inputRef}
        label={label}
        multiline={multiline}
        value={form.values.text}
        error={form.submitCount > 0 ? form.errors.text : undefined}
        onChangeText={form.handleChange('text')}
        onSubmitEditing={multiline ? undefined : form.submitForm}
        style={multiline && styles.multiline}
      />
      <ErrorNotice error={error} />
      {children}
    </Sheet>
  );
}

const styles = StyleSheet.create({ multiline: { minHeight: 120 } });
