type Headers = Record<string, string>;

/** HTTP client that resolves for every status. `body` is parsed JSON, or text. */
export function createApiClient(baseUrl: string, token?: string) {
  async function sendRequest(
    method: string,
    path: string,
    body?: unknown,
    headers: Headers = {},
  ) {
    const isJson = body !== undefined && !Buffer.isBuffer(body);
    const response = await fetch(baseUrl + path, {
      method,
      headers: {
        ...(token && { authorization: `Bearer ${token}` }),
        ...(isJson && { 'content-type': 'application/json' }),
        ...headers,
      },
      body: isJson ? JSON.stringify(body) : body,
    });
    const text = await response.text();
    const hasJsonBody = response.headers.get('content-type')?.includes('json');
    return {
      status: response.status,
      headers: response.headers,
      body: hasJsonBody ? JSON.parse(text) : text,
    };
  }

  return {
    sendRequest,
    get: (path: string, headers?: Headers) =>
      sendRequest('GET', path, undefined, headers),
    post: (path: string, body?: unknown, headers?: Headers) =>
      sendRequest('POST', path, body, headers),
    put: (path: string, body?: unknown, headers?: Headers) =>
      sendRequest('PUT', path, body, headers),
    patch: (path: string, body?: unknown) => sendRequest('PATCH', path, body),
    delete: (path: string) => sendRequest('DELETE', path),
  };
}

export type ApiClient = ReturnType<typeof createApiClient>;

/** For set-up steps: returns the response body, and throws on a refusal. */
export async function requireSuccess(request: ReturnType<ApiClient['get']>) {
  const { status, body } = await request;
  if (status >= 300) {
    throw new Error(
      `Expected a 2xx status, got ${status}: ${JSON.stringify(body)}`,
    );
  }
  return body;
}
