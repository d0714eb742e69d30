import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { useState } from 'react';

import ScrollBody from '../layout/ScrollBody';
import DiscardDialog from './DiscardDialog';
import DraftNotice from './DraftNotice';

/** The ScrollBody of a screen that holds `form`: it marks a restored draft and guards an edit. */
const FormBody = ({ form, children, ...body }) => {
  const navigation = useNavigation();
  const [exit, setExit] = useState(null);
  // A save leaves the screen before it has rendered again, so the form is asked once more.
  usePreventRemove(form.isEdited, ({ data }) =>
    form.hasUnsavedEdit() ? setExit(data.action) : navigation.dispatch(data.action),
  );

  return (
    <>
      <ScrollBody {...body}>
        <DraftNotice form={form} />
        {children}
      </ScrollBody>
      {exit && (
        <DiscardDialog
          form={form}
          onDiscarded={() => navigation.dispatch(exit)}
          onClose={() => setExit(null)}
        />
      )}
    </>
  );
};

export default FormBody;
