import { useTranslation } from 'react-i18next';
import { object, string } from 'yup';

import Button from '../../../components/buttons/Button';
import ChoiceField from '../../../components/inputs/ChoiceField';
import TextField from '../../../components/inputs/TextField';
import FormSheet from '../../../components/modals/FormSheet';
import IconText from '../../../components/text/IconText';
import { MAX_LENGTH } from '../../../constants/limits';
import { LANGUAGES } from '../../../i18n';
import { useEditForm } from '../../../lib/core/useEditForm';
import { addClient, correctClient } from '../../../lib/staffClients';
import { formatPhone } from '../../../utils/identifiers';
import { emailRule, phoneRule, requiredText } from '../../../utils/rules';
import NameField from '../account/NameField';

const schema = object({
  full_name: requiredText(MAX_LENGTH.name),
  phone: phoneRule(),
  email: emailRule(),
  language: string().oneOf(LANGUAGES),
});

const valuesOf = (client) => ({
  full_name: client?.full_name ?? '',
  phone: formatPhone(client?.phone),
  email: client?.email ?? '',
  language: client?.language ?? LANGUAGES[0],
});

/**
 * Corrects the contact details of `client`, or adds one, starting from `given`. A new client goes
 * to `onChoose`, and so can the one who turns out to have that address already.
 */
const ClientSheet = ({ client, given, onChoose, onClose }) => {
  const { t } = useTranslation();
  const nameOf = (language) => t(`account.language.names.${language}`);
  const form = useEditForm(schema, client, valuesOf, `client:${client?.id ?? 'new'}`, {
    given,
    describe: { language: nameOf },
  });
  const words = client
    ? { title: t('staffClients.client.contact'), done: t('common.saved') }
    : {
        title: t('staffClients.record.new'),
        subtitle: t('staffClients.record.newHint'),
        submitLabel: t('staffClients.record.submit'),
        done: (added) => [t('staffClients.record.added'), added.full_name],
      };
  // The phone must not offer the details of the colleague who holds it.
  const field = { form, autoComplete: 'off' };
  const chooseInstead = (existing) => {
    form.discard();
    onClose();
    onChoose(existing);
  };

  return (
    <FormSheet
      {...words}
      form={form}
      perform={client ? (details, write) => correctClient(client.id, details, write) : addClient}
      onDone={onChoose}
      onClose={onClose}
    >
      {({ error }) => (
        <>
          <NameField {...field} name="full_name" />
          <TextField
            {...field}
            name="phone"
            kind="phone"
            label={t('account.details.phone')}
            optional
          />
          {client?.has_login ? (
            <IconText icon="lock-closed-outline" color="hint">
              {t('staffClients.record.addressIsLogin', { email: client.email })}
            </IconText>
          ) : (
            <>
              <TextField
                {...field}
                name="email"
                kind="email"
                label={t('auth.email')}
                hint={t('staffClients.record.emailHint')}
                optional
              />
              {onChoose && error?.code === 'email_in_use' && (
                <Button
                  small
                  variant="secondary"
                  label={t('staffClients.record.useExisting', error.details)}
                  onPress={() => chooseInstead(error.details.client)}
                />
              )}
              <ChoiceField
                form={form}
                name="language"
                label={t('staffClients.record.language')}
                options={LANGUAGES.map((value) => ({ value, label: nameOf(value) }))}
              />
            </>
          )}
        </>
      )}
    </FormSheet>
  );
};

export default ClientSheet;
