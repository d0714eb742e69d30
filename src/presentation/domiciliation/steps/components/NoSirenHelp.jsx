import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import Button from '../../../../components/buttons/Button';
import Menu from '../../../../components/cards/Menu';
import MenuRow from '../../../../components/cards/MenuRow';
import Sheet from '../../../../components/modals/Sheet';
import Text from '../../../../components/text/Text';

const STAGES = {
  write: 'chatbubbles-outline',
  register: 'ribbon-outline',
  apply: 'business-outline',
};

/** For a founder whose company is not registered yet. The message names what `form` holds so far. */
const NoSirenHelp = ({ form }) => {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const [isOpen, setOpen] = useState(false);

  const write = () => {
    const company = form.getValues(['legalName', 'legalForm']).join(' ').trim();
    setOpen(false);
    navigation.navigate('NewThread', {
      subject: t('domiciliation.noSiren.subject'),
      body: t('domiciliation.noSiren.body', { company: company && ` (${company})` }),
    });
  };

  return (
    <>
      <Button
        small
        variant="secondary"
        icon="help-circle-outline"
        label={t('domiciliation.noSiren.action')}
        onPress={() => setOpen(true)}
      />
      {isOpen && (
        <Sheet
          title={t('domiciliation.noSiren.title')}
          onClose={() => setOpen(false)}
          footer={
            <Button icon="chatbubbles-outline" label={t('domiciliation.write')} onPress={write} />
          }
        >
          <Text color="secondary">{t('domiciliation.noSiren.text')}</Text>
          <Menu>
            {Object.entries(STAGES).map(([stage, icon]) => (
              <MenuRow
                key={stage}
                icon={icon}
                tone="lagoon"
                label={t(`domiciliation.noSiren.stages.${stage}.label`)}
                detail={t(`domiciliation.noSiren.stages.${stage}.detail`)}
              />
            ))}
          </Menu>
        </Sheet>
      )}
    </>
  );
};

export default NoSirenHelp;
