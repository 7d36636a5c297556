import type { Ref } from 'react';
import { TextInput, type TextInputProps } from 'react-native';
import { createThemedStyles, useColors, useThemeName } from '@/theme/theme';
import { fontScaleLimits, textVariants } from '@/theme/tokens';

export interface InputProps extends TextInputProps {
  ref?: Ref<TextInput>;
}

/** A themed text input without a frame. */
export function Input({ style, ...props }: InputProps) {
  const styles = useStyles();
  const colors = useColors();
  return (
    <TextInput
      maxFontSizeMultiplier={fontScaleLimits.input}
      placeholderTextColor={colors.muted}
      selectionColor={colors.primary}
      keyboardAppearance={useThemeName()}
      style={[styles.input, style]}
      {...props}
    />
  );
}

const useStyles = createThemedStyles((colors) => ({
  // The frame around the input shows its focus.
  input: {
    ...textVariants.input,
    position: 'relative',
    minWidth: 0,
    padding: 0,
    color: colors.text,
    outlineWidth: 0,
    outlineStyle: 'solid',
  },
}));
