import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import Card from '../../../../components/cards/Card';
import MenuRow from '../../../../components/cards/MenuRow';
import Text from '../../../../components/text/Text';

const STEPS = [
  { step: 'identity', icon: 'business-outline', route: 'StaffSettings' },
  { step: 'contact', icon: 'call-outline', route: 'StaffSettings' },
  { step: 'bank', icon: 'card-outline', route: 'StaffSettings' },
  { step: 'room', icon: 'easel-outline', route: 'StaffRooms' },
];

/** Leads a new centre to its first booking, then goes away. */
const SetupGuide = ({ setup }) => {
  const { t } = useTranslation();
  const navigation = useNavigation();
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
                  onPress: () => navigation.navigate(route),
                })}
          />
        ))}
      </View>
    </Card>
  );
};

export default SetupGuide;
