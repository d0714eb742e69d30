import { selectionAsync } from 'expo-haptics';
import { StyleSheet } from 'react-native';

import Card from '../../../../components/cards/Card';
import Stack from '../../../../components/layout/Stack';
import Icon from '../../../../components/text/Icon';
import { colors, space, tones } from '../../../../constants/theme';
import PlanOffer from '../../components/PlanOffer';

const PlanChoice = ({ offer, selected, onPress }) => (
  <Card
    role="radio"
    aria-checked={selected}
    onPress={() => {
      selectionAsync();
      onPress();
    }}
    style={[styles.choice, selected && styles.selected]}
  >
    <Stack fill>
      <PlanOffer offer={offer} />
    </Stack>
    <Icon
      name={selected ? 'checkmark-circle' : 'ellipse-outline'}
      size="lg"
      color={selected ? 'lagoon' : 'outline'}
    />
  </Card>
);

const styles = StyleSheet.create({
  choice: { flexDirection: 'row', borderWidth: space.xxs, borderColor: colors.clear },
  selected: { borderColor: colors.lagoon, backgroundColor: tones.lagoon.tint },
});

export default PlanChoice;
