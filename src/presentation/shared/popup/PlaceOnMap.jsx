import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import Card from '../../../components/cards/Card';
import Section from '../../../components/layout/Section';
import StallMap from '../map/StallMap';

const MAP_HEIGHT = 380;

/** The map with an application's spot painted as `look`. */
const PlaceOnMap = ({ application: { spot, spots, landmarks }, look }) => {
  const { t } = useTranslation();
  return (
    Boolean(spot.id) && (
      <Section title={t('popup.review.place')}>
        <Card style={styles.map}>
          <StallMap spots={spots} landmarks={landmarks} chosenId={spot.id} chosenLook={look} />
        </Card>
      </Section>
    )
  );
};

const styles = StyleSheet.create({ map: { height: MAP_HEIGHT, gap: 0, padding: 0 } });

export default PlaceOnMap;
