import { useTranslation } from 'react-i18next';

import Card from '../../../components/cards/Card';
import QueryList from '../../../components/lists/QueryList';
import Sheet from '../../../components/modals/Sheet';
import { levelOf, priceLevels } from '../../shared/map/priceLevels';
import SpotSummary from '../../shared/popup/SpotSummary';

/** The map as plain text, cheapest first: it follows the text size and is quick to hear. */
const FreeSpotsSheet = ({ map, canPick, onPick, onClose }) => {
  const { t } = useTranslation();
  const levels = priceLevels(map.data.spots);
  const items = map.data.spots
    .filter((spot) => spot.status === 'available')
    .sort((a, b) => a.price_cents - b.price_cents);

  return (
    <Sheet tall title={t('popup.list.title')} subtitle={t('popup.list.order')} onClose={onClose}>
      <QueryList
        query={{ ...map, data: { items } }}
        renderItem={(spot) => (
          <Card
            disabled={!canPick(spot)}
            onPress={() => {
              onClose();
              onPick(spot);
            }}
          >
            <SpotSummary spot={spot} look="available" level={levelOf(spot, levels)} />
          </Card>
        )}
        empty={{
          icon: 'storefront-outline',
          tone: 'accent',
          title: t('popup.event.freeSpots', { count: 0 }),
          text: t('popup.waiting.invite'),
        }}
      />
    </Sheet>
  );
};

export default FreeSpotsSheet;
