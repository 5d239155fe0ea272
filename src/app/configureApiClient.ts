import { HttpStatusCode, isAxiosError, type InternalAxiosRequestConfig } from 'axios';
import { apiClient } from '../api/client';
import { useSessionStore } from '../store/sessionStore';

function getAuthorizationHeader(): string | undefined {
  const { token } = useSessionStore.getState();
  return token ? `Bearer ${token}` : undefined;
}

function addBearerToken(config: InternalAxiosRequestConfig): InternalAxiosRequestConfig {
  config.headers.Authorization ??= getAuthorizationHeader();
  return config;
}

/** A late 401 for an earlier session's token must not end the current session. */
function expireRejectedSession(error: unknown): never {
  if (isAxiosError(error) && error.response?.status === HttpStatusCode.Unauthorized) {
    const sentHeader = error.config?.headers.Authorization;
    if (sentHeader && sentHeader === getAuthorizationHeader()) {
      useSessionStore.getState().expireSession();
    }
  }
  throw error;
}

apiClient.interceptors.request.use(addBearerToken, null, { synchronous: true });
apiClient.interceptors.response.use(null, expireRejectedSession);

export function configureApiClient(baseUrl: string): void {
  apiClient.defaults.baseURL = baseUrl;
}
