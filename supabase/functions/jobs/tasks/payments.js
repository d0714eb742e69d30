import { asService } from '../../_shared/database.js';
import { releaseAttempts } from '../../_shared/processor.js';

export default {
  releaseAbandonedPayments: async () =>
    releaseAttempts(await asService('abandoned_payment_attempts')),
};
