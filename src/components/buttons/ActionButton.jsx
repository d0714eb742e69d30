import ErrorNotice from '../feedback/ErrorNotice';
import Stack from '../layout/Stack';
import Button from './Button';

/** The button of a `useAction`: busy while it runs, disabled offline, its error shown above it. */
const ActionButton = ({ action, disabled, onPress = action.run, ...props }) => (
  <Stack gap="sm">
    <ErrorNotice error={action.error} />
    <Button busy={action.busy} disabled={disabled || action.offline} onPress={onPress} {...props} />
  </Stack>
);

export default ActionButton;
