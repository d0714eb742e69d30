import { useTranslation } from 'react-i18next';

import Card from '../../../../components/cards/Card';
import Row from '../../../../components/layout/Row';
import Stack from '../../../../components/layout/Stack';
import IconBadge from '../../../../components/pills/IconBadge';
import Tag from '../../../../components/pills/Tag';
import Icon from '../../../../components/text/Icon';
import Text from '../../../../components/text/Text';
import { wordFor } from '../../../../utils/codes';
import { formatDate } from '../../../../utils/format';
import { POST_ICONS } from '../../../shared/post/postKinds';

const LoggedCard = ({ item, onPress }) => {
  const { t } = useTranslation();
  const { kind, sender, collected_at: collectedAt } = item;
  return (
    <Card onPress={onPress}>
      <Row>
        <IconBadge
          icon={POST_ICONS[kind] ?? POST_ICONS.letter}
          tone={collectedAt ? 'neutral' : 'warning'}
        />
        <Stack gap="xxs" fill align="flex-start">
          <Text variant="cardTitle" numberOfLines={2}>
            {item.legal_name}
          </Text>
          <Text variant="caption" color="hint" numberOfLines={2}>
            {[formatDate(item.received_at, 'time'), wordFor('post.kinds', kind), sender]
              .filter(Boolean)
              .join(' · ')}
          </Text>
          {Boolean(collectedAt) && (
            <Tag tone="success" label={t('post.collected', { at: collectedAt })} />
          )}
          {!collectedAt && !item.has_email && <Tag icon="call-outline" label={t('post.noEmail')} />}
        </Stack>
        {Boolean(item.photo_key) && <Icon name="image-outline" color="outline" />}
        <Icon name="create-outline" color="primary" />
      </Row>
    </Card>
  );
};

export default LoggedCard;
