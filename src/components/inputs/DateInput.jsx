import DateTimePicker from '@react-native-community/datetimepicker';
import moment from 'moment';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, Platform, StyleSheet } from 'react-native';

import { size } from '../../constants/theme';
import Button from '../buttons/Button';
import Touchable from '../buttons/Touchable';
import DateText, { dateInWords } from './DateText';
import InputFrame from './InputFrame';

const PATTERNS = { date: 'YYYY-MM-DD', time: 'HH:mm' };

/** The system's picker: a dialog on Android, wheels under the field on iOS. */
const DateInput = ({ label, icon, mode, value, onChange, min, max, invalid, trailing }) => {
  const { t, i18n } = useTranslation();
  const [picking, setPicking] = useState(null);

  // The picker works in the phone's zone. Only the figures it shows are kept, so the zone cancels out.
  const toDate = (text) => (text ? moment(text, PATTERNS[mode]).toDate() : undefined);
  const choose = (date) => {
    setPicking(null);
    onChange(moment(date).format(PATTERNS[mode]));
  };
  const open = () => {
    Keyboard.dismiss();
    setPicking(toDate(value ?? min ?? max) ?? new Date());
  };

  const isInline = Platform.OS === 'ios';
  return (
    <>
      <InputFrame icon={icon} focused={Boolean(picking)} invalid={invalid}>
        <Touchable
          aria-label={label}
          aria-valuetext={dateInWords(mode, value)}
          onPress={open}
          style={styles.value}
        >
          <DateText mode={mode} value={value} />
        </Touchable>
        {trailing}
      </InputFrame>
      {picking && (
        <DateTimePicker
          mode={mode}
          value={picking}
          minimumDate={toDate(min)}
          maximumDate={toDate(max)}
          display={isInline ? 'spinner' : 'default'}
          locale={i18n.language}
          themeVariant="light"
          is24Hour
          onValueChange={(_event, date) => (isInline ? setPicking(date) : choose(date))}
          onDismiss={() => setPicking(null)}
        />
      )}
      {picking && isInline && (
        <Button
          small
          variant="secondary"
          label={t('common.done')}
          onPress={() => choose(picking)}
        />
      )}
    </>
  );
};

const styles = StyleSheet.create({
  value: { flex: 1, minHeight: size.touch, justifyContent: 'center' },
});

export default DateInput;
