import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import IconButton from '../../../../components/buttons/IconButton';
import Card from '../../../../components/cards/Card';
import Row from '../../../../components/layout/Row';
import Stack from '../../../../components/layout/Stack';
import Text from '../../../../components/text/Text';
import { space } from '../../../../constants/theme';
import ClientRow from '../../../shared/clients/ClientRow';

const WaitingCard = ({ client, onRemove }) => {
  const { t } = useTranslation();
  const { offer, place } = client;
  return (
    <Card stripe={offer ? 'warning' : 'primary'} style={styles.card}>
      <Row>
        <Stack gap="xxs" fill>
          <Text variant="label" color={offer ? 'warning' : 'primary'}>
            {offer ? t('popup.spot.named', offer) : t('popup.waiting.rank', { place })}
          </Text>
          <Text variant="caption" color="hint">
            {offer
              ? t('popup.placing.offeredUntil', { at: offer.held_until })
              : t('popup.waiting.since', { at: client.joined_at })}
          </Text>
        </Stack>
        <IconButton
          variant="plain"
          icon="person-remove-outline"
          label={t('popup.waiting.remove', { name: client.full_name })}
          onPress={onRemove}
        />
      </Row>
      <ClientRow client={client} />
    </Card>
  );
};

const styles = StyleSheet.create({ card: { gap: 0, paddingVertical: space.sm } });

export default WaitingCard;
