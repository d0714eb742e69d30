import { useTranslation } from 'react-i18next';
import { boolean, object, string } from 'yup';

import ActionButton from '../../../components/buttons/ActionButton';
import CheckField from '../../../components/inputs/CheckField';
import Sheet from '../../../components/modals/Sheet';
import { useAction } from '../../../lib/core/useAction';
import { useSchemaForm } from '../../../lib/core/useSchemaForm';
import { signContract } from '../../../lib/domiciliation';
import { message } from '../../../utils/rules';
import SignatureField from './SignatureField';

const schema = object({
  signature: string().required(message('errors.signature_empty')),
  consent: boolean().isTrue(message('errors.consent_required')),
});

/** It keeps no draft: a signature and a consent hold only for the contract on screen. */
const SignSheet = ({ file, onClose }) => {
  const { t, i18n } = useTranslation();
  const form = useSchemaForm(schema, { signature: '', consent: false });
  const sign = useAction(
    ({ signature }, write) =>
      signContract(
        {
          fileId: file.id,
          contractSha256: file.contract_sha256,
          consentLanguage: i18n.language,
          signature,
        },
        write,
      ),
    {
      key: `domiciliation-sign:${file.id}`,
      label: t('domiciliation.signing.title'),
      done: t('domiciliation.signing.done'),
    },
  );

  return (
    <Sheet
      title={t('domiciliation.signing.title')}
      onClose={onClose}
      footer={
        <>
          {/* Outside the part that scrolls, which would otherwise take a downward stroke for a scroll. */}
          <SignatureField form={form} name="signature" />
          <ActionButton
            action={sign}
            label={t('domiciliation.signing.confirm')}
            onPress={form.handleSubmit(sign.run)}
          />
        </>
      }
    >
      <CheckField form={form} name="consent" label={file.consent_texts[i18n.language]} />
    </Sheet>
  );
};

export default SignSheet;
