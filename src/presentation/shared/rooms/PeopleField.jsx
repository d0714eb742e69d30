import { useTranslation } from 'react-i18next';

import IconButton from '../../../components/buttons/IconButton';
import TextField from '../../../components/inputs/TextField';
import Row from '../../../components/layout/Row';

/** A head count up to `max`, typed or stepped. */
const PeopleField = ({ form, name, max, ...props }) => {
  const { t } = useTranslation();
  const add = (step) => {
    const people = Math.min((parseInt(form.getValues(name), 10) || 0) + step, max);
    form.setValue(name, people > 0 ? String(people) : '', { shouldValidate: true });
  };
  return (
    <TextField
      form={form}
      name={name}
      kind="digits"
      icon="people-outline"
      label={t('rooms.need.people')}
      trailing={
        <Row gap="xs">
          <IconButton
            variant="secondary"
            icon="remove"
            label={t('rooms.need.fewer')}
            onPress={() => add(-1)}
          />
          <IconButton
            variant="secondary"
            icon="add"
            label={t('rooms.need.more')}
            onPress={() => add(1)}
          />
        </Row>
      }
      {...props}
    />
  );
};

export default PeopleField;
