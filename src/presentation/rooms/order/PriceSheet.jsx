import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import Card from '../../../components/cards/Card';
import Menu from '../../../components/cards/Menu';
import MenuRow from '../../../components/cards/MenuRow';
import Divider from '../../../components/layout/Divider';
import Sheet from '../../../components/modals/Sheet';
import IconText from '../../../components/text/IconText';
import { useViewer } from '../../../lib/home';
import { formatRegistration } from '../../../utils/identifiers';
import BillingSheet from '../../shared/account/BillingSheet';
import PriceLines from '../../shared/rooms/PriceLines';
import SlotSummary from '../components/SlotSummary';

/** What the invoice will say, and to whom it will be made out. */
const PriceSheet = ({ order, terms, onClose }) => {
  const { t } = useTranslation();
  const { calendar, dates, slot, price, extras, people } = order;
  const profile = useViewer().data?.profile;
  const [editing, setEditing] = useState(false);
  const billingDetails = [
    profile?.billing_address,
    profile?.siren && t('rooms.details.siren', { siren: formatRegistration(profile.siren) }),
  ].filter(Boolean);

  return (
    <Sheet title={t('rooms.details.title')} onClose={onClose}>
      <Card>
        <SlotSummary room={calendar.room} dates={dates} slot={slot} />
        <Divider />
        <PriceLines price={price} extras={extras} people={people} />
        <IconText icon="receipt-outline">
          {t('rooms.details.due', { date: dates[0], count: dates.length })}
        </IconText>
        {terms}
      </Card>
      {profile && (
        <Menu title={t('rooms.details.billedTo')}>
          <MenuRow
            icon={profile.company_name ? 'business-outline' : 'person-outline'}
            label={profile.company_name ?? profile.full_name}
            detail={billingDetails.join('\n') || t('rooms.details.addCompany')}
            onPress={() => setEditing(true)}
          />
        </Menu>
      )}
      {editing && <BillingSheet profile={profile} onClose={() => setEditing(false)} />}
    </Sheet>
  );
};

export default PriceSheet;
