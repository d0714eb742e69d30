import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet } from 'react-native';

import { colors, radius, size, space } from '../../constants/theme';
import ActionButton from '../buttons/ActionButton';
import Button from '../buttons/Button';
import OfflineBanner from '../feedback/OfflineBanner';
import Stack from '../layout/Stack';
import IconBadge from '../pills/IconBadge';
import Text from '../text/Text';
import Overlay from './Overlay';
import { useClosingAction } from './useClosingAction';

/** Asks before it calls `perform`, and stays open with its error if that fails. */
const ConfirmDialog = ({
  icon,
  tone = 'danger',
  title,
  text,
  confirmLabel,
  cancelLabel,
  perform,
  onClose,
  children,
  ...outcome
}) => {
  const { t } = useTranslation();
  const action = useClosingAction(perform, { onClose, ...outcome });
  return (
    <Overlay label={title} justify="center" onClose={onClose}>
      <ScrollView style={styles.dialog} contentContainerStyle={styles.content}>
        <Stack gap="sm" align="center">
          <IconBadge icon={icon} tone={tone} size="lg" />
          <Text variant="section" role="heading" align="center">
            {title}
          </Text>
          <Text color="secondary" align="center">
            {text}
          </Text>
        </Stack>
        {children}
        <OfflineBanner />
        <Stack gap="sm">
          <ActionButton
            action={action}
            label={confirmLabel}
            variant={tone === 'danger' ? 'destructive' : 'primary'}
          />
          <Button variant="neutral" label={cancelLabel ?? t('common.notNow')} onPress={onClose} />
        </Stack>
      </ScrollView>
    </Overlay>
  );
};

const styles = StyleSheet.create({
  dialog: {
    flexGrow: 0,
    width: '90%',
    maxWidth: size.narrow,
    marginBottom: space.xxl,
    borderRadius: radius.sheet,
    backgroundColor: colors.card,
  },
  content: { gap: space.lg, padding: space.xl },
});

export default ConfirmDialog;
