import type { ThunkAction, UnknownAction } from '@reduxjs/toolkit';
import type { DeviceServices } from '../device/services';
import type { ApiContext } from '../lib/api';
import type { InTurn } from '../lib/turns';
import type { KeptCredentials } from './credentials';
import type { createStore, reducer } from './index';

export type DataServices = Pick<
  DeviceServices,
  'storage' | 'vault' | 'files' | 'transport' | 'connectivity' | 'lifecycle' | 'clock' | 'newId'
>;

/** What every thunk is handed. */
export interface StoreContext extends DataServices, ApiContext {
  credentials: KeptCredentials;
  /** Storage is written in turns, and the account changes only between them. */
  inTurn: InTurn;
}

export type AppState = ReturnType<typeof reducer>;
export type AppStore = ReturnType<typeof createStore>;
export type AppDispatch = AppStore['dispatch'];
export type Thunk<Result = Promise<void>> = ThunkAction<
  Result,
  AppState,
  StoreContext,
  UnknownAction
>;
