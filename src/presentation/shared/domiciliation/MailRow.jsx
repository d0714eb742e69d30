import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import IconButton from '../../../components/buttons/IconButton';
import Row from '../../../components/layout/Row';
import Stack from '../../../components/layout/Stack';
import IconBadge from '../../../components/pills/IconBadge';
import StatusPill from '../../../components/pills/StatusPill';
import Text from '../../../components/text/Text';
import { space } from '../../../constants/theme';

/** One item of post. Staff pass `handOver`, the action that marks it collected or undoes that. */
const MailRow = ({ notice, handOver }) => {
  const { t } = useTranslation();
  const { sender, note, received_at: receivedAt, collected_at: collectedAt } = notice;
  return (
    <Row align="flex-start" style={styles.row}>
      <IconBadge
        size="sm"
        icon={collectedAt ? 'mail-open-outline' : 'mail'}
        tone={collectedAt ? 'neutral' : 'lagoon'}
      />
      <Stack gap="xs" fill align="flex-start">
        <Text variant="strong">{sender}</Text>
        {Boolean(note) && (
          <Text variant="caption" color="secondary">
            {note}
          </Text>
        )}
        <Text variant="caption" color="hint">
          {t('domiciliation.mail.received', { at: receivedAt })}
        </Text>
        <StatusPill
          tone={collectedAt ? 'neutral' : 'warning'}
          label={t(collectedAt ? 'domiciliation.mail.collected' : 'domiciliation.mail.waiting', {
            at: collectedAt,
          })}
        />
      </Stack>
      {Boolean(handOver) && (
        <IconButton
          variant={collectedAt ? 'plain' : 'secondary'}
          icon={collectedAt ? 'arrow-undo-outline' : 'checkmark-done'}
          label={t(collectedAt ? 'domiciliation.mail.undo' : 'domiciliation.mail.handOver', {
            sender,
          })}
          busy={handOver.busy && handOver.input.id === notice.id}
          disabled={handOver.offline}
          onPress={() => handOver.run(notice)}
        />
      )}
    </Row>
  );
};

const styles = StyleSheet.create({ row: { paddingVertical: space.md } });

export default MailRow;
