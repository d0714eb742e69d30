import Button from '../../../components/buttons/Button';
import MenuRow from '../../../components/cards/MenuRow';
import { Amount } from '../../shared/invoices/InvoiceTotal';

/** One move of money. `action` holds the props of a button under its lines. */
const TrailRow = ({ lines, cents, isStruck, action, ...row }) => (
  <MenuRow
    detail={lines.filter(Boolean).join('\n')}
    trailing={cents !== undefined && <Amount variant="strong" cents={cents} isStruck={isStruck} />}
    pill={action && <Button small {...action} />}
    {...row}
  />
);

export default TrailRow;
