import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import Button from '../../../components/buttons/Button';
import Card from '../../../components/cards/Card';
import Menu from '../../../components/cards/Menu';
import MenuRow from '../../../components/cards/MenuRow';
import BottomBar from '../../../components/layout/BottomBar';
import Row from '../../../components/layout/Row';
import ScrollBody from '../../../components/layout/ScrollBody';
import IconText from '../../../components/text/IconText';
import Text from '../../../components/text/Text';
import { space } from '../../../constants/theme';
import { useViewer } from '../../../lib/home';
import Envelope from './Envelope';
import OnRequestNotice from './OnRequestNotice';
import PlanOffer from './PlanOffer';

const BENEFITS = {
  address: 'ribbon-outline',
  mail: 'mail-unread-outline',
  signing: 'create-outline',
};

/** The first visit: what the service gives, where, and at what price. */
const Welcome = ({ query, onStart }) => {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const centre = useViewer().data?.centre;
  const { plans } = query.data;
  const isOnSale = plans.length > 0;
  const write = () => navigation.navigate('NewThread', { subject: t('domiciliation.title') });

  return (
    <>
      <ScrollBody query={query} tabIndex={0}>
        <Envelope
          heading={
            <Text variant="heading" color="inverse" role="heading">
              {t('domiciliation.welcome.title')}
            </Text>
          }
          corner={
            <Text variant="overline" color="lagoon">
              {t('domiciliation.welcome.seat')}
            </Text>
          }
          name={t('domiciliation.welcome.yourCompany')}
          address={centre?.address ?? centre?.name}
        />
        {isOnSale ? (
          <Row wrap align="stretch">
            {plans.map((offer) => (
              <Card key={offer.plan} style={styles.plan}>
                <PlanOffer offer={offer} />
              </Card>
            ))}
          </Row>
        ) : (
          <OnRequestNotice />
        )}
        <Menu>
          {Object.entries(BENEFITS).map(([benefit, icon]) => (
            <MenuRow
              key={benefit}
              icon={icon}
              tone="lagoon"
              label={t(`domiciliation.welcome.${benefit}.label`)}
              detail={t(`domiciliation.welcome.${benefit}.detail`)}
            />
          ))}
        </Menu>
        <IconText icon="time-outline">{t('domiciliation.plan.terms')}</IconText>
        {Boolean(centre?.approval_number) && (
          <IconText icon="shield-checkmark-outline">
            {t('domiciliation.welcome.approval', { approval: centre.approval_number })}
          </IconText>
        )}
      </ScrollBody>
      <BottomBar>
        {isOnSale ? (
          <Button label={t('domiciliation.welcome.start')} onPress={onStart} />
        ) : (
          <Button icon="chatbubbles-outline" label={t('domiciliation.write')} onPress={write} />
        )}
      </BottomBar>
    </>
  );
};

const styles = StyleSheet.create({ plan: { flexGrow: 1, minWidth: '46%', padding: space.md } });

export default Welcome;
