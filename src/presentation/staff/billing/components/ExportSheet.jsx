import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import ActionButton from '../../../../components/buttons/ActionButton';
import IconButton from '../../../../components/buttons/IconButton';
import Card from '../../../../components/cards/Card';
import Row from '../../../../components/layout/Row';
import Sheet from '../../../../components/modals/Sheet';
import Text from '../../../../components/text/Text';
import { useAction } from '../../../../lib/core/useAction';
import { useViewer } from '../../../../lib/home';
import { shareJournal } from '../../../../lib/staffInvoices';
import { capitalize, formatDate } from '../../../../utils/format';
import { inReunion } from '../../../../utils/time';

const ExportSheet = ({ onClose }) => {
  const { t } = useTranslation();
  const [monthsAgo, setMonthsAgo] = useState(0);
  const month = inReunion(useViewer().data?.today).subtract(monthsAgo, 'months');
  const share = useAction(() => shareJournal(month.format('YYYY-MM')), {
    refresh: false,
    onSuccess: onClose,
  });

  return (
    <Sheet
      title={t('invoices.export.title')}
      onClose={onClose}
      footer={
        <ActionButton action={share} icon="share-outline" label={t('invoices.export.action')} />
      }
    >
      <Card>
        <Row>
          <IconButton
            variant="secondary"
            icon="chevron-back"
            label={t('invoices.export.previous')}
            onPress={() => setMonthsAgo(monthsAgo + 1)}
          />
          <Text variant="section" align="center" aria-live="polite" fill>
            {capitalize(formatDate(month, 'monthYear'))}
          </Text>
          <IconButton
            variant="secondary"
            icon="chevron-forward"
            label={t('invoices.export.next')}
            disabled={monthsAgo === 0}
            onPress={() => setMonthsAgo(monthsAgo - 1)}
          />
        </Row>
      </Card>
      <Text color="secondary">{t('invoices.export.text')}</Text>
    </Sheet>
  );
};

export default ExportSheet;
