import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet } from 'react-native';

import Chip from '../../../components/inputs/Chip';
import TextField from '../../../components/inputs/TextField';
import Stack from '../../../components/layout/Stack';
import { space } from '../../../constants/theme';
import { SUGGESTIONS } from './categories';

/** The client's own words, or a suggestion that fills them in. */
const CategoryField = ({ form, name }) => {
  const { t } = useTranslation();
  const value = useWatch({ control: form.control, name });
  return (
    <Stack gap="sm">
      <TextField form={form} name={name} label={t('popup.form.category')} />
      <ScrollView
        horizontal
        role="radiogroup"
        aria-label={t('popup.form.suggestions')}
        keyboardShouldPersistTaps="handled"
        showsHorizontalScrollIndicator={false}
        style={styles.strip}
        contentContainerStyle={styles.chips}
      >
        {Object.entries(SUGGESTIONS).map(([key, icon]) => {
          const label = t(`popup.categories.${key}`);
          return (
            <Chip
              key={key}
              icon={icon}
              label={label}
              selected={value === label}
              onPress={() => form.setValue(name, label, { shouldValidate: true })}
            />
          );
        })}
      </ScrollView>
    </Stack>
  );
};

const styles = StyleSheet.create({
  strip: { marginHorizontal: -space.lg },
  chips: { gap: space.sm, paddingHorizontal: space.lg },
});

export default CategoryField;
