import Row from '../../../components/layout/Row';
import Stack from '../../../components/layout/Stack';
import Avatar from '../../../components/pills/Avatar';
import Text from '../../../components/text/Text';
import { formatPhone } from '../../../utils/identifiers';

/** A client's initials, name, company and e-mail or phone. Children go at the end of the line. */
const ClientIdentity = ({ client, children }) => (
  <Row>
    <Avatar name={client.full_name} />
    <Stack gap="xxs" fill>
      <Text variant="cardTitle" numberOfLines={2}>
        {client.full_name}
      </Text>
      {Boolean(client.company_name) && (
        <Text variant="caption" color="secondary" numberOfLines={1}>
          {client.company_name}
        </Text>
      )}
      {Boolean(client.email ?? client.phone) && (
        <Text variant="caption" color="hint" numberOfLines={1}>
          {client.email ?? formatPhone(client.phone)}
        </Text>
      )}
    </Stack>
    {children}
  </Row>
);

export default ClientIdentity;
