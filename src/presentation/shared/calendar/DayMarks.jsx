import Row from '../../../components/layout/Row';
import HalfMark from './HalfMark';

/** The morning on the left, the afternoon on the right. */
const DayMarks = ({ slots, inverse }) => (
  <Row gap="xxs">
    <HalfMark state={slots.AM} inverse={inverse} />
    <HalfMark state={slots.PM} inverse={inverse} />
  </Row>
);

export default DayMarks;
