import EmptyState from '../../../components/feedback/EmptyState';
import ScrollBody from '../../../components/layout/ScrollBody';
import QueryView from '../../../components/lists/QueryView';
import { errorMessage, isRefusal } from '../../../lib/core/errors';

/** Shows its children once there is a calendar. `refused` has the title and the way on otherwise. */
const CalendarView = ({ query, refused, children }) =>
  isRefusal(query.error) ? (
    <ScrollBody>
      <EmptyState icon="calendar-clear-outline" text={errorMessage(query.error)} {...refused} />
    </ScrollBody>
  ) : (
    <QueryView query={query}>{() => children}</QueryView>
  );

export default CalendarView;
