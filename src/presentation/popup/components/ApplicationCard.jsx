import { useTranslation } from 'react-i18next';

import Button from '../../../components/buttons/Button';
import Row from '../../../components/layout/Row';
import InvoiceRow from '../../shared/invoices/InvoiceRow';
import ApplicationSummary from '../../shared/popup/ApplicationSummary';
import { formatEventDates } from '../../shared/popup/wording';

const ApplicationCard = ({ application, onMap, onWithdraw }) => {
  const { t } = useTranslation();
  const { event, invoice } = application;
  return (
    <ApplicationSummary
      application={application}
      title={event.title}
      lines={[formatEventDates(event), `${application.brand_name} · ${application.category}`]}
    >
      {invoice && <InvoiceRow invoice={invoice} />}
      <Row wrap gap="sm">
        <Button
          small
          fill
          variant="secondary"
          icon="map-outline"
          label={t('popup.applications.map')}
          onPress={onMap}
        />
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
