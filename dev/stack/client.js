// A small API client for sample athletes and tests. Every call resolves to `{ status, body }`.

export function createClient(apiUrl, token) {
  async function call(method, path, body, headers) {
    const isJson = body !== undefined && !(body instanceof FormData);
    const response = await fetch(apiUrl + path, {
      method,
      headers: {
        ...(token && { authorization: `Bearer ${token}` }),
        ...(isJson && { 'content-type': 'application/json' }),
        ...headers,
      },
      body: isJson ? JSON.stringify(body) : body,
    });
    const bytes = Buffer.from(await response.arrayBuffer());
    const repliedJson = response.headers.get('content-type')?.startsWith('application/json');
    return {
      status: response.status,
      headers: response.headers,
      body: repliedJson ? JSON.parse(bytes) : bytes,
    };
  }

  const verbs = ['get', 'post', 'put', 'patch', 'delete'].map((verb) => [
    verb,
    (...request) => call(verb.toUpperCase(), ...request),
  ]);
  return { token, ...Object.fromEntries(verbs) };
}

/** Signs in as an athlete does, reading the code from the mail stand-in. */
export async function signInByMail(apiUrl, mail, email) {
  const stranger = createClient(apiUrl);
  // Each sign-in comes from its own caller, so that a batch of them stays under the rate limit.
  const caller = { 'x-forwarded-for': `2001:db8::${mail.inbox.length.toString(16)}` };
  await stranger.post('/v1/auth/code', { email }, caller);
  const code = mail.lastCodeFor(email);
  const { body } = await stranger.post('/v1/auth/verify', { email, code }, caller);
  if (!body.token) throw new Error(`Could not sign in: ${body.error.message}`);
  return { email, ...createClient(apiUrl, body.token) };
}
