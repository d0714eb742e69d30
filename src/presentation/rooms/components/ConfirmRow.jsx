import { StyleSheet, View } from 'react-native';

import Button from '../../../components/buttons/Button';
import ErrorNotice from '../../../components/feedback/ErrorNotice';
import Row from '../../../components/layout/Row';
import LegalLinks from '../../../components/text/LegalLinks';
import { space } from '../../../constants/theme';
import { useViewer } from '../../../lib/home';

/** The button that sends `order`, beside its total (the children) and over the centre's terms. */
const ConfirmRow = ({ book, order, label, children }) => {
  const centre = useViewer().data?.centre;
  return (
    <>
      <ErrorNotice error={book.error} />
      <View>
        <Row wrap>
          {children}
          <Button
            label={label}
            busy={book.busy}
            disabled={book.offline || order.dates.length === 0}
            onPress={() => book.run(order)}
            style={styles.button}
          />
        </Row>
        <LegalLinks centre={centre} />
      </View>
    </>
  );
};

const styles = StyleSheet.create({ button: { flexGrow: 1, paddingHorizontal: space.md } });

export default ConfirmRow;
