import { useTranslation } from 'react-i18next';

import Notice from '../../../../components/feedback/Notice';
import IconText from '../../../../components/text/IconText';
import { wordFor } from '../../../../utils/codes';
import { formatMoney } from '../../../../utils/format';
import { formatRegistration } from '../../../../utils/identifiers';
import FactsCard from '../../../shared/domiciliation/FactsCard';
import { planWord } from '../../../shared/domiciliation/fileFacts';

const FORMATS = { plan: planWord, price_cents: formatMoney, registration_no: formatRegistration };

/** Why staff rejected this dossier, and what its client has changed since. */
const ResubmissionCard = ({ resubmission }) => {
  const { t } = useTranslation();
  const {
    reason,
    rejected_at: at,
    changes,
    added_documents: added,
    removed_documents: removed,
  } = resubmission;
  const news = [
    ...changes.map(({ field, from, to }) => {
      const format = FORMATS[field] ?? String;
      const values = {
        field: wordFor('domiciliation.resubmission.fields', field),
        from: format(from),
        to: format(to),
      };
      return ['swap-horizontal', t('domiciliation.resubmission.changed', values)];
    }),
    ...added.map((name) => ['add-circle-outline', t('domiciliation.resubmission.added', { name })]),
    ...removed.map((name) => [
      'remove-circle-outline',
      t('domiciliation.resubmission.removed', { name }),
    ]),
  ];

  return (
    <FactsCard icon="refresh" title={t('domiciliation.resubmission.title')}>
      <Notice
        tone="neutral"
        icon="chatbox-outline"
        title={t('domiciliation.resubmission.rejected', { at })}
        text={reason}
      />
      {news.map(([icon, words], index) => (
        <IconText key={index} icon={icon} variant="body" color="text">
          {words}
        </IconText>
      ))}
      {news.length === 0 && <Notice tone="warning" title={t('domiciliation.resubmission.same')} />}
    </FactsCard>
  );
};

export default ResubmissionCard;
