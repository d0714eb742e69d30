import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import Card from '../../../../components/cards/Card';
import Menu from '../../../../components/cards/Menu';
import MenuRow from '../../../../components/cards/MenuRow';
import Notice from '../../../../components/feedback/Notice';
import Sheet from '../../../../components/modals/Sheet';
import { STANDING_TONES } from '../../../shared/popup/ApplicationPill';
import SpotSummary from '../../../shared/popup/SpotSummary';

/** Says why a spot cannot be edited, and leads to its `application` once there is one. */
const TakenSpotSheet = ({ spot, application, onClose }) => {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const openApplication = () => {
    onClose();
    navigation.navigate('StaffApplication', { applicationId: application.id });
  };

  return (
    <Sheet
      title={t('popup.spot.named', { label: spot.label })}
      subtitle={t(application ? `popup.looks.${spot.status}` : 'popup.editor.beingHeld')}
      onClose={onClose}
    >
      <Card>
        <SpotSummary spot={spot} look={spot.status} />
      </Card>
      {application && (
        <Menu title={t('popup.review.title')}>
          <MenuRow
            icon="ticket"
            tone={STANDING_TONES[application.standing]}
            label={application.brand_name}
            detail={t(`popup.standings.${application.standing}`)}
            onPress={openApplication}
          />
        </Menu>
      )}
      <Notice tone="neutral" icon="lock-closed" text={t('errors.spot_in_use')} />
    </Sheet>
  );
};

export default TakenSpotSheet;
