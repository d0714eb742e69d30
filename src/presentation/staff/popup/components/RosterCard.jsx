import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions } from 'react-native';

import IconButton from '../../../../components/buttons/IconButton';
import Touchable from '../../../../components/buttons/Touchable';
import Card from '../../../../components/cards/Card';
import ErrorNotice from '../../../../components/feedback/ErrorNotice';
import Row from '../../../../components/layout/Row';
import Stack from '../../../../components/layout/Stack';
import StatusPill from '../../../../components/pills/StatusPill';
import Icon from '../../../../components/text/Icon';
import Text from '../../../../components/text/Text';
import { colors, opacity, radius, size, space } from '../../../../constants/theme';
import { useAction } from '../../../../lib/core/useAction';
import { setArrived } from '../../../../lib/staffMarket';
import { call } from '../../../shared/clients/reach';
import StallIcon from '../../../shared/map/StallIcon';

// What a brand and its pill need at the normal text size. With less, the buttons go under them.
const IDENTITY_WIDTH = 145;

const pillOf = ({ status, balance_cents: owed }, t) => {
  if (status !== 'accepted') return { label: t('popup.roster.undecided') };
  return owed > 0
    ? { tone: 'warning', label: t('popup.roster.owes', { owed }) }
    : { tone: 'success', label: t('popup.roster.paid') };
};

const RosterCard = ({ entry, onTick }) => {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { width, fontScale } = useWindowDimensions();
  const { id, brand_name: brand, phone } = entry;
  const label = t('popup.roster.arrivedName', { brand });
  const arrival = useAction((arrived, write) => setArrived(id, arrived, write), {
    key: `arrival:${id}`,
    label,
  });
  const hasArrived = arrival.busy ? arrival.input : entry.has_arrived;
  const isAccepted = entry.status === 'accepted';
  const ink = hasArrived ? 'inverse' : 'secondary';

  return (
    <Card style={styles.card}>
      <Row wrap gap="sm" justify="flex-end">
        <Touchable
          style={[styles.identity, { flexBasis: IDENTITY_WIDTH * fontScale }]}
          onPress={() => navigation.navigate('StaffApplication', { applicationId: id })}
        >
          {width >= size.narrow && (
            <StallIcon
              look={isAccepted ? 'mine' : 'held'}
              label={entry.label}
              height={size.control}
            />
          )}
          <Stack gap="xxs" fill align="flex-start">
            <Text variant="strong" numberOfLines={2}>
              {brand}
            </Text>
            <Text variant="caption" color="secondary" numberOfLines={1}>
              {`${entry.label} · ${entry.full_name}`}
            </Text>
            <StatusPill {...pillOf(entry, t)} />
          </Stack>
        </Touchable>
        <Row gap="sm">
          {Boolean(phone) && (
            <IconButton
              variant="secondary"
              icon="call"
              label={t('popup.roster.call', { brand })}
              onPress={() => call(phone)}
            />
          )}
          {isAccepted && (
            <Touchable
              role="checkbox"
              aria-label={label}
              aria-checked={hasArrived}
              disabled={arrival.offline}
              style={[styles.tick, hasArrived && styles.ticked, arrival.offline && styles.offline]}
              onPress={() => {
                onTick();
                arrival.run(!hasArrived);
              }}
            >
              <Icon name={hasArrived ? 'checkmark-circle' : 'ellipse-outline'} color={ink} />
              <Text variant="pill" color={ink}>
                {t('popup.roster.arrived')}
              </Text>
            </Touchable>
          )}
        </Row>
      </Row>
      <ErrorNotice error={arrival.input === entry.has_arrived ? null : arrival.error} />
    </Card>
  );
};

const styles = StyleSheet.create({
  card: { padding: space.md },
  identity: {
    flexGrow: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.sm,
  },
  tick: {
    minHeight: size.control,
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: space.sm,
    borderRadius: radius.control,
    backgroundColor: colors.line,
  },
  ticked: { backgroundColor: colors.success },
  offline: { opacity: opacity.pressed },
});

export default RosterCard;
