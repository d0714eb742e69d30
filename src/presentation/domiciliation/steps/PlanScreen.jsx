import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { object, string } from 'yup';

import Field from '../../../components/inputs/Field';
import Stack from '../../../components/layout/Stack';
import IconText from '../../../components/text/IconText';
import { useSchemaForm } from '../../../lib/core/useSchemaForm';
import { savePlan } from '../../../lib/domiciliation';
import { message } from '../../../utils/rules';
import OnRequestNotice from '../components/OnRequestNotice';
import PlanChoice from './components/PlanChoice';
import StepForm from './components/StepForm';
import StepScreen from './components/StepScreen';

const schema = object({ plan: string().required(message('errors.plan_unavailable')) });

const PlanForm = ({ file }) => {
  const { t } = useTranslation();
  const { plans } = file.draft;
  const chosen = plans.find((offer) => offer.plan === file.plan) ?? plans[0];
  const form = useSchemaForm(schema, { plan: chosen?.plan }, `domiciliation-plan:${file.id}`);
  const { field, fieldState } = useController({ control: form.control, name: 'plan' });

  return (
    <StepForm
      form={form}
      title={t('domiciliation.plan.title')}
      text={t('domiciliation.plan.text')}
      perform={({ plan }, write) => savePlan(file.id, plan, write)}
    >
      <Field error={fieldState.error?.message}>
        <Stack role="radiogroup" aria-label={t('domiciliation.steps.plan')}>
          {plans.map((offer) => (
            <PlanChoice
              key={offer.plan}
              offer={offer}
              selected={field.value === offer.plan}
              onPress={() => field.onChange(offer.plan)}
            />
          ))}
        </Stack>
      </Field>
      {plans.length === 0 && <OnRequestNotice />}
      <IconText icon="time-outline">{t('domiciliation.plan.terms')}</IconText>
    </StepForm>
  );
};

const PlanScreen = () => <StepScreen>{(file) => <PlanForm file={file} />}</StepScreen>;

export default PlanScreen;
