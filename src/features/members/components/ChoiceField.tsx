import { FieldFrame } from '@/components/forms/FieldFrame';
import { ChoiceChip } from '@/components/ui/ChoiceChip';
import { Row } from '@/components/ui/Stack';
import { spacing } from '@/theme/tokens';

export interface ChoiceFieldProps<Value> {
  label: string;
  hint?: string;
  options: readonly Value[];
  getOptionLabel: (option: Value) => string;
  value: Value;
  onChange: (value: Value) => void;
}

export function ChoiceField<Value>({
  label,
  hint,
  options,
  getOptionLabel,
  value,
  onChange,
}: ChoiceFieldProps<Value>) {
  return (
    <FieldFrame label={label} hint={hint}>
      <Row role="radiogroup" aria-label={label} gap="sm" isWrapping style={{ paddingVertical: spacing.xs }}>
        {options.map((option) => (
          <ChoiceChip
            key={String(option)}
            role="radio"
            label={getOptionLabel(option)}
            isSelected={option === value}
            onPress={() => onChange(option)}
          />
        ))}
      </Row>
    </FieldFrame>
  );
}
