import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import Button from '../../../components/buttons/Button';
import BottomBar from '../../../components/layout/BottomBar';
import Sheet from '../../../components/modals/Sheet';
import BankDetails from './BankDetails';

/** Stands in for Pay while the centre takes no cards. */
const TransferBar = ({ invoices }) => {
  const { t } = useTranslation();
  const [isOpen, setOpen] = useState(false);
  const title = t('invoices.together.how');
  const close = () => setOpen(false);

  return (
    <BottomBar>
      <Button
        icon="swap-horizontal"
        label={title}
        disabled={invoices.length === 0}
        onPress={() => setOpen(true)}
      />
      {isOpen && (
        <Sheet
          title={title}
          subtitle={t('invoices.owed.count', { count: invoices.length })}
          onClose={close}
        >
          <BankDetails invoices={invoices} onLeave={close} />
        </Sheet>
      )}
    </BottomBar>
  );
};

export default TransferBar;
