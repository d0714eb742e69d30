import { useTranslation } from 'react-i18next';

import Button from '../../../components/buttons/Button';
import Menu from '../../../components/cards/Menu';
import CheckRow from '../../../components/inputs/CheckRow';
import TextField from '../../../components/inputs/TextField';
import Row from '../../../components/layout/Row';
import Sheet from '../../../components/modals/Sheet';
import { toggled } from '../../../utils/toggled';
import PeopleField from './PeopleField';
import Total from './Total';
import { needsPeople } from './orderForm';
import { describeExtraPrice } from './slotWords';

/** An order's extras, head count and note. They count as soon as they are ticked or typed. */
const ExtrasSheet = ({ order }) => {
  const { t } = useTranslation();
  const { form, calendar } = order;
  const { room, extras } = calendar;
  const close = () => order.setEditingExtras(false);
  const finish = async () => {
    if (await form.trigger(['people', 'note'], { shouldFocus: true })) close();
  };
  const toggle = (id) => {
    form.setValue('extraIds', toggled(form.getValues('extraIds'), id));
    form.clearErrors('people');
  };

  return (
    <Sheet
      title={t('rooms.extras.title')}
      subtitle={order.several ? t('rooms.extras.eachDate') : room.name}
      onClose={close}
      footer={
        <Row wrap>
          <Total price={order.price} />
          <Button fill label={t('common.done')} onPress={finish} />
        </Row>
      }
    >
      <PeopleField
        form={form}
        name="people"
        max={room.capacity}
        optional={!needsPeople(order.extras)}
        hint={t('rooms.extras.capacity', { count: room.capacity })}
      />
      {extras.length > 0 && (
        <Menu title={t('rooms.extras.open', { count: 0 })}>
          {extras.map(({ id, name, ...extra }) => (
            <CheckRow
              key={id}
              label={name}
              detail={describeExtraPrice(extra)}
              checked={order.options.extra_ids.includes(id)}
              onChange={() => toggle(id)}
            />
          ))}
        </Menu>
      )}
      <TextField
        form={form}
        name="note"
        label={t('rooms.extras.note')}
        placeholder={t('rooms.extras.noteExample')}
        hint={t('rooms.extras.noteHint')}
        optional
        multiline
      />
    </Sheet>
  );
};

export default ExtrasSheet;
