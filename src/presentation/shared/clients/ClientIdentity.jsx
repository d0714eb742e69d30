import Row from '../../../components/layout/Row';
import Stack from '../../../components/layout/Stack';
import Avatar from '../../../components/pills/Avatar';
import Text from '../../../components/text/Text';

/** A client's initials, name, company and e-mail. Children go at the end of the line. */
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
      <Text variant="caption" color="hint" numberOfLines={1}>
        {client.email}
      </Text>
    </Stack>
    {children}
  </Row>
);

export default ClientIdentity;
