import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import Button from '../../../../components/buttons/Button';
import Card from '../../../../components/cards/Card';
import ErrorNotice from '../../../../components/feedback/ErrorNotice';
import Row from '../../../../components/layout/Row';
import Stack from '../../../../components/layout/Stack';
import ConfirmDialog from '../../../../components/modals/ConfirmDialog';
import IconBadge from '../../../../components/pills/IconBadge';
import StatusPill from '../../../../components/pills/StatusPill';
import Text from '../../../../components/text/Text';
import { useAction } from '../../../../lib/core/useAction';
import { markListSent, shareList } from '../../../../lib/staffLegalLists';

const ICONS = { movements: 'swap-horizontal', present: 'business', uncollected: 'mail-unread' };

const ListCard = ({ kind, list, summary, isDue, isLoading, children }) => {
  const { t } = useTranslation();
  const [isMarking, setMarking] = useState(false);
  const title = t(`legalLists.kinds.${kind}.title`);
  const share = useAction((format) => shareList(kind, list.day, format), { refresh: false });

  return (
    <Card role="group" aria-label={title} stripe={isDue && 'warning'}>
      <Row align="flex-start">
        <IconBadge icon={ICONS[kind]} tone="lagoon" />
        <Stack gap="xxs" fill>
          <Text variant="cardTitle" role="heading">
            {title}
          </Text>
          <Text variant="caption" color="hint">
            {t(`legalLists.kinds.${kind}.duty`)}
          </Text>
        </Stack>
      </Row>
      {children}
      <Row wrap gap="sm" justify="space-between">
        <Text variant="strong" color={isLoading ? 'hint' : 'text'}>
          {summary}
        </Text>
        {isDue && <StatusPill tone="warning" label={t('legalLists.due')} />}
        {!isDue && Boolean(list.sent_at) && (
          <StatusPill tone="success" label={t('legalLists.sent', { at: list.sent_at })} />
        )}
      </Row>
      <ErrorNotice error={share.error} />
      <Row wrap gap="sm">
        {['pdf', 'csv'].map((format) => (
          <Button
            key={format}
            small
            fill
            variant={isDue && format === 'pdf' ? 'primary' : 'secondary'}
            icon="download-outline"
            label={format.toUpperCase()}
            busy={share.busy && share.input === format}
            disabled={share.offline || isLoading}
            onPress={() => share.run(format)}
          />
        ))}
      </Row>
      {isDue && (
        <Button
          variant="link"
          label={t('legalLists.mark.action')}
          disabled={isLoading}
          onPress={() => setMarking(true)}
        />
      )}
      {isMarking && (
        <ConfirmDialog
          icon="checkmark-done"
          tone="lagoon"
          title={t('legalLists.mark.title')}
          text={t('legalLists.mark.text')}
          confirmLabel={t('legalLists.mark.confirm')}
          perform={() => markListSent(kind, list.day)}
          done={t('legalLists.mark.done')}
          onClose={() => setMarking(false)}
        />
      )}
    </Card>
  );
};

export default ListCard;
