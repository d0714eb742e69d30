import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import Button from '../../../../components/buttons/Button';
import Card from '../../../../components/cards/Card';
import Text from '../../../../components/text/Text';
import { useInvitationCounts } from '../../../../lib/staffImport';
import InviteDialog from '../../../shared/invitations/InviteDialog';

/** It shows only while some clients with an address have no login. */
const InvitationsCard = () => {
  const { t } = useTranslation();
  const [isAsking, setAsking] = useState(false);
  const { to_invite: toInvite = 0, invited = 0 } = useInvitationCounts().data ?? {};
  if (toInvite + invited === 0) return null;

  return (
    <Card icon="paper-plane-outline" title={t('import.invitations.title')}>
      {toInvite > 0 && <Text>{t('import.invitations.toInvite', { count: toInvite })}</Text>}
      {invited > 0 && (
        <Text color="secondary">{t('import.invitations.invited', { count: invited })}</Text>
      )}
      {toInvite > 0 && (
        <Button
          small
          variant="secondary"
          label={t('import.invitations.action')}
          onPress={() => setAsking(true)}
        />
      )}
      {isAsking && (
        <InviteDialog
          title={t('import.invitations.question', { count: toInvite })}
          onClose={() => setAsking(false)}
        />
      )}
    </Card>
  );
};

export default InvitationsCard;
