import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { countCharacters } from '@/lib/text';
import { createThemedStyles } from '@/theme/theme';
import { sizes, spacing } from '@/theme/tokens';
import { FieldFrame } from './FieldFrame';
import { Input, type InputProps } from './Input';

const COUNTER_THRESHOLD = 0.8;

export interface TextFieldProps extends Omit<InputProps, 'maxLength'> {
  label: string;
  value: string;
  hint?: string;
  error?: string;
  /** Shows a counter near the limit. Longer text is kept, so that a paste loses nothing. */
  characterLimit?: number;
}

export function TextField({
  label,
  hint,
  error,
  characterLimit,
  style,
  onFocus,
  onBlur,
  ...inputProps
}: TextFieldProps) {
  const { t } = useTranslation();
  const styles = useStyles();
  const [isFocused, setIsFocused] = useState(false);
  const length = countCharacters(inputProps.value);
  const counter =
    characterLimit && length >= characterLimit * COUNTER_THRESHOLD
      ? t('forms.characterCount', { length, limit: characterLimit })
      : undefined;

  return (
    <FieldFrame label={label} hint={hint} error={error} counter={counter}>
      <Input
        aria-label={label}
        onFocus={(event) => {
          setIsFocused(true);
          onFocus?.(event);
        }}
        onBlur={(event) => {
          setIsFocused(false);
          onBlur?.(event);
        }}
        style={[
          styles.input,
          inputProps.multiline && styles.multiline,
          isFocused && styles.focused,
          error ? styles.invalid : null,
          style,
        ]}
        {...inputProps}
      />
    </FieldFrame>
  );
}

const useStyles = createThemedStyles((colors) => ({
  input: {
    minHeight: sizes.touchTarget,
    marginTop: -spacing.xs,
    paddingVertical: spacing.xs,
    borderBottomWidth: 2,
    borderBottomColor: colors.inputBorder,
  },
  multiline: {
    minHeight: 88,
    maxHeight: 260,
    paddingVertical: spacing.sm,
    lineHeight: 22,
    textAlignVertical: 'top',
  },
  focused: { borderBottomColor: colors.accent },
  invalid: { borderBottomColor: colors.danger },
}));
