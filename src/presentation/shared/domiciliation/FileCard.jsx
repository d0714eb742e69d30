import { StyleSheet } from 'react-native';

import Touchable from '../../../components/buttons/Touchable';
import Card from '../../../components/cards/Card';
import Row from '../../../components/layout/Row';
import Stack from '../../../components/layout/Stack';
import IconBadge from '../../../components/pills/IconBadge';
import Icon from '../../../components/text/Icon';
import Text from '../../../components/text/Text';
import { space } from '../../../constants/theme';
import { STATUS_TONES } from './FilePill';
import FileStanding from './FileStanding';
import { identityOf } from './fileFacts';

/** A file in a list. Children, such as a button, go under the part that opens it. */
const FileCard = ({ file, audience, onPress, children }) => (
  <Card stripe={STATUS_TONES[file.status]}>
    <Touchable onPress={onPress} hitSlop={space.md} style={styles.summary}>
      <Row>
        <IconBadge icon="business" tone="lagoon" />
        <Stack gap="xxs" fill>
          <Text variant="cardTitle" numberOfLines={2}>
            {file.legal_name}
          </Text>
          <Text variant="caption" color="hint">
            {identityOf(file)}
          </Text>
        </Stack>
        <Icon name="chevron-forward" size="sm" color="outline" />
      </Row>
      <FileStanding file={file} audience={audience} />
    </Touchable>
    {children}
  </Card>
);

const styles = StyleSheet.create({ summary: { gap: space.md } });

export default FileCard;
