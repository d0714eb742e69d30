import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { mixed } from 'yup';

import Notice from '../../components/feedback/Notice';
import Screen from '../../components/layout/Screen';
import QueryView from '../../components/lists/QueryView';
import { useSchemaForm } from '../../lib/core/useSchemaForm';
import { openThreadWith } from '../../lib/messages';
import { useClient } from '../../lib/staffClients';
import { message } from '../../utils/rules';
import ClientField from '../shared/clients/ClientField';
import ThreadForm from './components/ThreadForm';
import { BLANK_MESSAGE, readsByMail, threadSchema } from './components/messageForm';

const schema = threadSchema.shape({
  client: mixed().required(message('messages.toClient.clientRequired')),
});

const ToClientForm = ({ tapped }) => {
  const { t } = useTranslation();
  const form = useSchemaForm(
    schema,
    { ...BLANK_MESSAGE, client: null, subject: '' },
    `thread-with:${tapped?.id ?? ''}`,
    { given: tapped && { client: tapped } },
  );
  const [client, files] = useWatch({ control: form.control, name: ['client', 'files'] });

  return (
    <ThreadForm
      form={form}
      perform={openThreadWith}
      done={t('messages.new.sent')}
      example={t('messages.toClient.subjectExample')}
      textOnly={readsByMail(client) && files.length === 0}
    >
      <ClientField form={form} name="client" />
      {readsByMail(client) &&
        (client.email ? (
          <Notice icon="mail" text={t('messages.toClient.byMail', { email: client.email })} />
        ) : (
          <Notice tone="warning" text={t('errors.client_unreachable')} />
        ))}
    </ThreadForm>
  );
};

/** Staff write first, to the client `userId` or to one that they choose. */
const StaffNewThreadScreen = ({ route }) => {
  const { t } = useTranslation();
  const userId = route.params?.userId;
  const client = useClient(userId, { enabled: Boolean(userId) });
  return (
    <Screen title={t('messages.toClient.title')}>
      {userId ? (
        <QueryView query={client}>
          {(tapped) => <ToClientForm key={userId} tapped={tapped} />}
        </QueryView>
      ) : (
        <ToClientForm />
      )}
    </Screen>
  );
};

export default StaffNewThreadScreen;
