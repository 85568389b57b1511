import { accountsApi } from '@twinpicks/core';
import { eraseAccountData } from '@/services/accountStorage';
import { callApi } from '@/services/api';
import { eraseSharedFiles } from '@/services/files';
import { resetAddress } from '@/services/links';
import { repliesStored } from '@/services/replyCache';
import { stopLibrary } from './library';
import { currentSession, endSession } from './session';

async function leave(): Promise<void> {
  resetAddress();
  await endSession();
}

/** Works offline: the phone forgets the token whether or not the server hears of it. */
export async function signOut(): Promise<void> {
  const token = currentSession()?.token;
  await leave();
  callApi(accountsApi.signOut, { query: { scope: 'this' } }, { token }).catch(() => undefined);
}

/** Rejects, and stays signed in, unless the server ended the sessions. */
export async function signOutEverywhere(): Promise<void> {
  await callApi(accountsApi.signOut, { query: { scope: 'all' } });
  await leave();
}

/** Rejects, and erases nothing, unless the server deleted the account. */
export async function deleteAccount(): Promise<void> {
  const { id } = await callApi(accountsApi.deleteMe, {});
  try {
    await leave();
  } finally {
    // A write still under way would otherwise land after the erasing.
    await Promise.allSettled([stopLibrary(), repliesStored()]);
    await eraseAccountData(id);
    eraseSharedFiles();
  }
}
