import { useTranslation } from 'react-i18next';

import Menu from '../../../../components/cards/Menu';
import MenuRow from '../../../../components/cards/MenuRow';
import ErrorNotice from '../../../../components/feedback/ErrorNotice';
import Sheet from '../../../../components/modals/Sheet';
import { useClosingAction } from '../../../../components/modals/useClosingAction';
import { setLandmark } from '../../../../lib/staffMap';
import { wordFor } from '../../../../utils/codes';
import { LANDMARKS } from '../../../shared/map/landmarks';

/** What goes on a vacant place, or in the place of a landmark. */
const PlaceSheet = ({ eventId, place, onAddSpot, onClose }) => {
  const { t } = useTranslation();
  const isVacant = place.kind === 'vacant';
  const title = isVacant ? t('popup.editor.addHere') : wordFor('popup.landmarks', place.kind);
  const action = useClosingAction((kind) => setLandmark(eventId, place, kind), {
    label: title,
    onClose,
  });
  const setting = (kind) => ({
    disabled: action.busy || action.offline,
    onPress: () => action.run(kind),
  });

  return (
    <Sheet title={title} onClose={onClose}>
      <ErrorNotice error={action.error} />
      <Menu>
        {isVacant ? (
          <MenuRow
            icon="storefront"
            tone="accent"
            label={t('popup.editor.newSpot')}
            onPress={onAddSpot}
          />
        ) : (
          <MenuRow
            icon="trash"
            tone="danger"
            label={t('popup.editor.removeLandmark')}
            {...setting(null)}
          />
        )}
      </Menu>
      <Menu title={t(isVacant ? 'popup.editor.landmarks' : 'popup.editor.replaceWith')}>
        {Object.entries(LANDMARKS)
          .filter(([kind]) => kind !== place.kind)
          .map(([kind, { icon }]) => (
            <MenuRow
              key={kind}
              icon={icon}
              label={t(`popup.landmarks.${kind}`)}
              {...setting(kind)}
            />
          ))}
      </Menu>
    </Sheet>
  );
};

export default PlaceSheet;
