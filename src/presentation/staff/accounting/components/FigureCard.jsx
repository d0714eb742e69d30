import Card from '../../../../components/cards/Card';
import Row from '../../../../components/layout/Row';
import Stack from '../../../../components/layout/Stack';
import IconBadge from '../../../../components/pills/IconBadge';
import Text from '../../../../components/text/Text';

/** One subject of the Figures screen. While `isEmpty`, it says what will fill it. */
const FigureCard = ({ look, title, summary, isEmpty, emptyText, children }) => (
  <Card>
    <Row>
      <IconBadge {...look} />
      <Stack gap="xxs" fill>
        <Text variant="cardTitle" role="heading">
          {title}
        </Text>
        <Text variant="caption" color="secondary">
          {isEmpty ? emptyText : summary}
        </Text>
      </Stack>
    </Row>
    {!isEmpty && children}
  </Card>
);

export default FigureCard;
