import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import ActionButton from '../../../../components/buttons/ActionButton';
import FormBody from '../../../../components/forms/FormBody';
import BottomBar from '../../../../components/layout/BottomBar';
import Stack from '../../../../components/layout/Stack';
import Text from '../../../../components/text/Text';
import { useAction } from '../../../../lib/core/useAction';
import { nextStepOf, STEPS, useStepIndex } from '../steps';

const REVIEW = STEPS.at(-1);

/** Saves a step with `perform`, then goes on: straight to the review once all are filled. */
const StepForm = ({ form, title, text, perform, children }) => {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const following = STEPS[useStepIndex() + 1];
  const save = useAction(perform, {
    form,
    label: title,
    onSuccess: (file) => {
      const params = { fileId: file.id };
      navigation.setParams(params);
      navigation.navigate((nextStepOf(file) === REVIEW ? REVIEW : following).route, params, {
        pop: true,
      });
    },
  });

  return (
    <>
      <FormBody form={form}>
        <Stack gap="xs">
          <Text variant="heading" role="heading">
            {title}
          </Text>
          <Text color="secondary">{text}</Text>
        </Stack>
        {children}
      </FormBody>
      <BottomBar>
        <ActionButton
          action={save}
          label={t('common.continue')}
          onPress={form.handleSubmit(save.run)}
        />
      </BottomBar>
    </>
  );
};

export default StepForm;
