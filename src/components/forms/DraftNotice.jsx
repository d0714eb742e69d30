import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import Button from '../buttons/Button';
import Banner from '../feedback/Banner';

/** Says that `form` opened on what was typed earlier, and offers to start afresh. */
const DraftNotice = ({ form }) => {
  const { t } = useTranslation();
  return (
    form.isRestored && (
      <Banner
        icon="create"
        title={t('common.drafts.restored')}
        action={<Button variant="link" label={t('common.drafts.discard')} onPress={form.discard} />}
        style={styles.banner}
      />
    )
  );
};

const styles = StyleSheet.create({ banner: { marginHorizontal: 0, marginVertical: 0 } });

export default DraftNotice;
