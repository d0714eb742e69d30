import { LinearGradient } from 'expo-linear-gradient';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import Frieze from '../../../components/brand/Frieze';
import Row from '../../../components/layout/Row';
import StatusPill from '../../../components/pills/StatusPill';
import Text from '../../../components/text/Text';
import { gradients, radius, space } from '../../../constants/theme';
import { formatMoney } from '../../../utils/format';

const OwedCard = ({ label, owed }) => {
  const { t } = useTranslation();
  return (
    <View>
      <LinearGradient colors={gradients.hero} style={styles.roof}>
        <Text variant="label" color="inverseSoft">
          {`${label} · ${t('invoices.owed.count', { count: owed.count })}`}
        </Text>
        <Row wrap gap="xs" justify="space-between">
          <Text variant="hero" color="inverse">
            {formatMoney(owed.cents)}
          </Text>
          {owed.overdue_cents > 0 && (
            <StatusPill
              tone="danger"
              label={t('invoices.owed.overdue', { amount: owed.overdue_cents })}
            />
          )}
        </Row>
      </LinearGradient>
      <Frieze />
    </View>
  );
};

const styles = StyleSheet.create({
  roof: {
    gap: space.xxs,
    padding: space.lg,
    paddingBottom: space.md,
    borderTopLeftRadius: radius.tile,
    borderTopRightRadius: radius.tile,
  },
});

export default OwedCard;
