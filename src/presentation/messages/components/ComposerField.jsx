import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import Field from '../../../components/inputs/Field';
import Input from '../../../components/inputs/Input';
import Row from '../../../components/layout/Row';
import { MAX_LENGTH } from '../../../constants/limits';
import { size } from '../../../constants/theme';
import { lengthOf } from '../../../utils/rules';

const COUNT_FROM = MAX_LENGTH.message * 0.9;

/** The reply's text box, between two buttons. It grows with its text, and counts it near the limit. */
const ComposerField = ({ form, leading, trailing, onFocus }) => {
  const { t } = useTranslation();
  const {
    field: { ref, value, onChange },
    fieldState: { error },
  } = useController({ control: form.control, name: 'body' });
  const length = lengthOf(value);

  return (
    <Field
      error={error?.message}
      hint={
        length >= COUNT_FROM && t('messages.thread.length', { length, max: MAX_LENGTH.message })
      }
    >
      <Row gap="sm" align="flex-end">
        <View style={styles.side}>{leading}</View>
        <View style={styles.middle}>
          <Input
            ref={ref}
            multiline
            label={t('messages.body')}
            placeholder={t('messages.body')}
            value={value}
            invalid={Boolean(error) || length > MAX_LENGTH.message}
            onChangeText={onChange}
            onFocus={onFocus}
            style={styles.input}
          />
        </View>
        <View style={styles.side}>{trailing}</View>
      </Row>
    </Field>
  );
};

const styles = StyleSheet.create({
  side: { height: size.control, justifyContent: 'center' },
  middle: { flex: 1 },
  input: { minHeight: size.touch, maxHeight: size.touch * 3 },
});

export default ComposerField;
