import { Children, Fragment } from 'react';
import { StyleSheet } from 'react-native';

import { space } from '../../constants/theme';
import Divider from '../layout/Divider';
import Section from '../layout/Section';
import Card from './Card';

/** A card of MenuRows under a small heading. */
const Menu = ({ title, children }) => (
  <Section title={title}>
    <Card style={styles.card}>
      {Children.toArray(children).map((row, index) => (
        <Fragment key={row.key}>
          {index > 0 && <Divider />}
          {row}
        </Fragment>
      ))}
    </Card>
  </Section>
);

const styles = StyleSheet.create({
  card: { gap: 0, paddingVertical: space.xs },
});

export default Menu;
