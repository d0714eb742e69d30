import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import ActionButton from '../../../../components/buttons/ActionButton';
import Menu from '../../../../components/cards/Menu';
import MenuRow from '../../../../components/cards/MenuRow';
import Notice from '../../../../components/feedback/Notice';
import Sheet from '../../../../components/modals/Sheet';
import { useClosingAction } from '../../../../components/modals/useClosingAction';
import { deleteClosure } from '../../../../lib/staffClosures';
import { slotWithHours } from '../../../shared/rooms/slotWords';

/** A blocked slot: its note, an invoice for whoever uses it, and the way to lift it. */
const BlockedSheet = ({ room, day, closure, onClose }) => {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const remove = useClosingAction(() => deleteClosure(closure.id), {
    label: t('staffRooms.blocks.remove'),
    done: t('staffRooms.blocks.removed'),
    onClose,
  });
  const invoice = () => {
    onClose();
    navigation.navigate('StaffNewInvoice', closure.line);
  };

  return (
    <Sheet
      title={t('staffRooms.blocks.done')}
      subtitle={t('staffRooms.agenda.roomOnDay', { room: room.name, date: day.date })}
      onClose={onClose}
      footer={
        <ActionButton action={remove} variant="danger" label={t('staffRooms.blocks.remove')} />
      }
    >
      <Notice
        tone="lagoon"
        icon="lock-closed"
        title={slotWithHours(closure.slot)}
        text={closure.reason}
      />
      <Menu>
        <MenuRow
          icon="receipt-outline"
          tone="warning"
          label={t('staffRooms.blocks.invoice')}
          detail={t('staffRooms.blocks.invoiceHint', { amount: closure.line.unitCents })}
          onPress={invoice}
        />
      </Menu>
    </Sheet>
  );
};

export default BlockedSheet;
