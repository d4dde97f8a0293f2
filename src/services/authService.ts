import { i18n } from '@/locales/i18n';
import type { ApiSchema } from '@/models/api';
import type { LinkService } from '@/services/device/links';
import { publicHttpClient } from '@/services/httpClient';

/** The server writes the e-mail, and later the notifications, in the language of this header. */
async function postInAppLanguage<Result>(path: string, body: object): Promise<Result> {
  const headers = { 'Accept-Language': i18n.language };
  return (await publicHttpClient.post<Result>(path, body, { headers })).data;
}

export function requestSignInCode(email: string): Promise<void> {
  return postInAppLanguage('/auth/request', { email });
}

export async function verifySignInCode(email: string, code: string): Promise<string> {
  return (await postInAppLanguage<ApiSchema<'SessionToken'>>('/auth/verify', { email, code }))
    .token;
}

/** Resolves to the session token, or to null when the user closes the provider's page. */
export async function authorizeWithProvider(links: LinkService): Promise<string | null> {
  const { authorizationUrl, codeVerifier } = await postInAppLanguage<
    ApiSchema<'OidcAuthorization'>
  >('/auth/oidc/start', { redirectUrl: links.getAuthRedirectUrl() });
  const callbackUrl = await links.openAuthSession(authorizationUrl);
  if (!callbackUrl) return null;
  const body = { callbackUrl, codeVerifier };
  return (await postInAppLanguage<ApiSchema<'SessionToken'>>('/auth/oidc/finish', body)).token;
}
