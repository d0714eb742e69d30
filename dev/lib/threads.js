export const openThread = (
  person,
  { type = 'message', subject = 'Parking', body = 'Is there a space free?', attachments } = {},
) =>
  person.rpcOnce('open_thread', {
    p_type: type,
    p_subject: subject,
    p_body: body,
    p_attachments: attachments,
  });

export const openThreadWith = (
  staff,
  client,
  { subject = 'Your badge', body = 'It is ready.', attachments } = {},
) =>
  staff.rpcOnce('open_thread_with', {
    p_user_id: client.id,
    p_subject: subject,
    p_body: body,
    p_attachments: attachments,
  });

export const sendMessage = (person, thread, body = 'Hello', attachments) =>
  person.rpcOnce('send_message', {
    p_thread_id: thread.id,
    p_body: body,
    p_attachments: attachments,
  });

export const readThread = (person, thread, after) =>
  person.rpc('read_thread', { p_thread_id: thread.id, p_after: after });

export const setThreadStatus = (staff, thread, status, seen) =>
  staff.rpcOnce('set_thread_status', {
    p_thread_id: thread.id,
    p_status: status,
    p_seen_position: seen?.position,
  });
