import Text from '../text/Text';
import Row from './Row';
import Stack from './Stack';

const Section = ({ title, action, children }) => (
  <Stack>
    <Row justify="space-between">
      <Text variant="section" role="heading">
        {title}
      </Text>
      {action}
    </Row>
    {children}
  </Stack>
);

export default Section;
