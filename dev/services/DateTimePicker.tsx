import { Button } from '@/components/ui/Button';
import { Sheet } from '@/components/ui/Sheet';
import type { DateTimePickerProps } from '@/services/date-time-picker';
import { useThemeName } from '@/theme/theme';
import dayjs from 'dayjs';
import { useRef } from 'react';

const INPUTS = {
  date: { type: 'date', format: 'YYYY-MM-DD' },
  time: { type: 'time', format: 'HH:mm' },
  datetime: { type: 'datetime-local', format: 'YYYY-MM-DDTHH:mm' },
};

/** The browser's own date and time input in a sheet. */
export function DateTimePicker({ isOpen, title, mode, value, onConfirm, onClose }: DateTimePickerProps) {
  const inputRef = useRef<HTMLInputElement>(null);
  const { type, format } = INPUTS[mode];

  function handleDone() {
    const text = inputRef.current?.value;
    if (text) {
      onConfirm(dayjs(mode === 'time' ? `${dayjs(value).format('YYYY-MM-DD')}T${text}` : text).toDate());
    }
    onClose();
  }

  return (
    <Sheet isOpen={isOpen} title={title} onClose={onClose}>
      <input
        ref={inputRef}
        aria-label="Picked value"
        type={type}
        defaultValue={dayjs(value).format(format)}
        style={{ padding: 12, fontSize: 16, colorScheme: useThemeName() }}
      />
      <Button label="Done" onPress={handleDone} />
    </Sheet>
  );
}
