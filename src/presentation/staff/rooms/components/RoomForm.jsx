import { useState } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import ActionButton from '../../../../components/buttons/ActionButton';
import Button from '../../../../components/buttons/Button';
import Notice from '../../../../components/feedback/Notice';
import FormBody from '../../../../components/forms/FormBody';
import CheckField from '../../../../components/inputs/CheckField';
import TextField from '../../../../components/inputs/TextField';
import BottomBar from '../../../../components/layout/BottomBar';
import { useAction } from '../../../../lib/core/useAction';
import { useEditForm } from '../../../../lib/core/useEditForm';
import { useViewer } from '../../../../lib/home';
import { saveRoom } from '../../../../lib/staffRooms';
import { equipmentLook } from '../../../shared/rooms/equipment';
import SettingsSheet from '../../../shared/settings/SettingsSheet';
import EquipmentField from './EquipmentField';
import PhotoField from './PhotoField';
import { doubtsAbout, roomSchema, roomValues, withTypedEquipment } from './roomSchema';

const RoomForm = ({ room, others, onSaved }) => {
  const { t } = useTranslation();
  const centre = useViewer().data?.centre;
  const [askingIdentity, setAskingIdentity] = useState(false);
  const form = useEditForm(roomSchema, room, roomValues, `room:${room?.id ?? 'new'}`, {
    describe: { equipment: (items) => items.map((item) => equipmentLook(item).label).join(', ') },
  });
  const doubts = doubtsAbout(useWatch({ control: form.control }), others);

  const save = useAction(
    (values, write) => saveRoom({ id: room?.id, ...withTypedEquipment(values) }, write),
    {
      form,
      label: room?.name ?? t('staffRooms.rooms.new'),
      done: (saved) => [t('staffRooms.rooms.saved'), saved.name],
      onSuccess: () => onSaved(),
      onError: ({ code }) => setAskingIdentity(code === 'seller_identity_missing'),
    },
  );

  const field = (name) => ({ form, name, label: t(`staffRooms.rooms.form.${name}`) });

  return (
    <>
      <FormBody form={form}>
        {centre?.has_seller_identity === false && (
          <Notice tone="warning" text={t('staffRooms.rooms.form.identityFirst')}>
            <Button
              small
              label={t('staffRooms.rooms.form.fillIdentity')}
              onPress={() => setAskingIdentity(true)}
            />
          </Notice>
        )}
        <PhotoField {...field('photo')} />
        <TextField {...field('name')} />
        {doubts.name && (
          <Notice role="status" tone="warning" text={t('staffRooms.rooms.form.sameName')} />
        )}
        <TextField {...field('capacity')} kind="digits" unit={t('staffRooms.rooms.form.people')} />
        <TextField {...field('halfDayPrice')} kind="amount" unit={t('centre.units.eurosHt')} />
        <TextField
          {...field('dayPrice')}
          kind="amount"
          unit={t('centre.units.eurosHt')}
          hint={room && t('staffRooms.rooms.form.priceHint')}
        />
        {doubts.dayPrice && (
          <Notice role="status" tone="warning" text={t('staffRooms.rooms.form.cheapDay')} />
        )}
        <TextField {...field('description')} optional multiline />
        <EquipmentField {...field('equipment')} typedName="otherEquipment" />
        <CheckField {...field('active')} detail={t('staffRooms.rooms.form.activeHint')} />
      </FormBody>
      <BottomBar>
        <ActionButton
          action={save}
          label={t('common.save')}
          onPress={form.handleSubmit(save.run)}
        />
      </BottomBar>
      {askingIdentity && centre && (
        <SettingsSheet
          section="identity"
          centre={centre}
          onSaved={save.reset}
          onClose={() => setAskingIdentity(false)}
        />
      )}
    </>
  );
};

export default RoomForm;
