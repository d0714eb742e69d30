import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import Button from '../../../components/buttons/Button';
import Notice from '../../../components/feedback/Notice';
import ExpiredIdNotice from '../../shared/domiciliation/ExpiredIdNotice';
import SendIdSheet from './SendIdSheet';

/** Asks for an ID when the one in the dossier has expired, or when the centre knows of none. */
const IdRequest = ({ file }) => {
  const { t } = useTranslation();
  const [isSending, setSending] = useState(false);
  const button = (
    <Button small label={t('domiciliation.identity.action')} onPress={() => setSending(true)} />
  );

  return (
    <>
      {file.can_send_id && (
        <ExpiredIdNotice file={file} audience="client">
          {button}
        </ExpiredIdNotice>
      )}
      {file.can_send_id && !file.id_expires_on && (
        <Notice text={t('domiciliation.identity.missing')}>{button}</Notice>
      )}
      {isSending && <SendIdSheet file={file} onClose={() => setSending(false)} />}
    </>
  );
};

export default IdRequest;
