import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { mixed, string } from 'yup';

import ActionButton from '../../../../components/buttons/ActionButton';
import FileField from '../../../../components/files/FileField';
import FormBody from '../../../../components/forms/FormBody';
import ChoiceField from '../../../../components/inputs/ChoiceField';
import DateField from '../../../../components/inputs/DateField';
import TextField from '../../../../components/inputs/TextField';
import BottomBar from '../../../../components/layout/BottomBar';
import { MAX_LENGTH } from '../../../../constants/limits';
import { useAction } from '../../../../lib/core/useAction';
import { useEditForm } from '../../../../lib/core/useEditForm';
import { useViewer } from '../../../../lib/home';
import { addPaperContract, correctPaperContract } from '../../../../lib/staffDomiciliation';
import { formatMoneyInput } from '../../../../utils/format';
import { amountRule, optionalText, REQUIRED } from '../../../../utils/rules';
import ClientField from '../../../shared/clients/ClientField';
import CompanyFields, {
  companySchema,
  companyValuesOf,
} from '../../../shared/domiciliation/CompanyFields';
import { planWord, PLANS } from '../../../shared/domiciliation/fileFacts';

const schema = companySchema.shape({
  client: mixed().required(REQUIRED),
  legalForm: optionalText(MAX_LENGTH.name),
  managerName: optionalText(MAX_LENGTH.name),
  plan: string(),
  price: amountRule().required(REQUIRED),
  activatedOn: string().required(REQUIRED),
  nextRenewal: string().nullable(),
  copy: mixed().nullable(),
});

const valuesOf = (file) => ({
  ...companyValuesOf(file),
  client: file?.client ?? null,
  plan: file?.plan ?? PLANS[0],
  price: formatMoneyInput(file?.price_cents),
  activatedOn: file?.activated_on ?? null,
  nextRenewal: file?.next_renewal ?? null,
  copy: null,
});

const PaperContractForm = ({ file, client }) => {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const today = useViewer().data?.today;
  const form = useEditForm(schema, file, valuesOf, `paper-contract:${file?.id ?? 'new'}`, {
    given: client && { client },
    describe: { plan: planWord },
  });
  const save = useAction(file ? correctPaperContract : addPaperContract, {
    form,
    label: t('domiciliation.paper.title'),
    done: t('domiciliation.paper.saved'),
    onSuccess: ({ id }) => navigation.popTo('StaffDomiciliation', { fileId: id }),
  });

  return (
    <>
      <FormBody form={form}>
        {!file && <ClientField form={form} name="client" />}
        <CompanyFields
          form={form}
          optional={['legalForm', 'managerName']}
          managerHint={t('domiciliation.paper.managerHint')}
        />
        <ChoiceField
          form={form}
          name="plan"
          label={t('domiciliation.steps.plan')}
          options={PLANS.map((value) => ({ value, label: planWord(value) }))}
        />
        <TextField
          form={form}
          name="price"
          kind="amount"
          label={t('import.fields.price_cents')}
          hint={t('domiciliation.paper.priceHint')}
        />
        <DateField
          form={form}
          name="activatedOn"
          label={t('import.fields.activated_on')}
          max={today}
        />
        <DateField
          form={form}
          name="nextRenewal"
          label={t('import.fields.next_renewal')}
          hint={t('domiciliation.paper.renewalHint')}
          min={today}
          optional
        />
        {!file && (
          <FileField
            form={form}
            name="copy"
            label={t('domiciliation.paper.copy')}
            uploading={save.busy}
            optional
          />
        )}
      </FormBody>
      <BottomBar>
        <ActionButton
          action={save}
          label={t('domiciliation.paper.save')}
          onPress={form.handleSubmit(save.run)}
        />
      </BottomBar>
    </>
  );
};

export default PaperContractForm;
