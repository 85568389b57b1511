import { createRemoteJWKSet, errors, importPKCS8, jwtVerify, SignJWT, type JWTPayload } from 'jose';
import { z } from 'zod';
import type { Clock } from '../clock';
import type { Config } from '../config';
import { HttpError } from '../http/errors';
import { hashSecret } from './secrets';

const ISSUER = 'https://appleid.apple.com';
const TIMEOUT_MS = 5000;

export interface AppleIdentity {
  subject: string;
  /** Only an address that Apple has verified. */
  email: string | null;
}

export const appleRefusal = (): HttpError =>
  new HttpError(401, 'bad_token', 'Apple sign-in was not accepted. Try again.');

function isFaultOfToken(error: unknown): boolean {
  const isFaultOfKeySet =
    error instanceof errors.JWKSTimeout ||
    error instanceof errors.JWKSInvalid ||
    (error as errors.JOSEError).code === errors.JOSEError.code;
  return error instanceof errors.JOSEError && !isFaultOfKeySet;
}

/** Sign in with Apple's REST API. `origin` differs from Apple's only in tests. */
export class AppleAccounts {
  private readonly keys: ReturnType<typeof createRemoteJWKSet>;

  constructor(
    private readonly config: Config,
    private readonly clock: Clock,
    private readonly origin = ISSUER,
  ) {
    this.keys = createRemoteJWKSet(new URL('/auth/keys', origin), { timeoutDuration: TIMEOUT_MS });
  }

  async verify(identityToken: string, nonce: string): Promise<AppleIdentity> {
    const claims = await this.readClaims(identityToken);
    if (claims.nonce !== hashSecret(nonce)) throw appleRefusal();
    // Apple sends this flag as a boolean or as a string.
    const isVerified = String(claims.email_verified) === 'true';
    const email =
      isVerified && typeof claims.email === 'string' ? claims.email.toLowerCase() : null;
    return { subject: claims.sub!, email };
  }

  /** The refresh token is kept only to revoke it. Null where no key is configured. */
  async exchangeCode(code: string): Promise<string | null> {
    const reply = await this.post('/auth/token', { code, grant_type: 'authorization_code' });
    return reply && z.object({ refresh_token: z.string() }).parse(await reply.json()).refresh_token;
  }

  async revoke(token: string): Promise<void> {
    await this.post('/auth/revoke', { token, token_type_hint: 'refresh_token' });
  }

  private async readClaims(identityToken: string): Promise<JWTPayload> {
    const audience = this.config.APPLE_CLIENT_ID;
    if (!audience) {
      throw new HttpError(400, 'apple_off', 'This server has no Apple sign-in. Use your e-mail.');
    }
    try {
      const { payload } = await jwtVerify(identityToken, this.keys, {
        issuer: ISSUER,
        audience,
        algorithms: ['RS256'],
        requiredClaims: ['sub', 'exp', 'nonce'],
        currentDate: this.clock.now(),
      });
      return payload;
    } catch (error) {
      if (isFaultOfToken(error)) throw appleRefusal();
      throw new HttpError(503, 'apple_unavailable', 'Apple could not be reached. Try again.');
    }
  }

  private async post(path: string, fields: Record<string, string>): Promise<Response | null> {
    const { APPLE_CLIENT_ID, APPLE_TEAM_ID, APPLE_KEY_ID, APPLE_PRIVATE_KEY } = this.config;
    if (!APPLE_CLIENT_ID || !APPLE_TEAM_ID || !APPLE_PRIVATE_KEY) return null;
    const secret = await new SignJWT()
      .setProtectedHeader({ alg: 'ES256', kid: APPLE_KEY_ID })
      .setIssuer(APPLE_TEAM_ID)
      .setSubject(APPLE_CLIENT_ID)
      .setAudience(ISSUER)
      .setIssuedAt()
      .setExpirationTime('5 minutes')
      .sign(await importPKCS8(APPLE_PRIVATE_KEY, 'ES256'));
    const reply = await fetch(new URL(path, this.origin), {
      method: 'POST',
      body: new URLSearchParams({ client_id: APPLE_CLIENT_ID, client_secret: secret, ...fields }),
      signal: AbortSignal.timeout(TIMEOUT_MS),
    });
    if (!reply.ok) throw new Error(`Apple answered ${path} with ${reply.status}`);
    return reply;
  }
}
