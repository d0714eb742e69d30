import { StyleSheet } from 'react-native';

import Text from '../../../components/text/Text';
import { colors } from '../../../constants/theme';
import { formatMoney } from '../../../utils/format';

const InvoiceTotal = ({ invoice, variant }) => (
  <Text variant={variant} style={invoice.status === 'void' && styles.struck}>
    {formatMoney(invoice.total_ttc_cents)}
  </Text>
);

const styles = StyleSheet.create({
  struck: { color: colors.hint, textDecorationLine: 'line-through' },
});

export default InvoiceTotal;
