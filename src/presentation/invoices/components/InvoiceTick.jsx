import { StyleSheet } from 'react-native';

import CheckRow from '../../../components/inputs/CheckRow';
import Row from '../../../components/layout/Row';
import Text from '../../../components/text/Text';
import { formatMoney } from '../../../utils/format';

/** An invoice to take into a payment or leave out, with what is left to pay on it. */
const InvoiceTick = ({ invoice, children, ...props }) => (
  <CheckRow label={invoice.label} {...props}>
    {children}
    <Row wrap gap="xs" justify="space-between" style={styles.figures}>
      <Text variant="caption" color="hint">
        {invoice.number}
      </Text>
      <Text variant="cardTitle">{formatMoney(invoice.balance_cents)}</Text>
    </Row>
  </CheckRow>
);

const styles = StyleSheet.create({ figures: { alignSelf: 'stretch' } });

export default InvoiceTick;
