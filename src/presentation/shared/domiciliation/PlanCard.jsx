import { useTranslation } from 'react-i18next';

import InfoRow from '../../../components/cards/InfoRow';
import { formatDate } from '../../../utils/format';
import FactsCard from './FactsCard';
import { planWord } from './fileFacts';

const DATES = ['activated_on', 'next_renewal', 'ends_on'];

const PlanCard = ({ file }) => {
  const { t } = useTranslation();
  const { plan, price } = file;
  return (
    <FactsCard icon="repeat" title={planWord(plan, 'title')}>
      {Boolean(price) && (
        <InfoRow
          label={planWord(plan, 'each')}
          value={[
            t('common.price.ht', { amount: price.ht_cents }),
            t('common.price.ttc', { amount: price.ttc_cents }),
          ].join('\n')}
        />
      )}
      {DATES.filter((name) => file[name]).map((name) => (
        <InfoRow
          key={name}
          label={t(`domiciliation.plan.dates.${name}`)}
          value={formatDate(file[name])}
        />
      ))}
    </FactsCard>
  );
};

export default PlanCard;
