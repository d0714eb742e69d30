import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import ActionButton from '../../../../components/buttons/ActionButton';
import BottomBar from '../../../../components/layout/BottomBar';
import ScrollBody from '../../../../components/layout/ScrollBody';
import Stack from '../../../../components/layout/Stack';
import Text from '../../../../components/text/Text';
import { useFileAction } from '../../../../lib/domiciliation';
import { nextStepOf, STEPS, useStepIndex } from '../steps';

const REVIEW = STEPS.at(-1);

/** Saves a step with `perform(values)`, then goes on: straight to the review once all are filled. */
const StepForm = ({ form, title, text, perform, children }) => {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const following = STEPS[useStepIndex() + 1];
  const save = useFileAction(perform, (file) => {
    const params = { fileId: file.id };
    form.discardDraft();
    navigation.setParams(params);
    navigation.navigate((nextStepOf(file) === REVIEW ? REVIEW : following).route, params, {
      pop: true,
    });
  });

  return (
    <>
      <ScrollBody>
        <Stack gap="xs">
          <Text variant="heading" role="heading">
            {title}
          </Text>
          <Text color="secondary">{text}</Text>
        </Stack>
        {children}
      </ScrollBody>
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
