// The one client for Passada's server. A call resolves to the reply's body or throws an ApiError.
import axios from 'axios';

import { currentText } from '../lib/text';
import { useSession } from '../stores/session';

const TIMEOUT_MS = 15_000;

/** `message` is for the athlete. With no reply from our server, `status` is undefined. */
export class ApiError extends Error {
  constructor({ code, message, field, status, body }) {
    super(message);
    Object.assign(this, { name: 'ApiError', code, field, status, body });
  }
}

/** An error that the phone words itself, from `errors.<code>`. */
export const failure = (code) => new ApiError({ code, message: currentText().t(`errors.${code}`) });

function asApiError({ response, code }) {
  const refusal = response?.data?.error;
  if (refusal?.message)
    return new ApiError({ ...refusal, status: response.status, body: response.data });
  return failure(['ECONNABORTED', 'ETIMEDOUT'].includes(code) ? 'slow' : 'unreachable');
}

const headersFor = (token) => ({
  'Accept-Language': currentText().language,
  ...(token && { Authorization: `Bearer ${token}` }),
});

export function createApi({ apiUrl, onTokenRefused }) {
  function fail(cause, token) {
    const error = asApiError(cause);
    if (error.code === 'signedOut') onTokenRefused(token);
    throw error;
  }

  /** Takes axios' options, and `token` to send another than the session's. */
  async function request({ token = useSession.getState().token, headers, ...options }) {
    const response = await axios({
      baseURL: apiUrl,
      timeout: TIMEOUT_MS,
      headers: { ...headersFor(token), ...headers },
      ...options,
    }).catch((cause) => fail(cause, token));
    // A Wi-Fi sign-in page answers any request with 200, which must not pass for our server's yes.
    if (response.headers['content-type']?.includes('text/html')) throw failure('unreachable');
    return response.data;
  }

  /** For a body that the phone itself sends: `carry({ url, headers })` gives `{ status, body }`. */
  async function upload(path, carry, { token }) {
    const response = await carry({ url: apiUrl + path, headers: headersFor(token) })
      .then(({ status, body }) => ({ status, data: JSON.parse(body) }))
      .catch((cause) => fail(cause, token));
    return response.status < 300 ? response.data : fail({ response }, token);
  }

  const withBody =
    (method) =>
    (url, data = {}, options) =>
      request({ method, url, data, ...options });

  return {
    get: (url, params, options) => request({ url, params, ...options }),
    upload,
    post: withBody('post'),
    put: withBody('put'),
    patch: withBody('patch'),
    delete: withBody('delete'),
  };
}
