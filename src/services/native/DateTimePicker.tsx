import SystemPicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { getCalendars } from 'expo-localization';
import { useEffect, useEffectEvent, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Platform } from 'react-native';
import { Button } from '@/components/ui/Button';
import { Sheet } from '@/components/ui/Sheet';
import { useColors, useThemeName } from '@/theme/theme';
import type { DateTimePickerProps } from '../date-time-picker';

/** Android has one dialog for a date and one for a time, so `datetime` opens one after the other. */
function openAndroidDialogs(props: DateTimePickerProps): void {
  const { mode, value, minimumDate, onConfirm, onClose } = props;
  DateTimePickerAndroid.open({
    mode: mode === 'time' ? 'time' : 'date',
    value,
    minimumDate,
    is24Hour: getCalendars()[0].uses24hourClock ?? undefined,
    onDismiss: onClose,
    onValueChange(_event, chosenValue) {
      if (mode === 'datetime') {
        openAndroidDialogs({ ...props, mode: 'time', value: chosenValue });
      } else {
        onConfirm(chosenValue);
        onClose();
      }
    },
  });
}

function AndroidDateTimePicker(props: DateTimePickerProps) {
  const openDialogs = useEffectEvent(() => openAndroidDialogs(props));
  useEffect(() => {
    if (props.isOpen) {
      openDialogs();
    }
  }, [props.isOpen]);
  return null;
}

function IosPickerForm({ mode, value, minimumDate, onConfirm, onClose }: DateTimePickerProps) {
  const { t } = useTranslation();
  const themeName = useThemeName();
  const colors = useColors();
  const [chosenValue, setChosenValue] = useState(value);

  function handleDone() {
    onConfirm(chosenValue);
    onClose();
  }

  return (
    <>
      <SystemPicker
        mode={mode}
        display={mode === 'time' ? 'spinner' : 'inline'}
        value={chosenValue}
        minimumDate={minimumDate}
        themeVariant={themeName}
        accentColor={colors.accent}
        onValueChange={(_event, newValue) => setChosenValue(newValue)}
        style={{ alignSelf: 'center' }}
      />
      <Button label={t('common.done')} onPress={handleDone} />
    </>
  );
}

function IosDateTimePicker(props: DateTimePickerProps) {
  return (
    <Sheet isOpen={props.isOpen} title={props.title} onClose={props.onClose}>
      <IosPickerForm {...props} />
    </Sheet>
  );
}

export const DateTimePicker = Platform.OS === 'android' ? AndroidDateTimePicker : IosDateTimePicker;
