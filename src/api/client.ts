import axios, { type AxiosInstance, type AxiosRequestConfig, type AxiosResponse } from 'axios';

import { AppError, hasErrorCode } from '../domain/errors';
import type { paths } from './schema';
import type { ErrorBody } from './types';

const DEFAULT_TIMEOUT_MS = 30_000;

type Method = 'get' | 'post' | 'put' | 'patch' | 'delete';
type PathFor<M extends Method> = {
  [Path in keyof paths]: paths[Path][M] extends { responses: unknown } ? Path : never;
}[keyof paths];
type JsonContent<Body> = { content: { 'application/json': Body } };
type ParametersOf<Operation> = Operation extends { parameters: infer All }
  ? Omit<All, 'header' | 'cookie'>
  : never;
type BodyOf<Operation> = Operation extends { requestBody: JsonContent<infer Body> }
  ? { body: Body }
  : { body?: never };
type ResultOf<Operation> = Operation extends { responses: infer Responses }
  ? Responses[keyof Responses & (200 | 201 | 202 | 204)] extends JsonContent<infer Body>
    ? Body
    : void
  : never;

interface RequestOptions {
  path?: Record<string, string>;
  query?: object;
  body?: unknown;
  signal?: AbortSignal;
  timeout?: number;
}

/** Supplies the access token of one account. */
export interface TokenSource {
  getAccessToken(): string;
  /** Resolves once a token newer than `rejectedToken` is available. */
  refreshAccessToken(rejectedToken: string): Promise<void>;
}

function parseErrorBody(data: unknown): ErrorBody | null {
  let body = data;
  // A binary request receives its JSON error as bytes.
  if (data instanceof ArrayBuffer || ArrayBuffer.isView(data)) {
    try {
      body = JSON.parse(new TextDecoder().decode(data as ArrayBuffer));
    } catch {
      return null;
    }
  }
  const isErrorBody =
    typeof body === 'object' && body !== null && 'code' in body && 'details' in body;
  return isErrorBody ? (body as ErrorBody) : null;
}

/** Anything but this API's own error body, such as a proxy's 403, counts as no connection. */
function toAppError(error: unknown): unknown {
  if (!axios.isAxiosError(error)) {
    return error;
  }
  const body = parseErrorBody(error.response?.data);
  return body
    ? new AppError(body.code, body.message, body.details)
    : new AppError('network_unreachable', error.message);
}

/** The HTTP API. Every failure rejects with an `AppError`. */
export class ApiClient {
  private readonly http: AxiosInstance;

  constructor(
    readonly baseUrl: string,
    readonly tokens?: TokenSource,
    defaults: AxiosRequestConfig = {},
  ) {
    this.http = axios.create({ baseURL: baseUrl, timeout: DEFAULT_TIMEOUT_MS, ...defaults });
  }

  /** Calls a JSON operation of the OpenAPI file. */
  async request<M extends Method, Path extends PathFor<M>>(
    method: M,
    template: Path,
    options: ParametersOf<paths[Path][M]> &
      BodyOf<paths[Path][M]> &
      Pick<RequestOptions, 'signal' | 'timeout'>,
  ): Promise<ResultOf<paths[Path][M]>> {
    const { path = {}, query, body, signal, timeout } = options as RequestOptions;
    const url = template.replace(/\{(\w+)\}/g, (_, name: string) =>
      encodeURIComponent(path[name] ?? ''),
    );
    const response = await this.send<ResultOf<paths[Path][M]>>({
      method,
      url,
      params: query,
      data: body,
      signal,
      timeout,
    });
    if (response.status !== 204 && typeof response.data !== 'object') {
      throw new AppError('network_unreachable', `The response to ${url} is not JSON.`);
    }
    return response.data;
  }

  /** Sends any request, for binary transfers. An expired access token is refreshed once. */
  async send<Body>(config: AxiosRequestConfig): Promise<AxiosResponse<Body>> {
    if (!this.tokens) {
      return this.sendOnce(config);
    }
    const accessToken = this.tokens.getAccessToken();
    try {
      return await this.sendOnce(config, accessToken);
    } catch (error) {
      if (!hasErrorCode(error, 'invalid_access_token')) {
        throw error;
      }
      await this.tokens.refreshAccessToken(accessToken);
      return this.sendOnce(config, this.tokens.getAccessToken());
    }
  }

  private async sendOnce<Body>(
    config: AxiosRequestConfig,
    accessToken?: string,
  ): Promise<AxiosResponse<Body>> {
    const authorization = accessToken ? { Authorization: `Bearer ${accessToken}` } : {};
    try {
      return await this.http.request<Body>({
        ...config,
        headers: { ...config.headers, ...authorization },
      });
    } catch (error) {
      // The response to a HEAD request has no body, so its status alone names an expired token.
      if (config.method === 'head' && axios.isAxiosError(error) && error.status === 401) {
        throw new AppError('invalid_access_token', 'The HEAD request was refused with status 401.');
      }
      throw toAppError(error);
    }
  }
}
