import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import Stack from '../../../components/layout/Stack';
import Text from '../../../components/text/Text';
import { colors, radius, space } from '../../../constants/theme';
import { formatFreeSpots, formatPrices } from './wording';

/** A gauge that fills as stalls sell, with how many are still free and the lowest price among them. */
const Occupancy = ({ event }) => {
  const { t } = useTranslation();
  const { free_spots: free, total_spots: total, lowest_price: price } = event;
  const { allocated_spots: allocated, blocked_spots: blocked } = event;
  const parts = [
    [colors.accent, allocated],
    [colors.sun, total - free - allocated - blocked],
    [colors.outline, blocked],
  ];
  return (
    <Stack gap="xs">
      <Text variant="label" color={free > 0 ? 'success' : 'secondary'}>
        {formatFreeSpots(event)}
      </Text>
      {total > 0 && (
        <View style={styles.track}>
          {parts.map(([color, count]) => (
            <View
              key={color}
              style={{ width: `${(100 * count) / total}%`, backgroundColor: color }}
            />
          ))}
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
  track: {
    flexDirection: 'row',
    height: space.sm,
    borderRadius: radius.round,
    overflow: 'hidden',
    backgroundColor: colors.lineStrong,
  },
});

export default Occupancy;
