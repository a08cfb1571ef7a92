import { RequestFailure, unreachable } from '#core/failures.js';
import axios from 'axios';
import { serverAddress } from '../config/serverAddress';
import { recheckConnection } from '../platform/connection';
import { fileForm } from '../platform/fileForm';
import { tokenRefused } from './slices';

const SILENCE_MS = 30_000;
/** The server may work for minutes on an import or an export before it says anything. */
export const FILE_SILENCE_MS = 180_000;

function failureOf(response) {
  if (!response) return unreachable();
  const fallback = {
    code: 'unexpected',
    message: `The server could not do this (error ${response.status}).`,
  };
  return new RequestFailure({ ...fallback, ...response.data?.error, status: response.status });
}

/** One call to the server. Resolves to axios's response, or rejects with a RequestFailure. */
export async function callServer({
  token,
  method = 'GET',
  url,
  params,
  body,
  file,
  idempotencyKey,
  onProgress,
  silenceMs = file ? FILE_SILENCE_MS : SILENCE_MS,
  ...rest
}) {
  const data = file ? await fileForm(file).catch(() => Promise.reject(unreachable())) : body;
  // The limit is on silence, so a large file on a weak signal may take as long as it keeps moving.
  const silence = new AbortController();
  let timer;
  function restartTimer() {
    clearTimeout(timer);
    timer = setTimeout(() => silence.abort(), silenceMs);
  }
  function onUploadProgress({ progress = 0 }) {
    restartTimer();
    onProgress?.(Math.min(progress, 1));
  }
  restartTimer();
  const response = await axios
    .request({
      // This SDK's fetch refuses `{ uri }` parts, and only XHR reports upload progress.
      adapter: 'xhr',
      baseURL: serverAddress(),
      signal: silence.signal,
      headers: {
        ...(token && { Authorization: `Bearer ${token}` }),
        ...(idempotencyKey && { 'Idempotency-Key': idempotencyKey }),
        ...(file && { 'Content-Type': 'multipart/form-data' }),
      },
      onUploadProgress: file && onUploadProgress,
      onDownloadProgress: rest.responseType && restartTimer,
      method,
      url,
      params,
      data,
      ...rest,
    })
    .catch((error) => Promise.reject(failureOf(error.response)))
    .finally(() => clearTimeout(timer));
  // A Wi-Fi sign-in page or a proxy's holding page also says 200, and must not pass for a saved record.
  if (typeof response.data !== 'object') throw unreachable();
  return response;
}

/** A call on behalf of `userId`, which never goes out under anyone else's token. */
export async function callAs(userId, request, { getState, dispatch }) {
  const { token, user } = getState().session;
  if (user?.id !== userId) throw new RequestFailure({ status: 401, message: 'Sign in again to continue.' });
  try {
    return await callServer({ ...request, token });
  } catch (failure) {
    if (failure.status === 0) recheckConnection();
    if (failure.status !== 401) throw failure;
    const current = getState().session;
    const renewedMeanwhile = current.token !== token && current.user?.id === userId;
    if (renewedMeanwhile) return callAs(userId, request, { getState, dispatch });
    dispatch(tokenRefused(token));
    throw failure;
  }
}
