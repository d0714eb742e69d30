import { useTranslation } from 'react-i18next';

import Button from '../../../../components/buttons/Button';
import Row from '../../../../components/layout/Row';
import Text from '../../../../components/text/Text';
import Meter from '../charts/Meter';
import { shareOf } from '../charts/scale';

const ExportProgress = ({ done, total, onStop }) => {
  const { t } = useTranslation();
  const label = t('accounting.export.gathering');
  return (
    <>
      <Meter
        accessible
        role="progressbar"
        aria-label={label}
        aria-valuemin={0}
        aria-valuenow={done}
        aria-valuemax={total}
        label={label}
        value={t('accounting.export.progress', { done, total })}
        share={shareOf(done, total)}
      />
      <Row>
        <Text variant="caption" color="secondary" fill>
          {t('accounting.export.stay')}
        </Text>
        <Button variant="secondary" label={t('accounting.export.stop')} onPress={onStop} />
      </Row>
    </>
  );
};

export default ExportProgress;
