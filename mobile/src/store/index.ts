import { combineSlices, configureStore } from '@reduxjs/toolkit';
import { api } from '../lib/api';
import { createClient } from '../lib/client';
import { takingTurns } from '../lib/turns';
import { cacheSlice } from '../offline/cache';
import { outboxSlice } from '../offline/outbox';
import { accountSlice } from './account';
import { connectionChanged, connectionSlice, noteExchange } from './connection';
import { keepCredentials } from './credentials';
import { settingsSlice } from './settings';
import { expireSignIn } from './signOut';
import type { DataServices, StoreContext } from './types';
import { valuesSlice } from './values';

export const reducer = combineSlices(
  api,
  accountSlice,
  settingsSlice,
  connectionSlice,
  valuesSlice,
  outboxSlice,
  cacheSlice,
);

/** Nothing is read or sent until `runStore`. */
export function createStore(services: DataServices) {
  let lastStamp = 0;
  const credentials = keepCredentials(services.vault);
  const context: StoreContext = {
    ...services,
    credentials,
    inTurn: takingTurns(),
    stamp: () => (lastStamp = Math.max(services.clock.now().getTime(), lastStamp + 1)),
    client: createClient(services.transport, credentials, {
      onExchange: answered => store.dispatch(noteExchange(answered)),
      onHealthCheck: answered => store.dispatch(connectionChanged(answered)),
      onExpired: () => store.dispatch(expireSignIn()),
    }),
  };

  const store = configureStore({
    reducer,
    middleware: defaults =>
      defaults({
        thunk: { extraArgument: context },
        // Both would walk the whole cache after every action.
        immutableCheck: false,
        serializableCheck: false,
      }).concat(api.middleware),
  });
  return store;
}
