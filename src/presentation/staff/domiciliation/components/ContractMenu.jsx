import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import Menu from '../../../../components/cards/Menu';
import MenuRow from '../../../../components/cards/MenuRow';

/** What staff do to a contract now and then. `onChoose` gets the name of the task. */
const ContractMenu = ({ file, onChoose }) => {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const rows = [
    file.can_attach_copy && {
      task: 'copy',
      icon: 'attach',
      label: t(
        file.contract_pdf_key ? 'domiciliation.paper.replace' : 'domiciliation.paper.attach',
      ),
    },
    file.can_correct && {
      task: 'correct',
      icon: 'create-outline',
      label: t('domiciliation.paper.correct'),
      onPress: () => navigation.navigate('StaffContract', { fileId: file.id }),
    },
    file.can_record_id && {
      task: 'identity',
      icon: 'id-card-outline',
      label: t('domiciliation.identity.title'),
      detail: file.id_expires_on
        ? t('domiciliation.identity.until', { day: file.id_expires_on })
        : t('domiciliation.identity.noDay'),
    },
    file.can_record_termination && {
      task: 'termination',
      icon: 'exit-outline',
      tone: 'warning',
      label: t(`domiciliation.termination.${file.ends_on ? 'withdraw' : 'give'}.action`),
    },
    file.can_end && {
      task: 'end',
      icon: 'stop-circle-outline',
      tone: 'danger',
      label: t('domiciliation.end.action'),
    },
    file.can_remove && {
      task: 'remove',
      icon: 'trash-outline',
      tone: 'danger',
      label: t('domiciliation.removal.action'),
    },
  ].filter(Boolean);

  return (
    rows.length > 0 && (
      <Menu>
        {rows.map(({ task, ...row }) => (
          <MenuRow key={task} onPress={() => onChoose(task)} {...row} />
        ))}
      </Menu>
    )
  );
};

export default ContractMenu;
