import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import CheckRow from '../../../../components/inputs/CheckRow';
import { moveExhibitor } from '../../../../lib/staffMap';
import ActionDialog from '../../../shared/popup/ActionDialog';

/** Moves the exhibitor of the stand `from` to the stand `to`, swapping with whoever is there. */
const MoveDialog = ({ from, to, onClose }) => {
  const { t } = useTranslation();
  const [isRepriced, setRepriced] = useState(false);
  const repricings = [
    [from.application, to.spot],
    [to.application, from.spot],
  ]
    .filter(([application, spot]) => application && application.price_cents !== spot.price_cents)
    .map(([application, spot]) =>
      t('popup.move.repricing', {
        brand: application.brand_name,
        was: application.price_cents,
        price: spot.price_cents,
      }),
    );

  return (
    <ActionDialog
      icon="swap-horizontal"
      tone="accent"
      words={to.application ? 'popup.swap' : 'popup.move'}
      values={{
        brand: from.application.brand_name,
        other: to.application?.brand_name,
        from: from.spot.label,
        to: to.spot.label,
      }}
      perform={() => moveExhibitor(from.application, to, { keepPrice: !isRepriced })}
      onClose={onClose}
    >
      {repricings.length > 0 && (
        <CheckRow
          label={t('popup.move.reprice')}
          detail={repricings.join('\n')}
          checked={isRepriced}
          onChange={setRepriced}
        />
      )}
    </ActionDialog>
  );
};

export default MoveDialog;
