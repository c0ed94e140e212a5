import { useState, type ReactNode, type Ref } from 'react';
import { TextInput, View, type TextInputProps } from 'react-native';

import {
  createStyles,
  radius,
  sizes,
  spacing,
  typography,
  useColors,
  type TextVariant,
} from '../../theme';
import { Icon, type IconName } from './Icon';
import { Row, Stack } from './Layout';
import { Text } from './Text';
import { Touchable } from './Touchable';

interface FieldProps {
  label: string;
  /** Keeps the label for screen readers only, as in a search box. */
  hidesLabel?: boolean;
  hint?: string;
  error?: string;
}

export function FieldError({ message }: { message?: string }) {
  if (!message) {
    return null;
  }
  return (
    <Row role="alert" gap="xs" align="flex-start">
      <Icon name="alert-circle" size={17} color="danger" />
      <Text variant="caption" color="danger">
        {message}
      </Text>
    </Row>
  );
}

/** The label, hint and error around any control. */
export function Field({
  label,
  hidesLabel,
  hint,
  error,
  children,
}: FieldProps & { children: ReactNode }) {
  return (
    <Stack gap="sm">
      {!hidesLabel && (
        <Text variant="sectionLabel" color="muted">
          {label}
        </Text>
      )}
      {children}
      <FieldError message={error} />
      {hint && !error ? (
        <Text variant="caption" color="muted">
          {hint}
        </Text>
      ) : null}
    </Stack>
  );
}

interface BareInputProps extends TextInputProps {
  label: string;
  variant?: TextVariant;
  ref?: Ref<TextInput>;
}

/** An input without a frame, for use inside a card. A multiline one grows with its text. */
export function BareInput({ label, variant = 'body', style, ...props }: BareInputProps) {
  const styles = useStyles();
  const colors = useColors();
  return (
    <TextInput
      aria-label={label}
      placeholderTextColor={colors.muted}
      maxFontSizeMultiplier={2}
      scrollEnabled={props.multiline ? false : undefined}
      {...props}
      style={[
        typography[variant],
        styles.input,
        props.multiline ? styles.multiline : styles.singleLine,
        style,
      ]}
    />
  );
}

export interface TextFieldProps extends FieldProps, BareInputProps {
  icon?: IconName;
  trailing?: ReactNode;
}

export function TextField({
  label,
  hidesLabel,
  hint,
  error,
  icon,
  trailing,
  onFocus,
  onBlur,
  style,
  ...props
}: TextFieldProps) {
  const styles = useStyles();
  const [isFocused, setIsFocused] = useState(false);
  return (
    <Field label={label} hidesLabel={hidesLabel} hint={hint} error={error}>
      <View style={[styles.frame, isFocused && styles.focused, !!error && styles.invalid]}>
        {icon && <Icon name={icon} color="muted" />}
        <BareInput
          {...props}
          label={label}
          onFocus={event => {
            setIsFocused(true);
            onFocus?.(event);
          }}
          onBlur={event => {
            setIsFocused(false);
            onBlur?.(event);
          }}
          style={[styles.framedInput, style]}
        />
        {trailing}
      </View>
    </Field>
  );
}

interface SelectFieldProps extends FieldProps {
  /** The chosen value in the user's words, or undefined for the placeholder. */
  value?: string;
  placeholder?: string;
  icon?: IconName;
  leading?: ReactNode;
  onPress: () => void;
  disabled?: boolean;
}

/** Looks like a text field, and opens a picker. */
export function SelectField({
  value,
  placeholder,
  icon,
  leading,
  onPress,
  disabled,
  ...field
}: SelectFieldProps) {
  const styles = useStyles();
  return (
    <Field {...field}>
      <Touchable
        aria-label={`${field.label}: ${value ?? placeholder ?? ''}`}
        onPress={() => onPress()}
        disabled={disabled}
        style={[styles.frame, !!field.error && styles.invalid]}
      >
        {leading}
        {icon && <Icon name={icon} color="muted" />}
        <Text color={value ? 'text' : 'muted'} numberOfLines={1} style={styles.framedInput}>
          {value ?? placeholder}
        </Text>
        <Icon name="chevron-down" size={18} color="muted" />
      </Touchable>
    </Field>
  );
}

const useStyles = createStyles(colors => ({
  frame: {
    minHeight: sizes.control,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingHorizontal: 14,
    backgroundColor: colors.surface,
    borderColor: colors.strongBorder,
    borderWidth: 1,
    borderRadius: radius.md,
  },
  focused: { borderColor: colors.primary, boxShadow: `0 0 0 1px ${colors.primary}` },
  invalid: { borderColor: colors.danger, boxShadow: `0 0 0 1px ${colors.danger}` },
  input: { padding: 0, color: colors.text },
  // iOS misplaces the text of a single-line input that has a line height.
  singleLine: { lineHeight: undefined },
  multiline: { textAlignVertical: 'top' },
  framedInput: { flex: 1, minWidth: 0, paddingVertical: 13 },
}));
