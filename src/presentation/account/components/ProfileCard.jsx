import { LinearGradient } from 'expo-linear-gradient';
import { StyleSheet, View } from 'react-native';

import Frieze from '../../../components/brand/Frieze';
import Card from '../../../components/cards/Card';
import Row from '../../../components/layout/Row';
import Stack from '../../../components/layout/Stack';
import Avatar from '../../../components/pills/Avatar';
import StatusPill from '../../../components/pills/StatusPill';
import Text from '../../../components/text/Text';
import { colors, gradients, radius, size, space } from '../../../constants/theme';
import { wordFor } from '../../../utils/codes';

const ROLE_TONES = { staff: 'danger', tenant: 'primary', exhibitor: 'accent', domiciled: 'lagoon' };

const rolesOf = ({ roles, is_staff: isStaff }) =>
  isStaff ? ['staff', ...roles.filter((role) => role !== 'visitor')] : roles;

const ProfileCard = ({ profile }) => (
  <Card style={styles.card}>
    <LinearGradient colors={gradients.hero} style={styles.roof} />
    <Frieze />
    <Stack gap="sm" align="center" style={styles.identity}>
      <View style={styles.ring}>
        <Avatar name={profile.full_name} size="xl" />
      </View>
      <Stack gap="xxs" style={styles.texts}>
        <Text variant="heading" align="center">
          {profile.full_name}
        </Text>
        <Text variant="caption" color="hint" align="center">
          {profile.email}
        </Text>
      </Stack>
      <Row wrap gap="xs" justify="center">
        {rolesOf(profile).map((role) => (
          <StatusPill key={role} label={wordFor('common.roles', role)} tone={ROLE_TONES[role]} />
        ))}
      </Row>
    </Stack>
  </Card>
);

const styles = StyleSheet.create({
  card: { gap: 0, padding: 0, borderRadius: radius.tile },
  roof: { height: size.control },
  identity: { marginTop: -size.iconBadge.lg, padding: space.lg, paddingTop: 0 },
  ring: { padding: space.xs, borderRadius: radius.round, backgroundColor: colors.card },
  texts: { alignSelf: 'stretch' },
});

export default ProfileCard;
