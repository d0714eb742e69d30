import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import RoofCard from '../../../components/brand/RoofCard';
import Button from '../../../components/buttons/Button';
import { space } from '../../../constants/theme';
import { useOnline } from '../../../lib/core/connection';

/** A sum owed. `detail` says what it is made of, and `action` holds the props of its button. */
const OwedCard = ({ label, detail, owed, action }) => {
  const { t } = useTranslation();
  const online = useOnline();
  return (
    <RoofCard
      label={`${label} · ${detail ?? t('invoices.owed.count', { count: owed.count })}`}
      cents={owed.cents}
      pill={
        owed.overdue_cents > 0 && {
          tone: 'danger',
          label: t('invoices.owed.overdue', { amount: owed.overdue_cents }),
        }
      }
    >
      {Boolean(action) && (
        <Button variant="secondary" disabled={!online} style={styles.action} {...action} />
      )}
    </RoofCard>
  );
};

const styles = StyleSheet.create({ action: { marginTop: space.sm } });

export default OwedCard;
