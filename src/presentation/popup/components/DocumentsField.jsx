import { useEffect, useState } from 'react';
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

/** Holds the ids of the documents to attach. One added here is attached at once. */
const DocumentsField = ({ form, name }) => {
  const { t } = useTranslation();
  const documents = useDocuments();
  const [adding, setAdding] = useState(false);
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

  return (
    <Field
      optional
      label={t('popup.form.documents')}
      hint={t('popup.form.documentsHint')}
      error={fieldState.error?.message}
    >
      {!items && <QueryPlaceholder query={documents} cards={1} />}
      {items?.length > 0 && (
        <Card style={styles.list}>
          {items.map((item) => (
            <CheckRow
              key={item.id}
              label={item.name}
              detail={t(`documents.types.${item.type}`)}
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
        onPress={() => setAdding(true)}
      />
      {adding && (
        <DocumentSheet
          item={{}}
          onSaved={(saved) => attach(saved, true)}
          onClose={() => setAdding(false)}
        />
      )}
    </Field>
  );
};

const styles = StyleSheet.create({ list: { gap: 0, paddingVertical: space.sm } });

export default DocumentsField;
