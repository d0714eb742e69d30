import { useTranslation } from 'react-i18next';

import Card from '../../../components/cards/Card';
import Notice from '../../../components/feedback/Notice';
import Row from '../../../components/layout/Row';
import Stack from '../../../components/layout/Stack';
import Text from '../../../components/text/Text';
import ApplicationPill, { standingTone } from './ApplicationPill';
import SpotSummary from './SpotSummary';

const STALL_LOOKS = { pending: 'held', accepted: 'mine' };

/** The card of an application, for its client or for staff. Children follow the spot. */
const ApplicationSummary = ({ application, title, lines, children, ...props }) => {
  const { t } = useTranslation();
  const { standing, staff_reason: reason } = application;
  return (
    <Card stripe={standingTone(standing)} {...props}>
      <Row wrap gap="sm" justify="space-between">
        <ApplicationPill application={application} />
        <Text variant="caption" color="hint">
          {t('popup.applications.sentOn', { at: application.created_at })}
        </Text>
      </Row>
      <Stack gap="xxs">
        <Text variant="section">{title}</Text>
        <Text variant="caption" color="secondary">
          {lines.filter(Boolean).join('\n')}
        </Text>
      </Stack>
      <SpotSummary spot={application.spot} look={STALL_LOOKS[standing] ?? 'allocated'} />
      {Boolean(reason) && (
        <Notice tone="danger" icon="chatbox-ellipses" title={t('common.reason')} text={reason} />
      )}
      {standing === 'lapsed' && <Notice tone="neutral" text={t('popup.applications.lapsed')} />}
      {children}
    </Card>
  );
};

export default ApplicationSummary;
