import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import Menu from '../../../components/cards/Menu';
import Row from '../../../components/layout/Row';
import Stack from '../../../components/layout/Stack';
import IconBadge from '../../../components/pills/IconBadge';
import Text from '../../../components/text/Text';
import { space } from '../../../constants/theme';
import { wordFor } from '../../../utils/codes';
import { formatDate } from '../../../utils/format';
import { formatEventDates } from './wording';

const LOOKS = {
  note: { icon: 'megaphone', tone: 'accent' },
  postponed: { icon: 'calendar', tone: 'warning' },
  cancelled: { icon: 'close-circle', tone: 'danger' },
};

/** What the centre has told an event's exhibitors, latest first. */
const EventNotes = ({ title, notes }) => {
  const { t } = useTranslation();
  return (
    notes.length > 0 && (
      <Menu title={title}>
        {notes.map(({ id, kind, body, was, created_at: at }) => (
          <Row key={id} align="flex-start" style={styles.note}>
            <IconBadge size="sm" {...(LOOKS[kind] ?? LOOKS.note)} />
            <Stack gap="xxs" fill>
              <Text variant="caption" color="hint">
                {`${wordFor('popup.notes.kinds', kind)} · ${formatDate(at, 'dayTime')}`}
              </Text>
              <Text selectable>{body}</Text>
              {was && (
                <Text variant="caption" color="secondary">
                  {t('popup.notes.was', { dates: formatEventDates(was) })}
                </Text>
              )}
            </Stack>
          </Row>
        ))}
      </Menu>
    )
  );
};

const styles = StyleSheet.create({ note: { paddingVertical: space.md } });

export default EventNotes;
