const patternOf = ({ path }) => new RegExp(`^${path.replace(/:\w+/g, '[^/]+')}(\\?|$)`);

const notFound = { status: 404, code: 'not_found', title: 'Not Found', detail: 'Not found.' };

/**
 * Answers the app's requests from `[endpoint, answer]` pairs; an answer may be a function of the
 * request. The app's own client holds each answer to the contract. Returns the requests it got.
 */
export function fakeServer(answers) {
  const requests = [];
  globalThis.fetch = async (url, { method = 'GET', headers = {}, body } = {}) => {
    const [endpoint, answer] =
      answers.find(([each]) => each.method === method && patternOf(each).test(url)) ?? [];
    const request = {
      endpoint,
      url,
      headers,
      body: typeof body === 'string' ? JSON.parse(body) : body,
    };
    requests.push(request);

    const result = endpoint
      ? await (typeof answer === 'function' ? answer(request) : answer)
      : notFound;
    const refused = result?.code && result?.detail;
    const status = refused ? result.status : result === undefined ? 204 : 200;
    const read = async () => result;
    return { ok: !refused, status, headers: new Map(), json: read, arrayBuffer: read };
  };
  return { requests, sentTo: (endpoint) => requests.filter((each) => each.endpoint === endpoint) };
}
