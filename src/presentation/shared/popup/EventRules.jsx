import { useTranslation } from 'react-i18next';

import Card from '../../../components/cards/Card';
import Section from '../../../components/layout/Section';
import IconText from '../../../components/text/IconText';
import Text from '../../../components/text/Text';
import { formatDocumentTypes } from './wording';

/** What an event asks of its exhibitors, if anything. */
const EventRules = ({ event: { rules, required_documents: required } }) => {
  const { t } = useTranslation();
  return (
    (Boolean(rules) || required.length > 0) && (
      <Section title={t('popup.details.rules')}>
        <Card>
          {Boolean(rules) && <Text selectable>{rules}</Text>}
          {required.length > 0 && (
            <IconText icon="document-attach-outline">
              {t('popup.required.list', { types: formatDocumentTypes(required) })}
            </IconText>
          )}
        </Card>
      </Section>
    )
  );
};

export default EventRules;
