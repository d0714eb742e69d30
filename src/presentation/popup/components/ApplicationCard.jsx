import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import Button from '../../../components/buttons/Button';
import Row from '../../../components/layout/Row';
import InvoiceRow from '../../shared/invoices/InvoiceRow';
import ApplicationSummary from '../../shared/popup/ApplicationSummary';
import { formatEventDates } from '../../shared/popup/wording';
import FreeExitNotice from './FreeExitNotice';

const ApplicationCard = ({ application, onWithdraw }) => {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { id, event, invoice, status } = application;
  const mayTryAgain = event.phase === 'open' && ['rejected', 'withdrawn'].includes(status);
  return (
    <ApplicationSummary
      application={application}
      title={event.title}
      lines={[formatEventDates(event), `${application.brand_name} · ${application.category}`]}
    >
      <FreeExitNotice application={application} />
      {invoice && <InvoiceRow invoice={invoice} />}
      <Row wrap gap="sm">
        <Button
          small
          fill
          variant="secondary"
          label={t(
            status === 'accepted' ? 'popup.applications.seeStall' : 'popup.applications.details',
          )}
          onPress={() => navigation.navigate('Application', { applicationId: id })}
        />
        {mayTryAgain && (
          <Button
            small
            fill
            variant="secondary"
            icon="map-outline"
            label={t('popup.applications.map')}
            onPress={() => navigation.navigate('Event', { eventId: event.id })}
          />
        )}
        {application.can_withdraw && (
          <Button
            small
            fill
            variant="danger"
            label={t('popup.withdraw.open')}
            onPress={onWithdraw}
          />
        )}
      </Row>
    </ApplicationSummary>
  );
};

export default ApplicationCard;
