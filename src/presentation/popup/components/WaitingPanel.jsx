import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import ActionButton from '../../../components/buttons/ActionButton';
import Button from '../../../components/buttons/Button';
import Row from '../../../components/layout/Row';
import Stack from '../../../components/layout/Stack';
import Text from '../../../components/text/Text';
import { colors, radius, size, space } from '../../../constants/theme';
import { useAction } from '../../../lib/core/useAction';
import { joinWaitingList, leaveWaitingList } from '../../../lib/popup';
import ActionDialog from '../../shared/popup/ActionDialog';

/** A full market: the way onto its waiting list, then the client's `place` on it. */
const WaitingPanel = ({ event, place }) => {
  const { t } = useTranslation();
  const [isLeaving, setLeaving] = useState(false);
  const join = useAction((_input, write) => joinWaitingList(event.id, write), {
    label: t('popup.waiting.join'),
    done: t('popup.waiting.joined'),
  });

  return (
    <>
      <Row>
        {place > 0 && (
          <View aria-hidden style={styles.place}>
            <Text variant="amount" color="inverse">
              {place}
            </Text>
          </View>
        )}
        <Stack gap="xxs" fill>
          <Text variant="cardTitle">
            {place ? t('popup.waiting.place', { count: place }) : t('popup.waiting.full')}
          </Text>
          <Text variant="caption" color="secondary">
            {t(place ? 'popup.waiting.promise' : 'popup.waiting.invite')}
          </Text>
        </Stack>
      </Row>
      {place ? (
        <Button
          small
          variant="neutral"
          label={t('popup.leave.open')}
          onPress={() => setLeaving(true)}
        />
      ) : (
        <ActionButton action={join} label={t('popup.waiting.join')} />
      )}
      {isLeaving && (
        <ActionDialog
          icon="exit-outline"
          words="popup.leave"
          perform={(write) => leaveWaitingList(event.id, write)}
          onClose={() => setLeaving(false)}
        />
      )}
    </>
  );
};

const styles = StyleSheet.create({
  place: {
    minWidth: size.control,
    minHeight: size.control,
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: space.sm,
    borderRadius: radius.card,
    backgroundColor: colors.accent,
  },
});

export default WaitingPanel;
