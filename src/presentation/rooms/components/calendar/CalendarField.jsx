import { useState } from 'react';
import { useController } from 'react-hook-form';

import { addDays, daysBetween } from '../../../../utils/time';
import Calendar, { PAGE_DAYS } from './Calendar';

/** Holds one of the `bookable` dates, or null. A second tap clears it. */
const CalendarField = ({ form, name, bookable }) => {
  const {
    field: { value, onChange },
  } = useController({ control: form.control, name });
  const [shown, setShown] = useState(value ?? bookable.first);
  const start = Math.trunc(daysBetween(bookable.first, shown) / PAGE_DAYS) * PAGE_DAYS;

  return (
    <Calendar
      days={Array.from({ length: PAGE_DAYS }, (_, index) => ({
        date: addDays(bookable.first, start + index),
      }))}
      bookable={bookable}
      selected={value}
      onSelect={({ date }) => onChange(date === value ? null : date)}
      onPage={setShown}
    />
  );
};

export default CalendarField;
