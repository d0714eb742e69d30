import { useTranslation } from 'react-i18next';

import IconText from '../../../components/text/IconText';

/** Until when a booking can be cancelled. Without `until`, that it cannot be. */
const CancelTerms = ({ until }) => {
  const { t } = useTranslation();
  return until ? (
    <IconText icon="shield-checkmark" color="success">
      {t('rooms.terms.freeUntil', { until })}
    </IconText>
  ) : (
    <IconText icon="warning" color="warning">
      {t('rooms.terms.final')}
    </IconText>
  );
};

export default CancelTerms;
