export interface AppConfig {
  /** Origin of the server, such as `https://zastep.example.org`. */
  apiUrl: string | undefined;
}

export const URL_SCHEME = 'zastep';

let apiUrl = '';

/** Called once by each entry point, before any request or background task runs. */
export function configureApp(config: AppConfig): void {
  if (!config.apiUrl) {
    throw new Error('apiUrl is empty: set EXPO_PUBLIC_API_URL to the address of the server.');
  }
  apiUrl = config.apiUrl.replace(/\/+$/, '');
}

export function getApiUrl(): string {
  return apiUrl;
}

/** Makes a server path absolute. An absolute URL is returned unchanged. */
export function resolveApiUrl(pathOrUrl: string): string {
  return pathOrUrl.startsWith('/') ? `${apiUrl}${pathOrUrl}` : pathOrUrl;
}
