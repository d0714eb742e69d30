import { Children } from 'react';
import { StyleSheet } from 'react-native';

import Stack from './Stack';
import { useIsWide } from './useIsWide';

/** Its children side by side on a wide window, and one under the other on a phone. */
const Columns = ({ children }) => {
  const isWide = useIsWide();
  // The same views either way, so that turning a tablet closes nothing inside them.
  return (
    <Stack gap="lg" style={isWide && styles.row}>
      {Children.toArray(children).map((column) => (
        <Stack key={column.key} gap="lg" fill={isWide}>
          {column}
        </Stack>
      ))}
    </Stack>
  );
};

const styles = StyleSheet.create({ row: { flexDirection: 'row' } });

export default Columns;
