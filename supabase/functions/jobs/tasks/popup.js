import { asService } from '../../_shared/database.js';

export default { expireHolds: () => asService('expire_holds') };
