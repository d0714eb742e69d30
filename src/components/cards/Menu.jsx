import { Children, Fragment } from 'react';
import { StyleSheet } from 'react-native';

import { space } from '../../constants/theme';
import Divider from '../layout/Divider';
import Stack from '../layout/Stack';
import Text from '../text/Text';
import Card from './Card';

/** A card of MenuRows under a small heading. */
const Menu = ({ title, children }) => (
  <Stack gap="sm">
    {Boolean(title) && (
      <Text variant="overline" color="hint" role="heading" style={styles.title}>
        {title}
      </Text>
    )}
    <Card style={styles.card}>
      {Children.toArray(children).map((row, index) => (
        <Fragment key={row.key}>
          {index > 0 && <Divider />}
          {row}
        </Fragment>
      ))}
    </Card>
  </Stack>
);

const styles = StyleSheet.create({
  title: { paddingHorizontal: space.xs },
  card: { gap: 0, paddingVertical: space.xs },
});

export default Menu;
