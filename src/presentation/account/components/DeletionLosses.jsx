import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import Button from '../../../components/buttons/Button';
import Menu from '../../../components/cards/Menu';
import MenuRow from '../../../components/cards/MenuRow';
import Notice from '../../../components/feedback/Notice';
import Stack from '../../../components/layout/Stack';
import { lossesOf } from './lossesOf';

const DeletionLosses = ({ preview }) => {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const losses = lossesOf(preview);

  return (
    losses.length > 0 && (
      <Stack gap="sm">
        <Menu title={t('account.deletion.givenUp')}>
          {losses.map(({ kind, count, ...look }) => (
            <MenuRow
              key={kind}
              label={t(`account.deletion.${kind}.label`, { count })}
              detail={t(`account.deletion.${kind}.fate`)}
              {...look}
            />
          ))}
        </Menu>
        {preview.refundable_bookings > 0 && (
          <Notice
            tone="warning"
            text={t('account.deletion.cancelFirst', { count: preview.refundable_bookings })}
          >
            <Button
              variant="link"
              label={t('account.deletion.seeBookings')}
              onPress={() => navigation.popTo('Tabs', { screen: 'Bookings' })}
            />
          </Notice>
        )}
      </Stack>
    )
  );
};

export default DeletionLosses;
