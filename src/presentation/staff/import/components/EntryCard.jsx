import { useTranslation } from 'react-i18next';

import Card from '../../../../components/cards/Card';
import Notice from '../../../../components/feedback/Notice';
import Row from '../../../../components/layout/Row';
import Stack from '../../../../components/layout/Stack';
import StatusPill from '../../../../components/pills/StatusPill';
import IconText from '../../../../components/text/IconText';
import Text from '../../../../components/text/Text';
import { wordFor } from '../../../../utils/codes';
import { formatPhone } from '../../../../utils/identifiers';
import { planWord } from '../../../shared/domiciliation/fileFacts';

export const STATUS_TONES = { new: 'success', known: 'neutral', fault: 'danger' };

const QUOTED_LENGTH = 60;

const listed = (...parts) => parts.filter(Boolean).join(' · ');

const EntryCard = ({ entry }) => {
  const { t } = useTranslation();
  const {
    line,
    name,
    company,
    row,
    status,
    faults,
    contract,
    client,
    matched_by: matchedBy,
  } = entry;
  const placeOf = ({ field, text }) => {
    const label = field && wordFor('import.fields', field);
    return text
      ? t('import.faults.cell', { field: label, text: text.slice(0, QUOTED_LENGTH) })
      : label;
  };

  return (
    <Card stripe={STATUS_TONES[status]}>
      <Stack gap="xxs">
        <Row wrap gap="xs" justify="space-between">
          <Text variant="overline" color="hint">
            {t('import.preview.line', { line })}
          </Text>
          <StatusPill tone={STATUS_TONES[status]} label={t(`import.preview.statuses.${status}`)} />
        </Row>
        <Text variant="cardTitle" numberOfLines={2}>
          {company || name}
        </Text>
        <Text variant="caption" color="secondary" numberOfLines={3}>
          {listed(company && name, row.email, formatPhone(row.phone).replaceAll(' ', '\u00A0'))}
        </Text>
      </Stack>
      {Boolean(contract || matchedBy) && (
        <Stack gap="xs">
          {contract && (
            <>
              <IconText icon="repeat" color="text">
                {listed(
                  planWord(row.plan),
                  t('common.price.ht', { amount: contract.price_cents }),
                  !('price_cents' in row) && t('import.preview.todaysPrice'),
                )}
              </IconText>
              <IconText icon="calendar-outline" color="text">
                {t('import.preview.dates', {
                  start: row.activated_on,
                  next: contract.next_renewal,
                })}
              </IconText>
            </>
          )}
          {matchedBy && (
            <IconText icon="link-outline" color="primary">
              {client
                ? wordFor('import.preview.matches', matchedBy, {
                    client: listed(client.full_name, client.email),
                  })
                : t('import.preview.sameClient')}
            </IconText>
          )}
        </Stack>
      )}
      {faults.map((fault, index) => (
        <Notice key={index} tone="danger" title={placeOf(fault)} text={fault.cause} />
      ))}
    </Card>
  );
};

export default EntryCard;
