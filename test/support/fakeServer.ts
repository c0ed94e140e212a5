import axios, { AxiosError } from 'axios';

export class ErrorResponse {
  constructor(
    readonly status,
    readonly code,
    readonly details = {},
  ) {}
}

class SilentWebSocket {
  addEventListener() {}
  removeEventListener() {}
  send() {}
  close() {}
}

function matchesRoute(route, request) {
  return new RegExp(`^${route.replace(/\{\w+\}/g, '[^/]+')}$`).test(request);
}

/**
 * Answers the app's HTTP requests from `routes`, such as `{ 'GET /reports/{id}': request => body }`.
 * A route is a body, an `ErrorResponse` or a function that returns one. Any other request, and
 * every request while `isReachable` returns false, fails as it does without a network.
 */
export function installFakeServer(routes, isReachable) {
  const server = { routes: { ...routes }, requests: [] };
  globalThis.WebSocket = SilentWebSocket;
  axios.defaults.adapter = async config => {
    const name = `${config.method.toUpperCase()} ${config.url}`;
    const route = Object.keys(server.routes).find(candidate => matchesRoute(candidate, name));
    if (!route || !isReachable()) {
      throw new AxiosError('Network Error', AxiosError.ERR_NETWORK, config);
    }
    const body = typeof config.data === 'string' ? JSON.parse(config.data) : config.data;
    const request = { route, url: config.url, query: config.params, body };
    server.requests.push(request);
    const handler = server.routes[route];
    const result = typeof handler === 'function' ? await handler(request) : handler;
    if (result instanceof ErrorResponse) {
      const { status, code, details } = result;
      const response = { status, data: { code, message: code, details }, headers: {}, config };
      throw new AxiosError(code, AxiosError.ERR_BAD_REQUEST, config, null, response);
    }
    return { status: result === undefined ? 204 : 200, data: result, headers: {}, config };
  };
  return server;
}
