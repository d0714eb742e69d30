import { useTranslation } from 'react-i18next';

import Card from '../../../components/cards/Card';
import InfoRow from '../../../components/cards/InfoRow';
import Menu from '../../../components/cards/Menu';
import Divider from '../../../components/layout/Divider';
import Stack from '../../../components/layout/Stack';
import Text from '../../../components/text/Text';
import { formatDate } from '../../../utils/format';
import { formatRegistration } from '../../../utils/identifiers';
import ClientRow from '../../shared/clients/ClientRow';

/** The buyer as the invoice names them and, for staff, the way to their account. */
const BilledTo = ({ invoice }) => {
  const { t } = useTranslation();
  const { company_name: company, name, address, siren } = invoice.buyer;
  const [first, ...rest] = [
    company,
    name,
    address,
    siren && t('invoices.detail.siren', { siren: formatRegistration(siren) }),
  ].filter(Boolean);

  return (
    <>
      <Card>
        <Stack gap="xxs">
          <Text variant="overline" color="hint" role="heading">
            {t('invoices.detail.billedTo')}
          </Text>
          <Text variant="cardTitle">{first}</Text>
          {rest.length > 0 && <Text color="secondary">{rest.join('\n')}</Text>}
        </Stack>
        <Divider />
        <Stack gap="sm">
          <InfoRow label={t('invoices.dates.issued')} value={formatDate(invoice.issued_on)} />
          <InfoRow label={t('invoices.dates.service')} value={formatDate(invoice.service_date)} />
          <InfoRow label={t('invoices.dates.due')} value={formatDate(invoice.due_date)} />
        </Stack>
      </Card>
      {!invoice.is_mine && (
        <Menu>
          <ClientRow client={invoice.client} />
        </Menu>
      )}
    </>
  );
};

export default BilledTo;
