import DateTimePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import moment from 'moment';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, Platform, StyleSheet } from 'react-native';

import { size } from '../../constants/theme';
import Button from '../buttons/Button';
import Touchable from '../buttons/Touchable';
import { useReveal } from '../layout/RevealingScroll';
import Stack from '../layout/Stack';
import DateText, { dateInWords } from './DateText';
import InputFrame from './InputFrame';

const PATTERNS = { date: 'YYYY-MM-DD', time: 'HH:mm' };

const within = (date, min = -Infinity, max = Infinity) =>
  new Date(Math.max(min, Math.min(max, date)));

/** The system's picker: a dialog on Android, wheels under the field on iOS. */
const DateInput = ({ label, icon, mode, value, onChange, min, max, invalid, trailing }) => {
  const { t, i18n } = useTranslation();
  const [openedAt, setOpenedAt] = useState(null);
  const wheels = useReveal(Boolean(openedAt));

  // The picker works in the phone's zone. Only the figures it shows are kept, so the zone cancels out.
  const toDate = (text) => (text ? moment(text, PATTERNS[mode]).toDate() : undefined);
  const choose = (date) => onChange(moment(date).format(PATTERNS[mode]));
  const minimumDate = toDate(min);
  // The picker crashes on bounds that cross, as they can while the saved "today" is still yesterday.
  const maximumDate = toDate(max && min > max ? min : max);
  const shown = within(toDate(value) ?? openedAt, minimumDate, maximumDate);
  const picker = { mode, minimumDate, maximumDate, onValueChange: (_event, date) => choose(date) };

  const open = () => {
    Keyboard.dismiss();
    if (Platform.OS === 'ios') return setOpenedAt(new Date());
    // As a component, Android's dialog would open afresh at each render.
    const start = within(toDate(value) ?? new Date(), minimumDate, maximumDate);
    return DateTimePickerAndroid.open({ ...picker, value: start, is24Hour: true });
  };
  const closeWheels = () => {
    choose(shown);
    setOpenedAt(null);
  };

  return (
    <>
      <InputFrame icon={icon} focused={Boolean(openedAt)} invalid={invalid}>
        <Touchable
          aria-label={label}
          aria-valuetext={dateInWords(mode, value)}
          onPress={openedAt ? () => setOpenedAt(null) : open}
          style={styles.value}
        >
          <DateText mode={mode} value={value} />
        </Touchable>
        {trailing}
      </InputFrame>
      {openedAt && (
        <Stack ref={wheels} gap="sm">
          <DateTimePicker
            {...picker}
            value={shown}
            display="spinner"
            locale={i18n.language}
            themeVariant="light"
          />
          <Button small variant="secondary" label={t('common.done')} onPress={closeWheels} />
        </Stack>
      )}
    </>
  );
};

const styles = StyleSheet.create({
  value: { flex: 1, minHeight: size.touch, justifyContent: 'center' },
});

export default DateInput;
