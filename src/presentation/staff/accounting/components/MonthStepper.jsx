import { useTranslation } from 'react-i18next';

import IconButton from '../../../../components/buttons/IconButton';
import Row from '../../../../components/layout/Row';
import Stack from '../../../../components/layout/Stack';

/** Its children between two arrows. An arrow without a handler is disabled. */
const MonthStepper = ({ onPrevious, onNext, children }) => {
  const { t } = useTranslation();
  return (
    <Row gap="sm">
      <IconButton
        variant="secondary"
        icon="chevron-back"
        label={t('accounting.previousMonth')}
        disabled={!onPrevious}
        onPress={onPrevious}
      />
      <Stack gap="xxs" align="center" aria-live="polite" fill>
        {children}
      </Stack>
      <IconButton
        variant="secondary"
        icon="chevron-forward"
        label={t('accounting.nextMonth')}
        disabled={!onNext}
        onPress={onNext}
      />
    </Row>
  );
};

export default MonthStepper;
