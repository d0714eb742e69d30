import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import Button from '../../../components/buttons/Button';
import Notice from '../../../components/feedback/Notice';
import { useAnnouncement } from '../../../components/feedback/useAnnouncement';

const WAYS_OUT = { applied: 'Applications', closed: 'Events', taken: 'Event' };

/** Why the form cannot be sent, going by the latest map; null when it can. */
export const findObstacle = ({ event, hold, application }, spot) => {
  if (application) return 'applied';
  if (event.phase !== 'open') return 'closed';
  return spot && (spot.status === 'available' || spot.id === hold?.spot_id) ? null : 'taken';
};

/** Takes the place of the form's button, and leads to what the client can still do. */
const Obstacle = ({ kind, eventId }) => {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const title = t(`popup.obstacles.${kind}.title`);
  useAnnouncement(title);
  return (
    <>
      <Notice role="alert" tone="warning" title={title} text={t(`popup.obstacles.${kind}.text`)} />
      <Button
        label={t(`popup.obstacles.${kind}.action`)}
        onPress={() => navigation.popTo(WAYS_OUT[kind], kind === 'taken' ? { eventId } : undefined)}
      />
    </>
  );
};

export default Obstacle;
