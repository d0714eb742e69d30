import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import Button from '../../../components/buttons/Button';
import IconButton from '../../../components/buttons/IconButton';
import Row from '../../../components/layout/Row';
import Stack from '../../../components/layout/Stack';
import IconBadge from '../../../components/pills/IconBadge';
import StatusPill from '../../../components/pills/StatusPill';
import Text from '../../../components/text/Text';
import { size, space } from '../../../constants/theme';
import { wordFor } from '../../../utils/codes';
import { POST_ICONS } from './postKinds';

/** One item of post. Staff pass the `desk` of `usePostDesk`. */
const PostRow = ({ item, desk }) => {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { sender, note, received_at: receivedAt, collected_at: collectedAt } = item;
  const kind = wordFor('post.kinds', item.kind);
  const name = sender ?? kind;
  const marking = desk && {
    busy: desk.mark.busy && desk.mark.input.id === item.id,
    disabled: desk.mark.offline || desk.mark.busy,
    onPress: () => desk.mark.run(item),
  };

  return (
    <Stack gap="sm" style={styles.item}>
      <Row align="flex-start">
        <IconBadge
          size="sm"
          icon={POST_ICONS[item.kind] ?? POST_ICONS.letter}
          tone={collectedAt ? 'neutral' : 'warning'}
        />
        <Stack gap="xxs" fill align="flex-start">
          <Text variant="strong">{name}</Text>
          <Text variant="caption" color="hint">
            {[sender && kind, t('post.received', { at: receivedAt })].filter(Boolean).join(' · ')}
          </Text>
          {Boolean(note) && (
            <Text variant="caption" color="secondary">
              {note}
            </Text>
          )}
        </Stack>
        {Boolean(item.photo_key) && (
          <IconButton
            variant="secondary"
            icon="image-outline"
            label={t('post.seePhoto', { name })}
            onPress={() => navigation.navigate('FileViewer', { fileKey: item.photo_key, name })}
          />
        )}
      </Row>
      {/* The button gives way to a pill of the same height, so a second tap does nothing. */}
      <Row gap="xxs" style={[styles.standing, desk && styles.tall]}>
        <Stack fill align="flex-start">
          {desk && !collectedAt ? (
            <Button
              small
              variant="secondary"
              label={t('post.markCollected')}
              aria-label={t('post.markNamed', { name })}
              {...marking}
            />
          ) : (
            <StatusPill
              tone={collectedAt ? 'success' : 'warning'}
              label={t(collectedAt ? 'post.collected' : 'post.waiting', { at: collectedAt })}
            />
          )}
        </Stack>
        {desk && Boolean(collectedAt) && (
          <IconButton
            variant="plain"
            icon="arrow-undo-outline"
            label={t('post.undo', { name })}
            {...marking}
          />
        )}
        {desk && !collectedAt && (
          <IconButton
            variant="plain"
            icon="create-outline"
            label={t('post.correct.action', { name })}
            onPress={() => desk.correct(item)}
          />
        )}
      </Row>
    </Stack>
  );
};

const styles = StyleSheet.create({
  item: { paddingVertical: space.md },
  standing: { paddingLeft: size.iconBadge.sm + space.md },
  tall: { minHeight: size.touch },
});

export default PostRow;
