import { createPortal } from 'react-dom';
import { StyleSheet, View } from 'react-native';

import { size } from '../../constants/theme';

/** A browser's Modals are outside the app's root, so what must show over them goes there too. */
const AboveLayers = ({ children }) =>
  createPortal(<View style={styles.top}>{children}</View>, document.body);

const styles = StyleSheet.create({
  top: {
    position: 'fixed',
    top: 0,
    left: 0,
    right: 0,
    maxWidth: size.column,
    marginHorizontal: 'auto',
    zIndex: 10_000,
  },
});

export default AboveLayers;
