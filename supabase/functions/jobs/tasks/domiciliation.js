import { asService } from '../../_shared/database.js';

/** Renews, suspends or ends each file that is due. One that fails does not hold up the others. */
const advanceDomiciliations = async () => {
  const due = await asService('due_domiciliations');
  const failures = [];
  for (const id of due) {
    await asService('advance_domiciliation', { p_file_id: id }).catch((error) =>
      failures.push(error),
    );
  }
  if (failures.length > 0) throw new AggregateError(failures);
  return due.length;
};

export default {
  advanceDomiciliations,
  announcePost: () => asService('announce_due_post'),
  requestNewIds: () => asService('request_new_ids'),
};
