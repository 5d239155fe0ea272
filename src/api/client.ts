import axios, { type AxiosRequestConfig } from 'axios';

const REQUEST_TIMEOUT_MS = 15_000;

/** Array values are comma-separated, as `explode: false` in the OpenAPI file requires. */
function serializeParams(params: Record<string, unknown>): string {
  return Object.entries(params)
    .filter(([, value]) => value !== undefined && value !== null)
    .map(([name, value]) => `${name}=${encodeURIComponent(String(value))}`)
    .join('&');
}

export const apiClient = axios.create({
  timeout: REQUEST_TIMEOUT_MS,
  paramsSerializer: serializeParams,
});

/** The transport of every generated operation. `options` carries per-call settings such as `signal`. */
export const sendRequest = async <Body>(
  config: AxiosRequestConfig,
  options?: AxiosRequestConfig,
): Promise<Body> => {
  const headers = { ...config.headers, ...options?.headers };
  const response = await apiClient.request<Body>({ ...config, ...options, headers });
  return response.data;
};
