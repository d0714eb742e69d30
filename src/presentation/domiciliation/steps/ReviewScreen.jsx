import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import ActionButton from '../../../components/buttons/ActionButton';
import Button from '../../../components/buttons/Button';
import PriceRows from '../../../components/cards/PriceRows';
import Notice from '../../../components/feedback/Notice';
import BottomBar from '../../../components/layout/BottomBar';
import ScrollBody from '../../../components/layout/ScrollBody';
import IconText from '../../../components/text/IconText';
import { useAction } from '../../../lib/core/useAction';
import { submitFile } from '../../../lib/domiciliation';
import { wordFor } from '../../../utils/codes';
import CompanyCard from '../../shared/domiciliation/CompanyCard';
import FactsCard from '../../shared/domiciliation/FactsCard';
import StandingNotice from '../../shared/domiciliation/StandingNotice';
import { planWord } from '../../shared/domiciliation/fileFacts';
import StepScreen from './components/StepScreen';

const Review = ({ file }) => {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { blockers, documents } = file.draft;
  const submit = useAction((_input, write) => submitFile(file, write), {
    key: `domiciliation-submit:${file.id}`,
    label: t('domiciliation.review.submit'),
    done: t('domiciliation.review.done'),
  });
  const reopen = (route) => () => navigation.navigate(route, { fileId: file.id }, { pop: true });

  return (
    <>
      <ScrollBody>
        <StandingNotice file={file} audience="client" />
        {blockers.length > 0 && (
          <Notice
            role="alert"
            tone="warning"
            title={blockers
              .map(({ code, ...details }) => wordFor('errors', code, details))
              .join('\n')}
          >
            <Button
              small
              label={t('domiciliation.review.fix')}
              onPress={reopen('DomiciliationDocuments')}
            />
          </Notice>
        )}
        <CompanyCard file={file} onEdit={reopen('DomiciliationCompany')} />
        <FactsCard
          icon="repeat"
          title={planWord(file.plan, 'title')}
          onEdit={reopen('DomiciliationPlan')}
        >
          {file.price ? (
            <PriceRows price={file.price} />
          ) : (
            <Notice tone="warning" title={t('errors.plan_unavailable')} />
          )}
        </FactsCard>
        <FactsCard
          icon="folder-open-outline"
          title={t('domiciliation.steps.documents')}
          onEdit={reopen('DomiciliationDocuments')}
        >
          {documents
            .filter((item) => item.attached)
            .map(({ id, name, fault }) => (
              <IconText
                key={id}
                variant="body"
                icon={fault ? 'alert-circle' : 'checkmark-circle'}
                color={fault ? 'danger' : 'secondary'}
              >
                {name}
              </IconText>
            ))}
        </FactsCard>
        <IconText icon="information-circle-outline">{t('domiciliation.review.hint')}</IconText>
      </ScrollBody>
      <BottomBar>
        <ActionButton
          action={submit}
          icon="paper-plane-outline"
          label={t('domiciliation.review.submit')}
          disabled={blockers.length > 0 || !file.price}
        />
      </BottomBar>
    </>
  );
};

const ReviewScreen = () => <StepScreen>{(file) => <Review file={file} />}</StepScreen>;

export default ReviewScreen;
