import Row from '../../../components/layout/Row';
import Stack from '../../../components/layout/Stack';
import Text from '../../../components/text/Text';
import { size } from '../../../constants/theme';
import StallIcon from '../map/StallIcon';
import { formatSpot, formatSpotPrices } from './wording';

const SpotSummary = ({ spot, look, level }) => (
  <Row>
    <StallIcon look={look} level={level} label={spot.label} height={size.control} />
    <Stack gap="xxs" fill>
      <Text variant="strong">{formatSpot(spot)}</Text>
      <Text variant="caption" color="secondary">
        {formatSpotPrices(spot)}
      </Text>
    </Stack>
  </Row>
);

export default SpotSummary;
