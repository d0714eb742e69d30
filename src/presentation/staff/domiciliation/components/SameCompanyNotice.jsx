import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import Menu from '../../../../components/cards/Menu';
import MenuRow from '../../../../components/cards/MenuRow';
import Notice from '../../../../components/feedback/Notice';
import FilePill from '../../../shared/domiciliation/FilePill';

const SameCompanyNotice = ({ others }) => {
  const { t } = useTranslation();
  const navigation = useNavigation();
  if (others.length === 0) return null;

  const kind = others[0].is_running ? 'running' : 'pending';
  return (
    <Notice
      tone={kind === 'running' ? 'danger' : 'warning'}
      title={t(`domiciliation.sameCompany.${kind}`)}
      text={t('domiciliation.sameCompany.text')}
    >
      <Menu>
        {others.map(({ id, legal_name: name, status, client }) => (
          <MenuRow
            key={id}
            icon="business"
            tone="lagoon"
            label={name}
            detail={client?.full_name}
            pill={<FilePill status={status} />}
            onPress={() => navigation.push('StaffDomiciliation', { fileId: id })}
          />
        ))}
      </Menu>
    </Notice>
  );
};

export default SameCompanyNotice;
