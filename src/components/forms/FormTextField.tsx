import { t } from 'i18next';
import { useController, type Control, type FieldPathByValue, type FieldValues } from 'react-hook-form';
import { countCharacters } from '@/lib/text';
import { TextField, type TextFieldProps } from './TextField';

interface TextRules {
  isOptional?: boolean;
  characterLimit?: number;
  /** Makes it a number field. The form's value stays a string. */
  integerRange?: { min: number; max: number };
  /** Returns the error for non-empty, trimmed text, or undefined when it is valid. */
  validate?: (text: string) => string | undefined;
}

export interface FormTextFieldProps<Values extends FieldValues>
  extends Omit<TextFieldProps, 'value' | 'onChangeText' | 'error'>, TextRules {
  control: Control<Values>;
  name: FieldPathByValue<Values, string>;
}

function findTextError(
  text: string,
  { isOptional, characterLimit, integerRange, validate }: TextRules,
): string | undefined {
  if (text === '') {
    return isOptional ? undefined : t('forms.required');
  }
  if (characterLimit && countCharacters(text) > characterLimit) {
    return t('forms.tooLong', { limit: characterLimit });
  }
  if (
    integerRange &&
    !(/^-?\d+$/.test(text) && Number(text) >= integerRange.min && Number(text) <= integerRange.max)
  ) {
    return t('forms.integerRange', integerRange);
  }
  return validate?.(text);
}

/** A text field of a react-hook-form form. It is required unless `isOptional` is set, which its label then says. */
export function FormTextField<Values extends FieldValues>({
  control,
  name,
  label,
  isOptional,
  integerRange,
  validate,
  ...fieldProps
}: FormTextFieldProps<Values>) {
  const rules = { isOptional, integerRange, validate, characterLimit: fieldProps.characterLimit };
  const {
    field: { ref, value, onChange, onBlur },
    fieldState,
  } = useController({
    control,
    name,
    rules: { validate: (text: string) => findTextError(text.trim(), rules) },
  });

  return (
    <TextField
      ref={ref}
      label={isOptional ? t('forms.optionalLabel', { label }) : label}
      value={value}
      onChangeText={onChange}
      onBlur={onBlur}
      error={fieldState.error?.message}
      // The iOS number pad has no minus sign.
      keyboardType={integerRange && integerRange.min >= 0 ? 'number-pad' : undefined}
      {...fieldProps}
    />
  );
}
