import Divider from '../../../components/layout/Divider';
import Calendar from '../calendar/Calendar';
import Legend from '../calendar/Legend';

const OrderCalendar = ({ order }) => {
  const { calendar, several, slot, day } = order;
  return (
    <Calendar
      days={calendar.days}
      focus={order.ticked[0]}
      several={several}
      selected={day ? [day.date] : order.dates}
      isOff={({ date }) => Boolean(several && slot) && order.stateOf(date) !== 'free'}
      onSelect={order.chooseDate}
    >
      <Legend days={calendar.days} />
      <Divider />
    </Calendar>
  );
};

export default OrderCalendar;
