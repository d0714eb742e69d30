import { useTranslation } from 'react-i18next';

import { useAnnouncement } from '../feedback/useAnnouncement';
import { useReveal } from '../layout/RevealingScroll';
import Row from '../layout/Row';
import Stack from '../layout/Stack';
import IconText from '../text/IconText';
import Text from '../text/Text';

/** A control with its label above and its error, or else its hint, below. */
const Field = ({ label, optional, aside, hint, error, fill, children }) => {
  const { t } = useTranslation();
  useAnnouncement(error);
  const view = useReveal(Boolean(error));
  const note = aside ?? (optional && t('common.optional'));
  return (
    <Stack ref={view} gap="sm" fill={fill}>
      {Boolean(label) && (
        <Row gap="sm">
          <Text variant="label" color="secondary" fill>
            {label}
          </Text>
          {Boolean(note) && (
            <Text variant="caption" color="hint">
              {note}
            </Text>
          )}
        </Row>
      )}
      {children}
      {Boolean(error) && (
        <IconText role="alert" icon="alert-circle" color="danger">
          {error}
        </IconText>
      )}
      {!error && Boolean(hint) && (
        <Text variant="caption" color="hint">
          {hint}
        </Text>
      )}
    </Stack>
  );
};

export default Field;
