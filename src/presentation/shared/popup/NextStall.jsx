import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import Card from '../../../components/cards/Card';
import Stack from '../../../components/layout/Stack';
import Icon from '../../../components/text/Icon';
import Text from '../../../components/text/Text';
import { size, space } from '../../../constants/theme';
import StallIcon from '../map/StallIcon';
import { formatEventDates } from './wording';

/** Home's way to the client's next stall. */
const NextStall = ({ stall: { id, label, event } }) => {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <Card
      style={styles.card}
      onPress={() => navigation.navigate('Application', { applicationId: id })}
    >
      <StallIcon look="mine" label={label} height={size.iconBadge.lg} />
      <Stack gap="xxs" fill>
        <Text variant="overline" color="accent">
          {t('popup.page.next', { label })}
        </Text>
        <Text variant="cardTitle" numberOfLines={2}>
          {event.title}
        </Text>
        <Text variant="caption" color="secondary">
          {formatEventDates(event)}
        </Text>
      </Stack>
      <Icon name="chevron-forward" size="sm" color="outline" />
    </Card>
  );
};

const styles = StyleSheet.create({
  card: { flexDirection: 'row', alignItems: 'center', paddingVertical: space.md },
});

export default NextStall;
