import { asService } from '../../_shared/database.js';

export default { forgetOldLoginAttempts: () => asService('forget_old_login_attempts') };
