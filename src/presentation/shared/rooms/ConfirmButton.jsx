import Button from '../../../components/buttons/Button';

const ConfirmButton = ({ order: { action, isReady, submit }, ...props }) => (
  <Button
    fill
    busy={action.busy}
    disabled={action.offline || !isReady}
    onPress={submit}
    {...props}
  />
);

export default ConfirmButton;
