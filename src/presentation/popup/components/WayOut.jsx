import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import Button from '../../../components/buttons/Button';
import WithdrawDialog from './WithdrawDialog';

/** Withdraws while the client may do so alone. After that, they ask the team. */
const WayOut = ({ application }) => {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const [isWithdrawing, setWithdrawing] = useState(false);
  const { event, spot, standing, can_withdraw: canWithdraw } = application;
  const values = { label: spot.label, event: event.title, day: event.start_date };
  const ask = () =>
    navigation.navigate('NewThread', {
      subject: t('popup.dropOut.subject', values),
      body: t('popup.dropOut.body', values),
    });

  return (
    <>
      {canWithdraw && (
        <Button
          small
          variant="danger"
          label={t('popup.withdraw.open')}
          onPress={() => setWithdrawing(true)}
        />
      )}
      {!canWithdraw && standing === 'accepted' && event.phase !== 'over' && (
        <Button
          small
          variant="neutral"
          icon="exit-outline"
          label={t('popup.dropOut.open')}
          onPress={ask}
        />
      )}
      {isWithdrawing && (
        <WithdrawDialog application={application} onClose={() => setWithdrawing(false)} />
      )}
    </>
  );
};

export default WayOut;
