import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import Stack from '../../../components/layout/Stack';
import Text from '../../../components/text/Text';
import { colors, radius, size } from '../../../constants/theme';
import { formatFreeSpots, formatPrices } from './wording';

/** How many spots are still free, and the lowest price among them. */
const Occupancy = ({ event }) => {
  const { t } = useTranslation();
  const { free_spots: free, total_spots: total, lowest_price: price } = event;
  return (
    <Stack gap="xs">
      <Text variant="label" color={free > 0 ? 'success' : 'secondary'}>
        {formatFreeSpots(event)}
      </Text>
      {total > 0 && (
        <View style={styles.track}>
          <View style={[styles.free, { width: `${(100 * free) / total}%` }]} />
        </View>
      )}
      {price && (
        <Text variant="caption" color="secondary">
          {t('popup.event.from', { prices: formatPrices(price.ht_cents, price.ttc_cents) })}
        </Text>
      )}
    </Stack>
  );
};

const styles = StyleSheet.create({
  track: { borderRadius: radius.round, backgroundColor: colors.lineStrong },
  free: { height: size.dot, borderRadius: radius.round, backgroundColor: colors.success },
});

export default Occupancy;
