import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { array, object } from 'yup';

import ActionButton from '../../../components/buttons/ActionButton';
import Card from '../../../components/cards/Card';
import FormBody from '../../../components/forms/FormBody';
import TextField from '../../../components/inputs/TextField';
import BottomBar from '../../../components/layout/BottomBar';
import IconText from '../../../components/text/IconText';
import Text from '../../../components/text/Text';
import { MAX_LENGTH, MAX_SUBMITTED_DOCUMENTS } from '../../../constants/limits';
import { useAction } from '../../../lib/core/useAction';
import { useSchemaForm } from '../../../lib/core/useSchemaForm';
import { submitApplication } from '../../../lib/popup';
import { message, optionalText, requiredText } from '../../../utils/rules';
import CategoryField from '../../shared/popup/CategoryField';
import EventFacts from '../../shared/popup/EventFacts';
import EventRules from '../../shared/popup/EventRules';
import BillingOffer from './BillingOffer';
import DocumentsField from './DocumentsField';
import Obstacle, { findObstacle } from './Obstacle';
import WantedSpot from './WantedSpot';

const schema = object({
  brandName: requiredText(MAX_LENGTH.name),
  category: requiredText(MAX_LENGTH.name),
  description: optionalText(MAX_LENGTH.description),
  documentIds: array().max(
    MAX_SUBMITTED_DOCUMENTS,
    message('errors.too_many_attached', { max: MAX_SUBMITTED_DOCUMENTS }),
  ),
});

const startingValues = (last) => ({
  brandName: last?.brand_name ?? '',
  category: last?.category ?? '',
  description: last?.description ?? '',
  documentIds: last?.document_ids ?? [],
});

const ApplicationForm = ({ map, spotId, hold }) => {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { event, last_details: last } = map;
  const spot = map.spots.find(({ id }) => id === spotId);
  // The draft belongs to the event, so it follows the client to another spot.
  const form = useSchemaForm(schema, startingValues(last), `application:${event.id}`);

  const submit = useAction((values, write) => submitApplication(spot, values, write), {
    form,
    label: t('popup.form.submit'),
    done: [t('popup.form.sent'), t('popup.form.sentHint')],
    onSuccess: () => navigation.replace('Applications'),
  });

  // The refreshed map can show the application before its own reply does.
  const obstacle = !submit.pending && findObstacle(map, spot);

  return (
    <>
      <FormBody form={form}>
        {spot && (
          <Card>
            <Text variant="overline" color="accent" numberOfLines={2}>
              {event.title}
            </Text>
            <EventFacts event={event} />
            <WantedSpot spot={spot} hold={hold} canApply={!obstacle && !submit.pending} />
          </Card>
        )}
        <EventRules event={event} />
        {last && <IconText icon="sparkles-outline">{t('popup.form.prefilled')}</IconText>}
        <TextField
          form={form}
          name="brandName"
          label={t('popup.form.brandName')}
          autoCapitalize="words"
        />
        <CategoryField form={form} name="category" />
        <TextField
          form={form}
          name="description"
          label={t('popup.form.description')}
          hint={t('popup.form.descriptionHint')}
          counter={MAX_LENGTH.description}
          multiline
          rows={5}
        />
        <DocumentsField form={form} name="documentIds" event={event} />
        <BillingOffer />
        <IconText icon="receipt-outline">{t('popup.form.nothingToPay')}</IconText>
      </FormBody>
      <BottomBar>
        {obstacle ? (
          <Obstacle kind={obstacle} eventId={event.id} />
        ) : (
          <ActionButton
            action={submit}
            label={t('popup.form.submit')}
            onPress={form.handleSubmit(submit.run)}
          />
        )}
      </BottomBar>
    </>
  );
};

export default ApplicationForm;
