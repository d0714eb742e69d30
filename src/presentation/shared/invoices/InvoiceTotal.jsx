import { StyleSheet } from 'react-native';

import Text from '../../../components/text/Text';
import { colors } from '../../../constants/theme';
import { formatMoney } from '../../../utils/format';

export const Amount = ({ cents, isStruck, variant }) => (
  <Text variant={variant} style={isStruck && styles.struck}>
    {formatMoney(cents)}
  </Text>
);

const InvoiceTotal = ({ invoice, variant }) => (
  <Amount cents={invoice.total_ttc_cents} isStruck={invoice.status === 'void'} variant={variant} />
);

const styles = StyleSheet.create({
  struck: { color: colors.hint, textDecorationLine: 'line-through' },
});

export default InvoiceTotal;
