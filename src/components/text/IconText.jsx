import Row from '../layout/Row';
import Icon from './Icon';
import Text from './Text';

/** One fact behind a small icon. */
const IconText = ({ icon, color = 'secondary', variant = 'caption', ...props }) => (
  <Row gap="sm">
    <Icon name={icon} size="sm" color={color} />
    <Text variant={variant} color={color} {...props} />
  </Row>
);

export default IconText;
