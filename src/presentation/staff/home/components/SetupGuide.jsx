import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import Card from '../../../../components/cards/Card';
import MenuRow from '../../../../components/cards/MenuRow';
import Text from '../../../../components/text/Text';
import { useViewer } from '../../../../lib/home';
import SettingsSheet from '../../../shared/settings/SettingsSheet';

// A step without a route is the section of the settings that has its name.
const STEPS = [
  { step: 'identity', icon: 'business-outline' },
  { step: 'contact', icon: 'call-outline' },
  { step: 'bank', icon: 'card-outline' },
  { step: 'room', icon: 'easel-outline', route: 'StaffRoom' },
];

/** Leads a new centre to its first booking, then goes away. */
const SetupGuide = ({ setup }) => {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const centre = useViewer().data?.centre;
  const [section, setSection] = useState(null);
  const count = STEPS.filter(({ step }) => !setup[step]).length;
  if (count === 0) return null;

  return (
    <Card stripe="primary">
      <View>
        <Text variant="section" role="heading">
          {t('staff.setup.title')}
        </Text>
        <Text color="secondary">{t('staff.setup.left', { count })}</Text>
      </View>
      <View>
        {STEPS.map(({ step, icon, route }) => (
          <MenuRow
            key={step}
            label={t(`staff.setup.${step}.label`)}
            {...(setup[step]
              ? { icon: 'checkmark', tone: 'success', detail: t('common.done') }
              : {
                  icon,
                  detail: t(`staff.setup.${step}.detail`),
                  onPress: () => (route ? navigation.navigate(route) : setSection(step)),
                })}
          />
        ))}
      </View>
      {section && centre && (
        <SettingsSheet section={section} centre={centre} onClose={() => setSection(null)} />
      )}
    </Card>
  );
};

export default SetupGuide;
