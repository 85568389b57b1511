import type { accountsApi, EndpointInput } from '@twinpicks/core';
import * as Apple from 'expo-apple-authentication';
import * as Crypto from 'expo-crypto';
import { Platform } from 'react-native';

type AppleProof = EndpointInput<typeof accountsApi.signInWithApple>['body'];

export async function isAppleSignInAvailable(): Promise<boolean> {
  return Platform.OS === 'ios' && Apple.isAvailableAsync();
}

/** Null if the user backs out. Apple sees only the nonce's hash, so its token alone signs nobody in. */
export async function askApple(): Promise<AppleProof | null> {
  const nonce = Crypto.randomUUID();
  try {
    const { identityToken, authorizationCode } = await Apple.signInAsync({
      requestedScopes: [Apple.AppleAuthenticationScope.EMAIL],
      nonce: await Crypto.digestStringAsync(Crypto.CryptoDigestAlgorithm.SHA256, nonce),
    });
    if (!identityToken) throw new Error('Apple returned no identity token.');
    return { identityToken, authorizationCode, nonce };
  } catch (error) {
    if ((error as { code?: string }).code === 'ERR_REQUEST_CANCELED') return null;
    throw error;
  }
}
