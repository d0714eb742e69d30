import { useTranslation } from 'react-i18next';

import Hero from '../../components/brand/Hero';
import Logo from '../../components/brand/Logo';
import Row from '../../components/layout/Row';
import Screen from '../../components/layout/Screen';
import ScrollBody from '../../components/layout/ScrollBody';
import Stack from '../../components/layout/Stack';
import QueryView from '../../components/lists/QueryView';
import Text from '../../components/text/Text';
import { useHome } from '../../lib/home';
import { inReunion } from '../../utils/time';
import NextStall from '../shared/popup/NextStall';
import Alerts from './components/Alerts';
import NextBooking from './components/NextBooking';
import Tiles from './components/Tiles';

const EVENING_HOUR = 18;

const HomeScreen = () => {
  const { t } = useTranslation();
  const home = useHome();
  const { now, profile, centre } = home.data ?? {};
  const greeting = now && inReunion(now).hour() >= EVENING_HOUR ? 'home.goodEvening' : 'home.hello';

  return (
    <Screen
      header={
        <Hero>
          <Row>
            <Stack gap="xxs" fill>
              <Text variant="caption" color="inverseSoft" numberOfLines={1}>
                {centre?.name ?? t('common.appName')}
              </Text>
              <Text variant="heading" color="inverse" role="heading" numberOfLines={2}>
                {profile
                  ? t(greeting, { name: profile.full_name.split(' ')[0] })
                  : t('home.welcome')}
              </Text>
            </Stack>
            <Logo size="lg" />
          </Row>
        </Hero>
      }
    >
      <QueryView query={home}>
        {(data) => (
          <ScrollBody query={home}>
            <NextBooking home={data} />
            <Alerts alerts={data.alerts} serverNow={now} receivedAt={home.dataUpdatedAt} />
            {data.next_stall && <NextStall stall={data.next_stall} />}
            <Tiles home={data} />
          </ScrollBody>
        )}
      </QueryView>
    </Screen>
  );
};

export default HomeScreen;
