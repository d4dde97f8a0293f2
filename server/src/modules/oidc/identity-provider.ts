import * as oidc from 'openid-client';
import type { Config } from '../../config.ts';
import { emailSchema } from '../../lib/schemas.ts';
import { hashToken } from '../../lib/tokens.ts';

export const CALLBACK_PATH = '/auth/oidc/callback';

const REQUEST_TIMEOUT_SECONDS = 8;
const LOOPBACK_HOSTNAMES = ['localhost', '127.0.0.1', '[::1]'];

export interface Identity {
  issuer: string;
  subject: string;
  /** Set only when the provider states that it has verified the address. */
  verifiedEmail: string | undefined;
  name: string | undefined;
}

type ProviderSettings = Pick<Config, 'PUBLIC_URL' | 'OIDC_CLIENT_SECRET'> & {
  issuer: URL;
  clientId: string;
};

/**
 * The app that starts a sign-in holds the PKCE verifier, and `state` and `nonce` derive from it.
 * The server therefore stores nothing between the steps, and an intercepted code is useless.
 */
function deriveChecks(clientName: string, codeVerifier: string) {
  return {
    state: `${clientName}.${hashToken(`state:${codeVerifier}`)}`,
    nonce: hashToken(`nonce:${codeVerifier}`),
  };
}

export function parseClientName(state: string) {
  return state.replace(/\..*/s, '');
}

export class IdentityProvider {
  private configuration?: oidc.Configuration;

  constructor(private readonly settings: ProviderSettings) {}

  async startAuthorization(clientName: string) {
    const codeVerifier = oidc.randomPKCECodeVerifier();
    const url = oidc.buildAuthorizationUrl(await this.getConfiguration(), {
      redirect_uri: this.settings.PUBLIC_URL + CALLBACK_PATH,
      scope: 'openid email profile',
      code_challenge: await oidc.calculatePKCECodeChallenge(codeVerifier),
      code_challenge_method: 'S256',
      ...deriveChecks(clientName, codeVerifier),
    });
    return { authorizationUrl: url.href, codeVerifier };
  }

  async finishAuthorization(parameters: URLSearchParams, codeVerifier: string): Promise<Identity> {
    const configuration = await this.getConfiguration();
    const { state, nonce } = deriveChecks(
      parseClientName(parameters.get('state') ?? ''),
      codeVerifier,
    );
    const tokens = await oidc.authorizationCodeGrant(
      configuration,
      new URL(`${this.settings.PUBLIC_URL}${CALLBACK_PATH}?${parameters}`),
      { pkceCodeVerifier: codeVerifier, expectedState: state, expectedNonce: nonce },
    );
    const idToken = tokens.claims();
    if (!idToken) throw new Error('The token response has no ID token.');
    const claims =
      idToken.email === undefined && configuration.serverMetadata().userinfo_endpoint
        ? await oidc.fetchUserInfo(configuration, tokens.access_token, idToken.sub)
        : idToken;
    return {
      issuer: idToken.iss,
      subject: idToken.sub,
      verifiedEmail:
        claims.email_verified === true ? emailSchema.safeParse(claims.email).data : undefined,
      name: typeof claims.name === 'string' ? claims.name : undefined,
    };
  }

  /** Discovery runs on first use, so that the server starts while the provider is down. */
  private async getConfiguration() {
    const { issuer, clientId, OIDC_CLIENT_SECRET: secret } = this.settings;
    this.configuration ??= await oidc.discovery(
      issuer,
      clientId,
      undefined,
      secret ? oidc.ClientSecretBasic(secret) : oidc.None(),
      {
        timeout: REQUEST_TIMEOUT_SECONDS,
        execute: LOOPBACK_HOSTNAMES.includes(issuer.hostname) ? [oidc.allowInsecureRequests] : [],
      },
    );
    return this.configuration;
  }
}
