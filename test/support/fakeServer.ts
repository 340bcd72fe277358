export const API_URL = 'http://api.test';

function createJsonResponse(body, status = 200, headers = {}) {
  return new Response(JSON.stringify(body), {status, headers});
}

export function createErrorResponse(status, code, headers = {}) {
  return createJsonResponse({code, message: code}, status, headers);
}

/**
 * Replaces `fetch`. `handlers` maps "METHOD /path" to a function that takes the
 * request and returns a JSON body or a `Response`. Other routes are unreachable.
 */
export function installFakeServer(handlers = {}) {
  const requests = [];
  globalThis.fetch = async (input, options) => {
    const request = new Request(input, options);
    const route = `${request.method} ${new URL(request.url).pathname}`;
    requests.push({route, request: request.clone()});
    if (!handlers[route]) {
      throw new TypeError(`No handler for route=${route}`);
    }
    const result = await handlers[route](request);
    return result instanceof Response ? result : createJsonResponse(result);
  };
  return {
    handlers,
    getRequests: route =>
      requests
        .filter(entry => entry.route === route)
        .map(entry => entry.request),
  };
}
