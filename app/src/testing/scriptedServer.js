import axios, { AxiosError } from 'axios';

class Refusal {
  constructor(status, error) {
    this.response = status === 0 ? undefined : { status, data: { error } };
  }
}

/** A reply that is an error. Status 0 is no answer at all. */
export const refusal = (status, message, fields) => new Refusal(status, { code: 'refused', message, fields });

/**
 * Answers the app's calls from `replies`, such as `{ 'GET /outlets': body }`. A reply may be a function of
 * the request. A GET with no reply is an empty list, and any other call a 404.
 */
export function scriptServer(replies) {
  const requests = [];

  async function adapter({ method, url, params, data, headers }) {
    const call = `${method.toUpperCase()} ${url}`;
    const request = { call, params, headers, body: typeof data === 'string' ? JSON.parse(data) : data };
    requests.push(request);

    const unscripted = method === 'get' ? { items: [], next: null } : refusal(404, `No reply for ${call}`);
    const scripted = replies[call] ?? unscripted;
    const reply = await (typeof scripted === 'function' ? scripted(request) : scripted);
    if (reply instanceof Refusal) throw new AxiosError(call, undefined, undefined, undefined, reply.response);
    return { status: 200, headers: {}, data: JSON.stringify(reply) };
  }

  axios.interceptors.request.clear();
  axios.interceptors.request.use((config) => ({ ...config, adapter }));

  return {
    replies,
    requests,
    /** The bodies sent so far to a call such as 'POST /bookings'. */
    sent: (call) => requests.filter((request) => request.call === call).map(({ body }) => body),
  };
}
