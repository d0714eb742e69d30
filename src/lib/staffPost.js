import { rpc, rpcOnce } from './core/calls';
import { SEARCH_KEPT_MS, usePagedRpc } from './core/queries';
import { patchRow } from './core/replies';
import { showFile } from './domiciliation';
import { uploadFile } from './files/storage';

export const useTodaysPost = () => usePagedRpc('todays_post');

export const useAddressees = (search) =>
  usePagedRpc('post_addressees', { p_search: search }, { gcTime: SEARCH_KEPT_MS });

const entryArgs = async ({ kind, sender, note, photo }, clientId) => ({
  p_kind: kind,
  p_sender: sender,
  p_note: note,
  ...(photo && { p_photo_key: await uploadFile(photo, 'attachments', clientId) }),
});

export const logPost = async (file, entry, write) =>
  rpcOnce(write, 'log_mail_notice', {
    p_file_id: file.id,
    p_in_batch: entry.inBatch,
    ...(await entryArgs(entry, file.user_id)),
  }).then(showFile(write));

export const finishBatch = () => rpc('finish_post_batch');

const showPost = (write) => (file) => {
  for (const item of file.mail) {
    for (const list of ['domiciliation_mail', 'todays_post']) patchRow(write.cache, [list], item);
  }
  return showFile(write)(file);
};

export const correctPost = async (item, entry, write) =>
  rpc('correct_post', {
    p_notice_id: item.id,
    p_was: write.was,
    p_photo_key: entry.keepsPhoto ? write.was.photo_key : null,
    ...(await entryArgs(entry, item.user_id)),
  }).then(showPost(write));

export const removePost = (item, write) =>
  rpcOnce(write, 'remove_post', { p_notice_id: item.id }).then(showFile(write));

export const toggleCollected = (item, write) =>
  rpc('mark_mail_collected', { p_notice_id: item.id, p_collected: !item.collected_at }).then(
    showPost(write),
  );

export const handOverPost = (file, write) =>
  rpc('hand_over_post', { p_file_id: file.id, p_notice_ids: file.waiting_ids }).then(
    showPost(write),
  );
