import DateTimePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { useEffect, useEffectEvent } from 'react';
import { Platform } from 'react-native';
import type { DatePickerProps } from '../../shared/device';

// The library's component reopens the Android dialog whenever a callback's identity changes.
function AndroidDatePicker({ value, maximumDate, onSelect, onDismiss }: DatePickerProps) {
  const openDialog = useEffectEvent(() =>
    DateTimePickerAndroid.open({
      mode: 'date',
      value,
      maximumDate,
      onValueChange: (_event, date) => onSelect(date),
      onDismiss,
      onError: onDismiss,
    }),
  );
  useEffect(() => {
    openDialog();
    return () => void DateTimePickerAndroid.dismiss('date');
  }, []);
  return null;
}

function IosDatePicker({ value, maximumDate, languageTag, isDark, onSelect }: DatePickerProps) {
  return (
    <DateTimePicker
      mode="date"
      display="inline"
      value={value}
      maximumDate={maximumDate}
      locale={languageTag}
      themeVariant={isDark ? 'dark' : 'light'}
      onValueChange={(_event, date) => onSelect(date)}
    />
  );
}

export default Platform.OS === 'android' ? AndroidDatePicker : IosDatePicker;
