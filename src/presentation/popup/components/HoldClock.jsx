import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { useAnnouncement } from '../../../components/feedback/useAnnouncement';
import Row from '../../../components/layout/Row';
import Icon from '../../../components/text/Icon';
import Text from '../../../components/text/Text';
import { radius, space, tones } from '../../../constants/theme';
import { useCountdown } from '../../../lib/core/useCountdown';
import { formatCountdown } from '../../../utils/format';

const WARNING_SECONDS = 120;

/** What is left of a hold, and nothing once it has ended. `endsAt` is on the phone's clock. */
const HoldClock = ({ endsAt }) => {
  const { t } = useTranslation();
  const seconds = useCountdown(endsAt);
  const isEnding = seconds <= WARNING_SECONDS;
  const { color, tint } = isEnding ? tones.danger : tones.accent;
  const time = formatCountdown(seconds);
  useAnnouncement(isEnding && seconds > 0 && t('popup.hold.ending'));
  if (seconds === 0) return null;

  return (
    <Row
      accessible
      role="timer"
      aria-label={t('popup.hold.left', { time })}
      gap="xs"
      style={[styles.clock, { backgroundColor: tint }]}
    >
      <Icon name="time" size="sm" color={color} />
      <Text variant="label" color={color} style={styles.figures}>
        {time}
      </Text>
    </Row>
  );
};

const styles = StyleSheet.create({
  clock: { paddingHorizontal: space.sm, paddingVertical: space.xs, borderRadius: radius.round },
  figures: { fontVariant: ['tabular-nums'] },
});

export default HoldClock;
