import { DAY_MS } from '@tidyround/core';
import { accountApi } from '../lib/account';
import { api } from '../lib/api';
import { updatesApi } from '../lib/updates';
import { storeCache } from '../offline/cacheStorage';
import { sweepOutboxFolder } from '../offline/photoFiles';
import { prefetch } from '../offline/prefetch';
import { sendOutbox } from '../offline/sender';
import { PROFILE_KEY, profileFormat, withAccountStorage } from './account';
import { followConnection } from './connection';
import { startJobs, type Job } from './jobs';
import { storeSettings, syncSettings } from './settings';
import { recoverTokens, restoreSignIn } from './signIn';
import type { AppStore } from './types';

/** Keeps the profile and its recent points current, whichever screen is open. */
const followProfile: Job = ({ dispatch, watch, onStop }) => {
  onStop(dispatch(accountApi.endpoints.me.initiate()).unsubscribe);
  onStop(dispatch(updatesApi.endpoints.scoring.initiate()).unsubscribe);
  watch(
    state => state.account.profile,
    profile => {
      if (!profile) return;
      const text = profileFormat.encode(profile);
      dispatch(withAccountStorage(account => account.set(PROFILE_KEY, text))).catch(() => {});
    },
  );
};

const ACCOUNT_JOBS = [recoverTokens, sendOutbox, followProfile, syncSettings, storeCache, prefetch];

/** Loads what is stored, then runs the background jobs until `signal` aborts. */
export async function runStore(store: AppStore, signal: AbortSignal): Promise<void> {
  await store.dispatch(restoreSignIn());
  if (signal.aborted) return;

  const followAccount: Job = ({ dispatch, watch, onStop }) => {
    let accountLife = new AbortController();
    watch(
      state => state.account.profile?.id,
      accountId => {
        accountLife.abort();
        accountLife = new AbortController();
        if (accountId) startJobs(ACCOUNT_JOBS, store, accountLife.signal);
      },
    );
    onStop(() => {
      accountLife.abort();
      dispatch(api.util.resetApiState());
    });
  };
  const sweep: Job = tools => tools.inTurn(() => sweepOutboxFolder(tools, DAY_MS));
  startJobs([storeSettings, followConnection, followAccount, sweep], store, signal);
}
