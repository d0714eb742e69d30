import { StyleSheet } from 'react-native';

import Frieze from '../../../components/brand/Frieze';
import Stack from '../../../components/layout/Stack';
import Text from '../../../components/text/Text';
import { space } from '../../../constants/theme';
import RoomCover from '../components/RoomCover';
import RoomFacts from '../components/RoomFacts';

const COVER_RATIO = 16 / 10;

/** The room, seen from under the veranda's frieze. */
const RoomIntro = ({ room }) => (
  <Stack style={styles.intro}>
    <RoomCover room={room} aspectRatio={COVER_RATIO} style={styles.cover}>
      <Frieze />
    </RoomCover>
    {Boolean(room.description) && <Text color="secondary">{room.description}</Text>}
    <RoomFacts room={room} />
  </Stack>
);

const styles = StyleSheet.create({
  intro: { paddingBottom: space.md },
  cover: { marginHorizontal: -space.lg },
});

export default RoomIntro;
