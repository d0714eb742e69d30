import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import Notice from '../../../components/feedback/Notice';
import { usePrintedTexts } from '../../../lib/printedTexts';

/** Shows the buyer as invoices will print them, when that is not as typed. */
const PrintedAs = ({ form, name }) => {
  const { t } = useTranslation();
  const [company, address] = useWatch({ control: form.control, name: ['company', 'address'] });
  const lines = usePrintedTexts([company, name, address]);
  return (
    Boolean(lines) && (
      <Notice
        role="status"
        icon="print-outline"
        title={t('account.billing.printedAs')}
        text={lines.filter(Boolean).join('\n')}
      />
    )
  );
};

export default PrintedAs;
