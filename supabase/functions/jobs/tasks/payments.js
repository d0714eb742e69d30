import { asService } from '../../_shared/database.js';
import { releaseAttempt } from '../../_shared/processor.js';

export default {
  releaseAbandonedPayments: async () => {
    const attemptIds = await asService('abandoned_payment_attempts');
    const outcomes = await Promise.allSettled(attemptIds.map(releaseAttempt));
    const failure = outcomes.find(({ status }) => status === 'rejected');
    if (failure) throw failure.reason;
    return outcomes.filter(({ value: released }) => released).length;
  },
};
