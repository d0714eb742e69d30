import { useEffect, useEffectEvent, useState } from 'react';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import Button from '../../../components/buttons/Button';
import Card from '../../../components/cards/Card';
import CheckRow from '../../../components/inputs/CheckRow';
import Field from '../../../components/inputs/Field';
import QueryPlaceholder from '../../../components/lists/QueryPlaceholder';
import { space } from '../../../constants/theme';
import { useDocuments } from '../../../lib/documents';
import DocumentSheet from '../../shared/documents/DocumentSheet';
import ExpiryPill from '../../shared/documents/ExpiryPill';
import { typeName } from '../../shared/documents/documentLooks';
import Checklist, { serves } from './Checklist';

/** Holds the ids of the documents to attach. One added here is attached at once. */
const DocumentsField = ({ form, name, event }) => {
  const { t } = useTranslation();
  const documents = useDocuments();
  const [adding, setAdding] = useState(null);
  const { field, fieldState } = useController({ control: form.control, name });
  const { getValues, setValue } = form;
  const items = documents.data?.items;

  // A draft or an earlier application may name a document that has since been deleted. Only a
  // fresh list can tell: a saved one may lack a document that was added after it.
  const freshItems = documents.isStale ? undefined : items;
  useEffect(() => {
    if (!freshItems) return;
    setValue(
      name,
      getValues(name).filter((id) => freshItems.some((item) => item.id === id)),
    );
  }, [freshItems, name, getValues, setValue]);

  const attach = ({ id }, isAttached) => {
    const others = getValues(name).filter((other) => other !== id);
    field.onChange(isAttached ? [...others, id] : others);
  };

  // What the event requires starts ticked, where the client has it.
  const attachRequired = useEffectEvent(() => {
    for (const type of event.required_documents) {
      const good = items.filter(serves(event, type));
      if (good.length > 0 && !good.some(({ id }) => getValues(name).includes(id)))
        attach(good[0], true);
    }
  });
  const hasItems = Boolean(items);
  useEffect(() => {
    if (hasItems) attachRequired();
  }, [hasItems]);
  const isRequired = event.required_documents.length > 0;

  return (
    <Field
      optional={!isRequired}
      label={t(isRequired ? 'popup.details.requiredDocuments' : 'popup.form.documents')}
      hint={t('popup.form.documentsHint')}
      error={fieldState.error?.message}
    >
      {isRequired && items && (
        <Checklist
          event={event}
          documents={items}
          attached={items.filter(({ id }) => field.value.includes(id))}
          onMend={(type, unticked) => (unticked ? attach(unticked, true) : setAdding({ type }))}
        />
      )}
      {!items && <QueryPlaceholder query={documents} cards={1} />}
      {items?.length > 0 && (
        <Card style={styles.list}>
          {items.map((item) => (
            <CheckRow
              key={item.id}
              label={item.name}
              detail={typeName(item.type)}
              checked={field.value.includes(item.id)}
              onChange={(checked) => attach(item, checked)}
            >
              {item.expiry !== 'valid' && <ExpiryPill item={item} />}
            </CheckRow>
          ))}
        </Card>
      )}
      <Button
        small
        variant="secondary"
        icon="add"
        label={t('documents.add')}
        onPress={() => setAdding({})}
      />
      {adding && (
        <DocumentSheet
          item={adding}
          onSaved={(saved) => attach(saved, true)}
          onClose={() => setAdding(null)}
        />
      )}
    </Field>
  );
};

const styles = StyleSheet.create({ list: { gap: 0, paddingVertical: space.sm } });

export default DocumentsField;
