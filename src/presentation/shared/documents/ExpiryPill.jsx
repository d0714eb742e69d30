import StatusPill from '../../../components/pills/StatusPill';
import { expiryText } from './documentLooks';

const TONES = { expired: 'danger', soon: 'warning', valid: 'success' };

const ExpiryPill = ({ item }) =>
  item.expiry && <StatusPill tone={TONES[item.expiry] ?? 'neutral'} label={expiryText(item)} />;

export default ExpiryPill;
