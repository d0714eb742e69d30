import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import Frieze from '../../../components/brand/Frieze';
import Card from '../../../components/cards/Card';
import Row from '../../../components/layout/Row';
import Stack from '../../../components/layout/Stack';
import Text from '../../../components/text/Text';
import { radius, space, tones } from '../../../constants/theme';
import { formatMoney } from '../../../utils/format';

/** A card whose tinted `head` ends in the frieze. */
const Paper = ({ tone, head, children }) => {
  const { tint } = tones[tone];
  return (
    <Card style={styles.paper}>
      <Stack gap="xs" align="center" style={[styles.head, { backgroundColor: tint }]}>
        {head}
      </Stack>
      <Frieze color={tint} />
      <Stack style={styles.body}>{children}</Stack>
    </Card>
  );
};

export const PaperLine = ({ label, detail, cents }) => (
  <Row align="flex-start">
    <Stack gap="xxs" fill>
      <Text variant="strong">{label}</Text>
      <Text variant="caption" color="hint">
        {detail}
      </Text>
    </Stack>
    <Text variant="strong">{formatMoney(cents)}</Text>
  </Row>
);

export const PaperReference = ({ reference }) => {
  const { t } = useTranslation();
  return (
    Boolean(reference) && (
      <Text variant="caption" color="secondary" align="center" selectable>
        {t('invoices.detail.reference', { reference })}
      </Text>
    )
  );
};

const styles = StyleSheet.create({
  paper: { gap: 0, padding: 0, borderRadius: radius.tile },
  head: { padding: space.lg, paddingBottom: space.sm },
  body: { padding: space.lg },
});

export default Paper;
