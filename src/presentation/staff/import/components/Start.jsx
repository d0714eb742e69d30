import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import ActionButton from '../../../../components/buttons/ActionButton';
import Card from '../../../../components/cards/Card';
import Menu from '../../../../components/cards/Menu';
import MenuRow from '../../../../components/cards/MenuRow';
import ErrorNotice from '../../../../components/feedback/ErrorNotice';
import BottomBar from '../../../../components/layout/BottomBar';
import ScrollBody from '../../../../components/layout/ScrollBody';
import IconBadge from '../../../../components/pills/IconBadge';
import IconText from '../../../../components/text/IconText';
import Text from '../../../../components/text/Text';
import { MAX_IMPORT_ROWS } from '../../../../constants/limits';
import { useAction } from '../../../../lib/core/useAction';
import { pickSpreadsheet, shareTemplate } from '../../../../lib/staffImport';
import InvitationsCard from './InvitationsCard';

const PROMISES = {
  preview: 'eye-outline',
  terms: 'pricetag-outline',
  quiet: 'notifications-off-outline',
};

const Start = ({ onPick }) => {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const template = useAction(shareTemplate, { refresh: false });
  const pick = useAction(pickSpreadsheet, {
    refresh: false,
    onSuccess: (source) => source && onPick(source),
  });

  return (
    <>
      <ScrollBody>
        <Card>
          <IconBadge icon="people" tone="lagoon" size="lg" />
          <Text variant="section" role="heading">
            {t('import.start.title')}
          </Text>
          <Text color="secondary">{t('import.start.text', { max: MAX_IMPORT_ROWS })}</Text>
          {Object.entries(PROMISES).map(([name, icon]) => (
            <IconText key={name} icon={icon} color="lagoon">
              {t(`import.start.promises.${name}`)}
            </IconText>
          ))}
        </Card>
        <Menu>
          <MenuRow
            icon="download-outline"
            label={t('import.template.label')}
            detail={t('import.template.detail')}
            onPress={() => template.run()}
          />
          <MenuRow
            icon="create-outline"
            tone="lagoon"
            label={t('import.byHand.label')}
            detail={t('import.byHand.detail')}
            onPress={() => navigation.navigate('StaffContract')}
          />
        </Menu>
        <ErrorNotice error={template.error} />
        <InvitationsCard />
      </ScrollBody>
      <BottomBar>
        <ActionButton action={pick} icon="folder-open-outline" label={t('import.start.choose')} />
      </BottomBar>
    </>
  );
};

export default Start;
