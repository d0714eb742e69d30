import { useTranslation } from 'react-i18next';

import Row from '../../../../components/layout/Row';
import Stack from '../../../../components/layout/Stack';
import Avatar from '../../../../components/pills/Avatar';
import Tag from '../../../../components/pills/Tag';
import Text from '../../../../components/text/Text';
import { wordFor } from '../../../../utils/codes';

const ROLE_TONES = {
  visitor: 'neutral',
  tenant: 'primary',
  exhibitor: 'accent',
  domiciled: 'lagoon',
};

const ClientHeader = ({ client }) => {
  const { t } = useTranslation();
  return (
    <Stack>
      <Row>
        <Avatar name={client.full_name} size="lg" />
        <Stack gap="xxs" fill>
          <Text variant="heading" role="heading">
            {client.full_name}
          </Text>
          {Boolean(client.company_name) && <Text color="secondary">{client.company_name}</Text>}
          <Text variant="caption" color="hint">
            {t('staffClients.client.since', { at: client.created_at })}
          </Text>
        </Stack>
      </Row>
      <Row wrap gap="sm">
        {client.is_staff && (
          <Tag tone="success" icon="shield-checkmark" label={t('common.roles.staff')} />
        )}
        {client.roles.map((role) => (
          <Tag key={role} tone={ROLE_TONES[role]} label={wordFor('common.roles', role)} />
        ))}
        {!client.has_login && (
          <Tag icon="person-outline" label={t('staffClients.record.noLogin')} />
        )}
      </Row>
    </Stack>
  );
};

export default ClientHeader;
