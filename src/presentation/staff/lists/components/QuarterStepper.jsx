import { useTranslation } from 'react-i18next';

import IconButton from '../../../../components/buttons/IconButton';
import Row from '../../../../components/layout/Row';
import Text from '../../../../components/text/Text';
import { inReunion, toDay } from '../../../../utils/time';

/** `quarter` is its first day. */
const QuarterStepper = ({ quarter, today, onChange }) => {
  const { t } = useTranslation();
  const start = inReunion(quarter);
  const [previous, next] = [-1, 1].map((step) => toDay(start.clone().add(step, 'quarters')));
  return (
    <Row>
      <IconButton
        variant="secondary"
        icon="chevron-back"
        label={t('legalLists.previous')}
        onPress={() => onChange(previous)}
      />
      <Text variant="cardTitle" align="center" fill>
        {t(`legalLists.quarters.${start.quarter()}`, { year: start.year() })}
      </Text>
      <IconButton
        variant="secondary"
        icon="chevron-forward"
        label={t('legalLists.next')}
        disabled={next > today}
        onPress={() => onChange(next)}
      />
    </Row>
  );
};

export default QuarterStepper;
