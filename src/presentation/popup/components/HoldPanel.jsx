import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import Button from '../../../components/buttons/Button';
import { useAnnouncement } from '../../../components/feedback/useAnnouncement';
import Row from '../../../components/layout/Row';
import Text from '../../../components/text/Text';
import { space, typography } from '../../../constants/theme';
import { phoneTimeOf } from '../../../lib/popup';
import { formatSpot, formatSpotPrices } from '../../shared/popup/wording';
import HoldClock from './HoldClock';

/** The spot that the client holds, or has just tapped. */
const HoldPanel = ({ map, spot, holding, onApply }) => {
  const { t } = useTranslation();
  const { hold } = map.data;
  const isHeld = hold?.spot_id === spot.id;
  useAnnouncement(isHeld && t('popup.stake.held', { label: spot.label }));

  return (
    <>
      <View>
        <Row gap="sm" style={styles.heading}>
          <Text variant="cardTitle" fill>
            {formatSpot(spot)}
          </Text>
          {isHeld && <HoldClock endsAt={phoneTimeOf(hold.held_until, map)} />}
        </Row>
        <Text variant="caption" color="secondary">
          {formatSpotPrices(spot)}
        </Text>
      </View>
      <Row gap="sm" align="stretch">
        <Button
          variant="neutral"
          label={t('popup.hold.release')}
          busy={holding.busy && !holding.input}
          disabled={!isHeld || holding.offline}
          onPress={() => holding.run(null)}
        />
        <Button fill label={t('popup.hold.apply')} busy={!isHeld} onPress={onApply} />
      </Row>
    </>
  );
};

// As tall as the clock, so that the map keeps still when it appears.
const styles = StyleSheet.create({
  heading: { minHeight: typography.label.lineHeight + space.sm },
});

export default HoldPanel;
