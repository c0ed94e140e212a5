import DateTimePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import moment from 'moment';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, Platform, StyleSheet } from 'react-native';

import { Button, SelectField, Sheet } from '../../components/ui';
import { getLocale } from '../../i18n';
import { formatDate } from '../../i18n/format';
import { darkColors, useColors } from '../../theme';
import type { DateTimeInputProps } from '../types';

const VALUE_FORMATS = { date: 'YYYY-MM-DD', time: 'HH:mm' };

/** Opens the system's dialog on Android, and the system's calendar or wheels in a sheet on iOS. */
export function DateTimeInput({ mode, label, value, onChange }: DateTimeInputProps) {
  const { t } = useTranslation();
  const colors = useColors();
  const [draftDate, setDraftDate] = useState<Date | null>(null);
  const isDate = mode === 'date';

  function confirmDate(date: Date) {
    setDraftDate(null);
    onChange(moment(date).format(VALUE_FORMATS[mode]));
  }

  function openPicker() {
    const date = value ? moment(value, VALUE_FORMATS[mode]).toDate() : new Date();
    Keyboard.dismiss();
    if (Platform.OS === 'android') {
      DateTimePickerAndroid.open({
        mode,
        value: date,
        is24Hour: true,
        onValueChange: (_event, chosenDate) => confirmDate(chosenDate),
      });
    } else {
      setDraftDate(date);
    }
  }

  return (
    <>
      <SelectField
        label={label}
        hidesLabel
        icon={isDate ? 'calendar-outline' : 'time-outline'}
        value={value && isDate ? formatDate(value) : (value ?? undefined)}
        placeholder={isDate ? t('common.chooseDate') : t('common.chooseTime')}
        onPress={openPicker}
      />
      {draftDate && (
        <Sheet
          title={label}
          onClose={() => setDraftDate(null)}
          footer={<Button fill label={t('common.done')} onPress={() => confirmDate(draftDate)} />}
        >
          <DateTimePicker
            mode={mode}
            display={isDate ? 'inline' : 'spinner'}
            value={draftDate}
            locale={getLocale()}
            accentColor={colors.primary}
            themeVariant={colors === darkColors ? 'dark' : 'light'}
            onValueChange={(_event, chosenDate) => setDraftDate(chosenDate)}
            style={styles.picker}
          />
        </Sheet>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  picker: { alignSelf: 'center' },
});
