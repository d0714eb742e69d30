import { useQuery } from '@tanstack/react-query';

import { rpc } from '../core/calls';
import { AppError } from '../core/errors';
import { currentUserId } from '../core/session';
import { supabase } from '../core/supabase';
import { readBytes } from './readBytes';
import { shareFile } from './shareFile';

const LINK_SECONDS = 300;
const UPLOAD_REFUSALS = { 413: 'file_too_large', 415: 'file_type' };

const uploaded = new Set();

const faultOf = (error) => new AppError(error.status ? 'server' : 'network');

const causeOf = async (error, key) => {
  // Storage never says which rule refused.
  const refusal =
    error.statusCode === '403'
      ? await rpc('upload_refusal', { p_key: key })
      : UPLOAD_REFUSALS[error.statusCode];
  return refusal ? new AppError(refusal) : faultOf(error);
};

const upload = async (bucket, key, file) => {
  if (uploaded.has(key)) return key;
  // The system may clear a picked file while its draft waits.
  const bytes = await readBytes(file.uri).catch(() => {
    throw new AppError('file_missing');
  });
  const { error } = await supabase.storage
    .from(bucket)
    .upload(key, bytes, { contentType: file.mime });
  // A file keeps its key, so 409 means that an earlier try arrived and only its reply was lost.
  if (error && error.statusCode !== '409') throw await causeOf(error, key);
  uploaded.add(key);
  return key;
};

/** Uploads a picked file to one of a client's folders and gives its key. Safe to repeat. */
export const uploadFile = (file, folder, clientId = currentUserId()) =>
  upload('files', `${clientId}/${folder}/${file.id}`, file);

export const uploadRoomPhoto = (file) => upload('room-photos', file.id, file);

export const roomPhotoUrl = ({ photo_url: photo }) =>
  !photo || /^https?:/.test(photo)
    ? photo
    : supabase.storage.from('room-photos').getPublicUrl(photo).data.publicUrl;

const signLink = async (key) => {
  const { data, error } = await supabase.storage.from('files').createSignedUrl(key, LINK_SECONDS);
  if (error) throw error.statusCode === '404' ? new AppError('not_found') : faultOf(error);
  return data.signedUrl;
};

/** A short-lived link to a private file. It is never stored, and never changes under a reader. */
export const useFileLink = (key) =>
  useQuery({
    queryKey: ['file-link', key],
    queryFn: () => signLink(key),
    meta: { transient: true },
    staleTime: (LINK_SECONDS * 1000) / 2,
    gcTime: 0,
    refetchOnWindowFocus: false,
    refetchOnReconnect: false,
  });

const lineDropped = () => {
  throw new AppError('network');
};

export const downloadFile = async (key) => {
  const signal = AbortSignal.timeout(LINK_SECONDS * 1000);
  const response = await fetch(await signLink(key), { signal }).catch(lineDropped);
  if (!response.ok) throw new AppError('server');
  const content = new Uint8Array(await response.arrayBuffer().catch(lineDropped));
  // No stored file is empty.
  if (content.length < Math.max(1, response.headers.get('content-length'))) lineDropped();
  return { mime: response.headers.get('content-type'), content };
};

export const shareStoredFile = async ({ fileKey, name }) =>
  shareFile({
    name: `${name.replace(/\.(pdf|jpe?g|png)$/i, '')}.${fileKey.split('.').pop()}`,
    ...(await downloadFile(fileKey)),
  });
