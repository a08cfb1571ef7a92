import assert from 'node:assert/strict';
import { readFileSync } from 'node:fs';

async function answerOf(response) {
  const isJson = response.headers.get('Content-Type')?.includes('json');
  const body = isJson ? await response.json() : Buffer.from(await response.arrayBuffer());
  return { status: response.status, headers: response.headers, body };
}

/** A form with one `file` part, from a path or a Buffer. */
export function fileForm(file, name = 'upload') {
  const form = new FormData();
  form.append('file', new Blob([Buffer.isBuffer(file) ? file : readFileSync(file)]), name);
  return form;
}

/**
 * Calls the server as one user. `get`, `post`, `patch` and `upload` expect success and give the body;
 * `send` gives `{status, headers, body}`; `refused` expects a status and gives the error.
 */
export function clientFor(url, getToken = () => undefined) {
  async function send(method, path, body, extraHeaders) {
    const token = await getToken();
    const isJson = body !== undefined && !(body instanceof FormData);
    const headers = {
      ...(token && { Authorization: `Bearer ${token}` }),
      ...(isJson && { 'Content-Type': 'application/json' }),
      ...extraHeaders,
    };
    return answerOf(await fetch(url + path, { method, headers, body: isJson ? JSON.stringify(body) : body }));
  }

  const expectSuccess = (method) => async (path, body, headers) => {
    const answer = await send(method, path, body, headers);
    if (answer.status >= 300)
      assert.fail(`${method} ${path}: ${answer.status} ${JSON.stringify(answer.body)}`);
    return answer.body;
  };

  return {
    send,
    get: expectSuccess('GET'),
    post: expectSuccess('POST'),
    patch: expectSuccess('PATCH'),
    upload: (file) => expectSuccess('POST')('/media', fileForm(file)),
    async refused(status, method, path, body, headers) {
      const answer = await send(method, path, body, headers);
      assert.equal(answer.status, status, `${method} ${path}: ${JSON.stringify(answer.body)}`);
      return answer.body.error;
    },
  };
}
