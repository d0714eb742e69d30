import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import Button from '../../../../components/buttons/Button';
import Touchable from '../../../../components/buttons/Touchable';
import Menu from '../../../../components/cards/Menu';
import Row from '../../../../components/layout/Row';
import Stack from '../../../../components/layout/Stack';
import IconBadge from '../../../../components/pills/IconBadge';
import Text from '../../../../components/text/Text';
import { space } from '../../../../constants/theme';
import FilePill from '../../../shared/domiciliation/FilePill';

/** Short, so that several fit above the keyboard. */
const AddresseeCard = ({ file, onChoose, onHandOver }) => {
  const { t } = useTranslation();
  const waiting = file.waiting_ids.length;
  return (
    <Menu>
      <Touchable onPress={onChoose}>
        <Row style={styles.company}>
          <Stack gap="xxs" fill align="flex-start">
            <Text variant="cardTitle" numberOfLines={2}>
              {file.legal_name}
            </Text>
            <Text variant="caption" color="hint" numberOfLines={1}>
              {file.manager_name}
            </Text>
            {file.status !== 'active' && <FilePill status={file.status} />}
          </Stack>
          <IconBadge solid icon="add" size="sm" />
        </Row>
      </Touchable>
      {waiting > 0 && (
        <Button
          variant="link"
          icon="file-tray-full-outline"
          label={t('post.handOver.action', { total: waiting })}
          onPress={onHandOver}
        />
      )}
    </Menu>
  );
};

const styles = StyleSheet.create({ company: { paddingVertical: space.sm } });

export default AddresseeCard;
