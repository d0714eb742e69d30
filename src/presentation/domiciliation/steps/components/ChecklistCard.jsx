import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import Button from '../../../../components/buttons/Button';
import Card from '../../../../components/cards/Card';
import CheckRow from '../../../../components/inputs/CheckRow';
import Row from '../../../../components/layout/Row';
import Stack from '../../../../components/layout/Stack';
import IconBadge from '../../../../components/pills/IconBadge';
import StatusPill from '../../../../components/pills/StatusPill';
import Text from '../../../../components/text/Text';
import { space } from '../../../../constants/theme';
import ExpiryPill from '../../../shared/documents/ExpiryPill';
import { typeLook, typeName } from '../../../shared/documents/documentLooks';

/** One line of the checklist: the client's documents that could fill it, and a way to add one. */
const ChecklistCard = ({ type, required, documents, selection, onChange, onAdd }) => {
  const { t } = useTranslation();
  const ticked = documents.filter((item) => selection.includes(item.id));
  const isReady = ticked.length > 0 && !ticked.some((item) => item.fault);
  const look = isReady ? { icon: 'checkmark', tone: 'success', solid: true } : typeLook(type);

  return (
    <Card stripe={required && (isReady ? 'success' : 'warning')} style={styles.card}>
      <Row>
        <IconBadge {...look} />
        <Stack gap="xxs" fill>
          <Text variant="cardTitle" role="heading">
            {required ? typeName(type) : t('domiciliation.documents.optional')}
          </Text>
          <Text variant="caption" color="hint">
            {t(`domiciliation.documents.hints.${type}`, { defaultValue: '' })}
          </Text>
        </Stack>
      </Row>
      {documents.map((item) => (
        <CheckRow
          key={item.id}
          label={item.name}
          detail={t('documents.addedOn', { at: item.uploaded_at })}
          checked={selection.includes(item.id)}
          onChange={(checked) =>
            onChange(checked ? [...selection, item.id] : selection.filter((id) => id !== item.id))
          }
        >
          {item.fault === 'too_old' ? (
            <StatusPill tone="danger" label={t('domiciliation.documents.tooOld')} />
          ) : (
            item.expiry !== 'valid' && <ExpiryPill item={item} />
          )}
        </CheckRow>
      ))}
      <Button
        small
        variant={required && !isReady ? 'secondary' : 'link'}
        icon="add"
        label={t([`domiciliation.documents.add.${type}`, 'documents.add'])}
        onPress={onAdd}
      />
    </Card>
  );
};

const styles = StyleSheet.create({ card: { gap: space.sm, paddingBottom: space.md } });

export default ChecklistCard;
