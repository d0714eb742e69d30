import { useTranslation } from 'react-i18next';

import IconButton from '../../../components/buttons/IconButton';
import Touchable from '../../../components/buttons/Touchable';
import Card from '../../../components/cards/Card';
import Divider from '../../../components/layout/Divider';
import Row from '../../../components/layout/Row';
import Stack from '../../../components/layout/Stack';
import IconBadge from '../../../components/pills/IconBadge';
import Icon from '../../../components/text/Icon';
import Text from '../../../components/text/Text';
import { formatFileSize } from '../../../utils/format';
import ExpiryPill from '../../shared/documents/ExpiryPill';
import { typeLook, typeName } from '../../shared/documents/documentLooks';
import { useOpenDocument } from '../../shared/documents/useOpenDocument';

const DocumentCard = ({ item, onEdit, onDelete }) => {
  const { t } = useTranslation();
  const open = useOpenDocument();
  const { name } = item;

  return (
    <Card>
      <Touchable aria-label={t('documents.open', { name })} onPress={() => open(item)}>
        <Row>
          <IconBadge {...typeLook(item.type)} />
          <Stack gap="xxs" fill>
            <Text variant="cardTitle" numberOfLines={2}>
              {name}
            </Text>
            <Text
              variant="caption"
              color="hint"
            >{`${typeName(item.type)} · ${formatFileSize(item.size_bytes)}`}</Text>
          </Stack>
          <Icon name="chevron-forward" size="sm" color="outline" />
        </Row>
      </Touchable>
      <Divider />
      <Row gap="sm">
        <Stack gap="xs" fill align="flex-start">
          <ExpiryPill item={item} />
          <Text variant="caption" color="hint">
            {t('documents.addedOn', { at: item.uploaded_at })}
          </Text>
        </Stack>
        <IconButton
          variant="secondary"
          icon="create-outline"
          label={t('documents.editNamed', { name })}
          onPress={onEdit}
        />
        <IconButton
          variant="danger"
          icon="trash-outline"
          label={t('documents.deleteNamed', { name })}
          onPress={onDelete}
        />
      </Row>
    </Card>
  );
};

export default DocumentCard;
