import { useController } from 'react-hook-form';

import { addDays, daysBetween } from '../../../utils/time';
import Calendar from '../../shared/calendar/Calendar';

/** Holds one of the `bookable` dates, or null. A second tap clears it. */
const CalendarField = ({ form, name, bookable: { first, last } }) => {
  const { value, onChange } = useController({ control: form.control, name }).field;
  return (
    <Calendar
      days={Array.from({ length: daysBetween(first, last) + 1 }, (_, index) => ({
        date: addDays(first, index),
      }))}
      focus={value}
      selected={[value]}
      onSelect={(date) => onChange(date === value ? null : date)}
    />
  );
};

export default CalendarField;
