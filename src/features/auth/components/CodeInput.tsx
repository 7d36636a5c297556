import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { FieldFrame } from '@/components/forms/FieldFrame';
import { Input } from '@/components/forms/Input';
import { Row } from '@/components/ui/Stack';
import { Text } from '@/components/ui/Text';
import { createThemedStyles } from '@/theme/theme';
import { COMPACT_FONT_SCALE_LIMIT } from '@/theme/tokens';
import { CODE_LENGTH } from '../sign-in-code';

export interface CodeInputProps {
  code: string;
  error?: string;
  onChangeText: (text: string) => void;
}

/** One invisible input lies over the six cells, so that autofill, paste and screen readers see a single field. */
export function CodeInput({ code, error, onChangeText }: CodeInputProps) {
  const { t } = useTranslation();
  const styles = useStyles();
  const [isFocused, setIsFocused] = useState(false);
  return (
    <FieldFrame error={error}>
      <View>
        <Row aria-hidden gap="sm">
          {Array.from({ length: CODE_LENGTH }, (_, index) => (
            <View
              key={index}
              style={[
                styles.cell,
                error ? styles.invalid : null,
                isFocused && index === code.length && styles.focused,
              ]}
            >
              <Text variant="figure" maxFontSizeMultiplier={COMPACT_FONT_SCALE_LIMIT} style={styles.digit}>
                {code[index]}
              </Text>
            </View>
          ))}
        </Row>
        <Input
          aria-label={t('auth.code')}
          value={code}
          onChangeText={onChangeText}
          onFocus={() => setIsFocused(true)}
          onBlur={() => setIsFocused(false)}
          autoFocus
          caretHidden
          autoComplete="one-time-code"
          keyboardType="number-pad"
          style={styles.input}
        />
      </View>
    </FieldFrame>
  );
}

const useStyles = createThemedStyles((colors) => ({
  cell: {
    flex: 1,
    height: 54,
    alignItems: 'center',
    justifyContent: 'center',
    borderBottomWidth: 2,
    borderBottomColor: colors.inputBorder,
  },
  focused: { borderBottomColor: colors.accent },
  invalid: { borderBottomColor: colors.danger },
  digit: { fontSize: 28 },
  // iOS delivers no touches to a view whose opacity is below 0.01, and a long press is how one pastes.
  input: { position: 'absolute', inset: 0, color: 'transparent', opacity: 0.02 },
}));
