import { z } from 'zod';
import { defineEndpoint, okSchema } from '../api';
import { emailSchema, profileEditSchema, userSchema } from './user';

export const SIGN_IN_MINUTES = 10;
export const SIGN_IN_CODE_LENGTH = 6;

export const signInCodeSchema = z
  .string()
  .transform(code => code.replace(/[\s-]/g, ''))
  .pipe(
    z
      .string()
      .regex(/^\d*$/, 'Use digits only.')
      .length(SIGN_IN_CODE_LENGTH, `Enter the ${SIGN_IN_CODE_LENGTH} digits from the e-mail.`),
  );

const signedInSchema = z.object({ sessionToken: z.string(), user: userSchema });
export type SignedIn = z.infer<typeof signedInSchema>;

export const accountsApi = {
  sendLink: defineEndpoint({
    method: 'POST',
    path: '/auth/magic',
    summary: 'Send a sign-in link and code',
    isPublic: true,
    body: z.object({ email: emailSchema }),
    status: 202,
    // `terminal` on a server without mail, so that the app can say where to look.
    response: z.object({ delivery: z.enum(['mail', 'terminal']) }),
  }),
  verifyLink: defineEndpoint({
    method: 'POST',
    path: '/auth/verify',
    summary: "Spend a link's token on a session",
    isPublic: true,
    body: z.object({ token: z.string().min(1).max(200) }),
    response: signedInSchema,
  }),
  verifyCode: defineEndpoint({
    method: 'POST',
    path: '/auth/code',
    summary: "Spend the newest mail's code on a session",
    isPublic: true,
    body: z.object({ email: emailSchema, code: signInCodeSchema }),
    response: signedInSchema,
  }),
  signInWithApple: defineEndpoint({
    method: 'POST',
    path: '/auth/apple',
    summary: "Exchange Apple's identity token for a session",
    isPublic: true,
    body: z.object({
      identityToken: z.string().min(1).max(8192),
      nonce: z.string().min(16).max(200).describe('Apple was given its SHA-256, in hex.'),
      authorizationCode: z.string().max(1024).nullish(),
    }),
    response: signedInSchema,
  }),
  signOut: defineEndpoint({
    method: 'POST',
    path: '/auth/sign-out',
    summary: 'End this session, or all of them',
    query: z.object({ scope: z.enum(['this', 'all']).default('this') }),
    response: okSchema,
  }),
  me: defineEndpoint({
    method: 'GET',
    path: '/me',
    summary: 'Read the account',
    response: userSchema,
  }),
  editMe: defineEndpoint({
    method: 'PATCH',
    path: '/me',
    summary: 'Change the profile',
    body: profileEditSchema,
    response: userSchema,
  }),
  deleteMe: defineEndpoint({
    method: 'DELETE',
    path: '/me',
    summary: 'Delete the account and all of its rows',
    response: userSchema,
  }),
};
