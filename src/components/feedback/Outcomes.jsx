import { useIsFocused } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { radius, space, tones } from '../../constants/theme';
import { errorMessage } from '../../lib/core/errors';
import { useOutcomes } from '../../lib/core/useOutcomes';
import { dismissWrite } from '../../lib/core/writeStore';
import { onWriteDone } from '../../lib/core/writes';
import IconButton from '../buttons/IconButton';
import Row from '../layout/Row';
import Stack from '../layout/Stack';
import Notice from './Notice';
import { showSuccess } from './toast';
import { useAnnouncement } from './useAnnouncement';

const TONES = { done: 'success', checking: 'warning', unknown: 'warning', none: 'danger' };

const Outcome = ({ write, error, isOutdated }) => {
  const { t } = useTranslation();
  const outcome = error ? (error.outcome ?? 'none') : 'done';
  const title = t(`common.writes.titles.${outcome}`, {
    label: write.label ?? t('common.writes.last'),
  });
  const explain = () => {
    if (!error) return isOutdated && t('common.writes.outdated');
    if (outcome !== 'none') return t(`common.writes.outcomes.${outcome}`);
    return [errorMessage(error), write.sent && t('common.writes.kept')].filter(Boolean).join(' ');
  };
  useAnnouncement(title);

  const tone = TONES[outcome];
  return (
    <Row
      gap="xxs"
      align="flex-start"
      style={[styles.outcome, { backgroundColor: tones[tone].tint }]}
    >
      <Stack fill>
        <Notice role="alert" tone={tone} title={title} text={explain()} />
      </Stack>
      {outcome !== 'checking' && (
        <IconButton
          variant="plain"
          icon="close"
          label={t('common.writes.dismiss')}
          onPress={() => dismissWrite(write.key)}
        />
      )}
    </Row>
  );
};

const FirstOutcome = () => {
  const outcomes = useOutcomes();
  const first = outcomes.find(({ status }) => status !== 'checking') ?? outcomes[0];
  return first ? <Outcome {...first} /> : null;
};

/** On the screen in view, tells how a write ended when its form is not there to do so. */
const Outcomes = () => useIsFocused() && <FirstOutcome />;

onWriteDone(({ toast }) => toast && showSuccess(...toast));

const styles = StyleSheet.create({
  outcome: { marginHorizontal: space.lg, marginVertical: space.xs, borderRadius: radius.md },
});

export default Outcomes;
