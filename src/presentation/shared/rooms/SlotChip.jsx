import { selectionAsync } from 'expo-haptics';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import Touchable from '../../../components/buttons/Touchable';
import Row from '../../../components/layout/Row';
import Text from '../../../components/text/Text';
import { SLOT_HOURS } from '../../../constants/terms';
import { colors, radius, size, space } from '../../../constants/theme';
import { wordFor } from '../../../utils/codes';
import { formatMoney } from '../../../utils/format';
import HalfMark from '../calendar/HalfMark';
import { isHeld } from '../calendar/markOf';

const INKS = {
  selected: { strong: 'inverse', soft: 'inverseSoft', state: 'inverse' },
  free: { strong: 'text', soft: 'secondary', state: 'success' },
  gone: { strong: 'hint', soft: 'hint', state: 'secondary' },
};

const SlotChip = ({ slot, isFree, mark, price, selected, onPress }) => {
  const { t } = useTranslation();
  const look = selected ? 'selected' : isFree ? 'free' : 'gone';
  const ink = INKS[look];
  const name = t(`common.slots.${slot}`);
  const hours = SLOT_HOURS[slot];
  const standing = wordFor('rooms.states', mark);
  const total = t('common.price.ttc', { amount: price.ttc_cents });

  return (
    <Touchable
      role="radio"
      aria-checked={selected}
      aria-label={[name, hours, standing, total].join(', ')}
      disabled={look === 'gone'}
      onPress={() => {
        selectionAsync();
        onPress();
      }}
      style={[styles.chip, styles[look]]}
    >
      <Text variant="label" color={ink.strong}>
        {name}
      </Text>
      <Text variant="caption" color={ink.soft}>
        {hours}
      </Text>
      <Text variant="label" color={ink.strong}>
        {formatMoney(price.ttc_cents)}
      </Text>
      <Row gap="xs">
        <HalfMark state={mark} inverse={selected} />
        <Text variant="pill" color={isHeld(mark) && !selected ? 'primaryDark' : ink.state}>
          {standing}
        </Text>
      </Row>
    </Touchable>
  );
};

const styles = StyleSheet.create({
  chip: {
    flexGrow: 1,
    minWidth: '30%',
    alignItems: 'center',
    gap: space.xxs / 2,
    paddingHorizontal: space.xxs,
    paddingVertical: space.sm,
    borderWidth: size.border,
    borderRadius: radius.control,
  },
  free: { borderColor: colors.lineStrong, backgroundColor: colors.card },
  gone: { borderColor: colors.line, backgroundColor: colors.line },
  selected: { borderColor: colors.primary, backgroundColor: colors.primary },
});

export default SlotChip;
