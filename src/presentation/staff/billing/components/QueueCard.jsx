import Touchable from '../../../../components/buttons/Touchable';
import Card from '../../../../components/cards/Card';
import Divider from '../../../../components/layout/Divider';
import Row from '../../../../components/layout/Row';
import Stack from '../../../../components/layout/Stack';
import Avatar from '../../../../components/pills/Avatar';
import Icon from '../../../../components/text/Icon';
import Text from '../../../../components/text/Text';
import { formatMoney } from '../../../../utils/format';

/** A sum between the centre and a client, with `lines` under their name and an `action` beside it. */
const QueueCard = ({ stripe, name, lines, cents, action, onOpen, children }) => (
  <Card stripe={stripe}>
    <Touchable onPress={onOpen}>
      <Row>
        <Avatar name={name} />
        <Stack gap="xxs" fill>
          <Text variant="cardTitle" numberOfLines={2}>
            {name}
          </Text>
          {lines.map(([words, color]) => (
            <Text key={color} variant="caption" color={color} numberOfLines={2}>
              {words}
            </Text>
          ))}
        </Stack>
        <Icon name="chevron-forward" size="sm" color="outline" />
      </Row>
    </Touchable>
    {children}
    <Divider />
    <Row wrap gap="sm" justify="space-between">
      <Text variant="amount">{formatMoney(cents)}</Text>
      {action}
    </Row>
  </Card>
);

export default QueueCard;
