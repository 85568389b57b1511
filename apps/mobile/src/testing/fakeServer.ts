export interface SeenRequest {
  /** As in `GET /me`, without the query string. */
  route: string;
  url: URL;
  token: string | undefined;
  body: unknown;
}

type Answer = (request: SeenRequest) => unknown;

export function refusal(status: number, message = 'Refused.', headers = {}): Response {
  return new Response(JSON.stringify({ code: 'refused', message }), { status, headers });
}

/**
 * Replaces `fetch` with answers by route: a JSON value or a `Response`. A route that has no answer
 * fails as a lost connection does. Returns the requests seen so far.
 */
export function fakeServer(answers: Record<string, Answer> = {}): SeenRequest[] {
  const seen: SeenRequest[] = [];
  globalThis.fetch = async (address, { method = 'GET', headers, body } = {}) => {
    const url = new URL(String(address));
    const request = {
      route: `${method} ${decodeURIComponent(url.pathname)}`,
      url,
      token: new Headers(headers).get('Authorization')?.replace('Bearer ', ''),
      body: typeof body === 'string' ? JSON.parse(body) : body,
    };
    seen.push(request);
    const answer = answers[request.route];
    if (!answer) throw new TypeError('Network request failed');
    const reply = await answer(request);
    return reply instanceof Response ? reply : new Response(JSON.stringify(reply));
  };
  return seen;
}
