import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import Touchable from '../../../../components/buttons/Touchable';
import Choices from '../../../../components/inputs/Choices';
import Row from '../../../../components/layout/Row';
import Stack from '../../../../components/layout/Stack';
import Sheet from '../../../../components/modals/Sheet';
import Tag from '../../../../components/pills/Tag';
import Icon from '../../../../components/text/Icon';
import Text from '../../../../components/text/Text';
import { size, space } from '../../../../constants/theme';
import { FIELDS } from '../../../../lib/import/fields';

/** A column of the file, with its first value and the field that it fills. A tap changes that field. */
const ColumnRow = ({ table, column, field, onChange }) => {
  const { t } = useTranslation();
  const [isChoosing, setChoosing] = useState(false);
  const heading =
    table.headings[column].trim() || t('import.columns.unnamed', { number: column + 1 });
  const sample = table.rows.find(({ cells }) => cells[column]?.trim())?.cells[column];
  const labelOf = (name) => t(name ? `import.fields.${name}` : 'import.columns.ignored');

  return (
    <>
      <Touchable onPress={() => setChoosing(true)}>
        <Row gap="sm" style={styles.row}>
          <Stack gap="xxs" fill>
            <Text variant="label" numberOfLines={2}>
              {heading}
            </Text>
            <Text variant="caption" color="hint" numberOfLines={1}>
              {sample}
            </Text>
          </Stack>
          <Stack style={styles.field}>
            <Tag tone={field ? 'lagoon' : 'neutral'} label={labelOf(field)} />
          </Stack>
          <Icon name="chevron-down" size="sm" color="outline" />
        </Row>
      </Touchable>
      {isChoosing && (
        <Sheet title={heading} onClose={() => setChoosing(false)}>
          <Choices
            label={t('import.columns.question')}
            options={[...FIELDS, null].map((value) => ({ value, label: labelOf(value) }))}
            value={field}
            onChange={(chosen) => {
              setChoosing(false);
              onChange(chosen);
            }}
          />
        </Sheet>
      )}
    </>
  );
};

const styles = StyleSheet.create({
  row: { minHeight: size.control, paddingVertical: space.sm },
  field: { maxWidth: '48%' },
});

export default ColumnRow;
