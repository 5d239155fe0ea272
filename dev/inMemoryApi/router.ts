import { AxiosError, type AxiosAdapter, type InternalAxiosRequestConfig } from 'axios';
import type { ErrorResponse } from '../../src/api';

export interface RouteRequest<Input = unknown> {
  method: string;
  path: string;
  /** The values of the route pattern's `:name` segments. */
  params: Record<string, string>;
  query: Record<string, string | undefined>;
  /** Names are lower case. */
  headers: Record<string, string | undefined>;
  /** The bearer token. */
  token?: string;
  body: Input;
}

type RouteHandler<Output, Input> = (request: RouteRequest<Input>) => Output | Promise<Output>;

interface Route {
  method: string;
  pattern: RegExp;
  handler: RouteHandler<unknown, unknown>;
}

/** Thrown by a route handler to answer with an error status. */
export class HttpError extends Error {
  readonly status: number;
  readonly body: ErrorResponse;

  constructor(status: number, body: ErrorResponse) {
    super(body.message);
    this.status = status;
    this.body = body;
  }
}

/** Returns `value`, or answers 404 when it is undefined. */
export function requireFound<Value>(value: Value | undefined): Value {
  if (value === undefined) {
    throw new HttpError(404, { code: 'not_found', message: 'This is no longer available.' });
  }
  return value;
}

function parseRequest(config: InternalAxiosRequestConfig): RouteRequest {
  const query = Object.entries(config.params ?? {}).filter(([, value]) => value != null);
  const headers: RouteRequest['headers'] = Object.fromEntries(
    Object.entries(config.headers.toJSON()).map(([name, value]) => [
      name.toLowerCase(),
      String(value),
    ]),
  );
  return {
    method: (config.method ?? 'get').toUpperCase(),
    path: config.url ?? '',
    params: {},
    query: Object.fromEntries(query.map(([name, value]) => [name, String(value)])),
    headers,
    token: headers.authorization?.replace('Bearer ', ''),
    body: config.data ? JSON.parse(config.data) : undefined,
  };
}

/** Answers axios requests in process. The newest matching route wins, so a test can override one. */
export class Router {
  /** Every request that arrived, oldest first. */
  readonly requests: RouteRequest[] = [];
  /** While false, every request fails without a response. */
  isReachable = true;
  private readonly routes: Route[] = [];

  readonly get = this.createRegistrar('GET');
  readonly post = this.createRegistrar('POST');
  readonly put = this.createRegistrar('PUT');
  readonly patch = this.createRegistrar('PATCH');
  readonly delete = this.createRegistrar('DELETE');

  readonly adapter: AxiosAdapter = async config => {
    if (!this.isReachable) {
      throw new AxiosError('Network Error', AxiosError.ERR_NETWORK, config);
    }
    const buildResponse = (status: number, body: unknown) => ({
      status,
      statusText: '',
      headers: {},
      config,
      data: JSON.stringify(body),
    });
    try {
      const body = await this.dispatchRequest(parseRequest(config));
      return buildResponse(body === undefined ? 204 : 200, body);
    } catch (error) {
      if (error instanceof HttpError) {
        const response = buildResponse(error.status, error.body);
        throw new AxiosError(error.message, AxiosError.ERR_BAD_RESPONSE, config, null, response);
      }
      throw error;
    }
  };

  private createRegistrar(method: string) {
    return <Output = void, Input = unknown>(path: string, handler: RouteHandler<Output, Input>) => {
      const pattern = new RegExp(`^${path.replace(/:(\w+)/g, '(?<$1>[^/]+)')}$`);
      this.routes.unshift({ method, pattern, handler: handler as Route['handler'] });
    };
  }

  private dispatchRequest(request: RouteRequest): unknown {
    this.requests.push(request);
    const route = requireFound(
      this.routes.find(
        ({ method, pattern }) => method === request.method && pattern.test(request.path),
      ),
    );
    return route.handler({ ...request, params: { ...route.pattern.exec(request.path)?.groups } });
  }
}
