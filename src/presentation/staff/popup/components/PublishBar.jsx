import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import Button from '../../../../components/buttons/Button';
import Notice from '../../../../components/feedback/Notice';
import BottomBar from '../../../../components/layout/BottomBar';
import { useViewer } from '../../../../lib/home';
import { setEventStatus } from '../../../../lib/staffPopup';
import ActionDialog from '../../../shared/popup/ActionDialog';

const DIALOGS = {
  open: { words: 'popup.openEvent', icon: 'megaphone-outline', tone: 'success' },
  closed: { words: 'popup.closeEvent', icon: 'lock-closed-outline', tone: 'warning' },
};

/** The next step towards opening an event, or the way to close it. */
const PublishBar = ({ event, onDrawMap }) => {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const centre = useViewer().data?.centre;
  const [newStatus, setNewStatus] = useState(null);

  const nextStep = () => {
    if (event.status === 'open') {
      return {
        variant: 'neutral',
        label: t('popup.closeEvent.open'),
        onPress: () => setNewStatus('closed'),
      };
    }
    if (event.total_spots === 0) return { label: t('popup.manage.drawMap'), onPress: onDrawMap };
    if (centre?.has_seller_identity === false) {
      return {
        warning: t('errors.seller_identity_missing'),
        label: t('popup.manage.openSettings'),
        onPress: () => navigation.navigate('StaffSettings'),
      };
    }
    return { label: t('popup.openEvent.open'), onPress: () => setNewStatus('open') };
  };
  const { warning, ...button } = nextStep();

  return (
    !['over', 'cancelled'].includes(event.phase) && (
      <BottomBar>
        {Boolean(warning) && <Notice tone="warning" text={warning} />}
        <Button {...button} />
        {newStatus !== null && (
          <ActionDialog
            {...DIALOGS[newStatus]}
            values={{ at: event.apply_deadline }}
            perform={() => setEventStatus(event.id, newStatus)}
            onClose={() => setNewStatus(null)}
          />
        )}
      </BottomBar>
    )
  );
};

export default PublishBar;
