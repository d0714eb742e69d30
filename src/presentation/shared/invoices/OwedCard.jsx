import { LinearGradient } from 'expo-linear-gradient';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import Frieze from '../../../components/brand/Frieze';
import Button from '../../../components/buttons/Button';
import Row from '../../../components/layout/Row';
import StatusPill from '../../../components/pills/StatusPill';
import Text from '../../../components/text/Text';
import { gradients, radius, space } from '../../../constants/theme';
import { useOnline } from '../../../lib/core/connection';
import { formatMoney } from '../../../utils/format';

/** A sum owed. `detail` says what it is made of, and `action` holds the props of its button. */
const OwedCard = ({ label, detail, owed, action }) => {
  const { t } = useTranslation();
  const online = useOnline();
  return (
    <View>
      <LinearGradient colors={gradients.hero} style={styles.roof}>
        <Text variant="label" color="inverseSoft">
          {`${label} · ${detail ?? t('invoices.owed.count', { count: owed.count })}`}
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
        {Boolean(action) && (
          <Button variant="secondary" disabled={!online} style={styles.action} {...action} />
        )}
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
  action: { marginTop: space.sm },
});

export default OwedCard;
