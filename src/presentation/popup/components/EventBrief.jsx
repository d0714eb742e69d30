import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import Touchable from '../../../components/buttons/Touchable';
import Stack from '../../../components/layout/Stack';
import Icon from '../../../components/text/Icon';
import IconText from '../../../components/text/IconText';
import { size, space } from '../../../constants/theme';
import { formatDocumentTypes } from '../../shared/popup/wording';

/** Over the map: the hours, the deadline and what the event asks, leading to all of it. */
const EventBrief = ({ event, onPress }) => {
  const { t } = useTranslation();
  const types = formatDocumentTypes(event.required_documents);
  const terms = [types && t('popup.required.list', { types }), event.rules].filter(Boolean);
  return (
    <Touchable onPress={onPress} style={styles.brief}>
      <Stack gap="xxs" fill>
        <IconText icon="time-outline" color="text" numberOfLines={2}>
          {[event.hours, t('popup.event.deadline', { at: event.apply_deadline })]
            .filter(Boolean)
            .join(' · ')}
        </IconText>
        <IconText icon="reader-outline" numberOfLines={1}>
          {terms.join(' ') || event.description || t('popup.event.about')}
        </IconText>
      </Stack>
      <Icon name="chevron-forward" size="sm" color="outline" />
    </Touchable>
  );
};

const styles = StyleSheet.create({
  brief: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.sm,
    minHeight: size.touch,
    paddingHorizontal: space.lg,
    paddingBottom: space.sm,
  },
});

export default EventBrief;
