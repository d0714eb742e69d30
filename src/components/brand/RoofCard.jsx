import { LinearGradient } from 'expo-linear-gradient';
import { StyleSheet, View } from 'react-native';

import { gradients, radius, space } from '../../constants/theme';
import { formatMoney } from '../../utils/format';
import Row from '../layout/Row';
import StatusPill from '../pills/StatusPill';
import Text from '../text/Text';
import Frieze from './Frieze';

/** A screen's main sum, on the blue roof. `pill` holds the props of a StatusPill beside it. */
const RoofCard = ({ label, cents, pill, children }) => (
  <View>
    <LinearGradient colors={gradients.hero} style={styles.roof}>
      <Text variant="label" color="inverseSoft">
        {label}
      </Text>
      <Row wrap gap="xs" justify="space-between">
        <Text variant="hero" color="inverse">
          {formatMoney(cents)}
        </Text>
        {Boolean(pill) && <StatusPill {...pill} />}
      </Row>
      {children}
    </LinearGradient>
    <Frieze />
  </View>
);

const styles = StyleSheet.create({
  roof: {
    gap: space.xxs,
    padding: space.lg,
    paddingBottom: space.md,
    borderTopLeftRadius: radius.tile,
    borderTopRightRadius: radius.tile,
  },
});

export default RoofCard;
