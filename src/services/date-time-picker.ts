export interface DateTimePickerProps {
  isOpen: boolean;
  title: string;
  mode: 'date' | 'time' | 'datetime';
  value: Date;
  minimumDate?: Date;
  /** Called before `onClose` when a value was chosen. */
  onConfirm: (value: Date) => void;
  onClose: () => void;
}
