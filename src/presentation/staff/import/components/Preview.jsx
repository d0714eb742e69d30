import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import ActionButton from '../../../../components/buttons/ActionButton';
import Button from '../../../../components/buttons/Button';
import Notice from '../../../../components/feedback/Notice';
import SegmentedTabs from '../../../../components/inputs/SegmentedTabs';
import BottomBar from '../../../../components/layout/BottomBar';
import Row from '../../../../components/layout/Row';
import QueryList from '../../../../components/lists/QueryList';
import { useAction } from '../../../../lib/core/useAction';
import { importClients, useImportPreview } from '../../../../lib/staffImport';
import EntryCard, { STATUS_TONES } from './EntryCard';

/** Every row of the file as new, already there or at fault, before anything is saved. */
const Preview = ({ reading, onMatch, onRestart, onDone }) => {
  const { t } = useTranslation();
  const preview = useImportPreview(reading);
  const [chosenTab, setTab] = useState(null);
  const save = useAction((_input, write) => importClients(preview.data.entries, write), {
    key: 'import',
    label: t('import.title'),
    onSuccess: onDone,
    onRecovered: preview.refetch,
  });

  const { items = [], clients, contracts } = preview.data ?? {};
  const those = (status) => items.filter((item) => item.status === status);
  const faults = those('fault').length;
  const unpriced = items.filter((item) => item.contract && !('price_cents' in item.row)).length;
  const tab =
    chosenTab ?? ['fault', 'new', 'known'].find((status) => those(status).length > 0) ?? 'new';

  return (
    <>
      <QueryList
        query={{ ...preview, data: preview.data && { items: those(tab) } }}
        renderItem={(entry) => <EntryCard entry={entry} />}
        header={
          <>
            <Row wrap gap="sm">
              <Button
                small
                fill
                variant="secondary"
                label={t('import.preview.columns')}
                onPress={onMatch}
              />
              <Button
                small
                fill
                variant="secondary"
                label={t('import.preview.another')}
                onPress={onRestart}
              />
            </Row>
            <SegmentedTabs
              options={Object.keys(STATUS_TONES).map((value) => ({
                value,
                label: t(`import.preview.tabs.${value}`, { count: those(value).length }),
              }))}
              value={tab}
              onChange={setTab}
            />
            {unpriced > 0 && (
              <Notice tone="warning" title={t('import.preview.unpriced', { count: unpriced })} />
            )}
            {tab === 'fault' && faults > 0 && (
              <Notice
                tone="neutral"
                title={t('import.preview.leftOut', { count: faults })}
                text={t('import.preview.leftOutHint')}
              />
            )}
          </>
        }
        empty={{
          icon: 'list-outline',
          tone: 'lagoon',
          title: t(`import.preview.none.${tab}.title`),
          text: t(`import.preview.none.${tab}.text`),
        }}
      />
      {clients + contracts > 0 && (
        <BottomBar>
          <ActionButton
            action={save}
            label={t('import.preview.confirm', {
              counts: t('import.counts.both', { clients, contracts }),
            })}
            onPress={() => save.run(reading.id)}
          />
        </BottomBar>
      )}
    </>
  );
};

export default Preview;
