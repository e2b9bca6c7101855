import { useEffect, useState, type ReactNode } from 'react';
import { Provider } from 'react-redux';
import { createStore } from './index';
import { runStore } from './run';
import type { AppStore, DataServices } from './types';

interface Props {
  services: DataServices;
  children: ReactNode;
}

/** Shows its children once what the phone has stored is loaded. It never waits for the network. */
export function StoreProvider({ services, children }: Props) {
  const [loaded, setLoaded] = useState<AppStore>();
  const [failure, setFailure] = useState<Error>();

  useEffect(() => {
    const store = createStore(services);
    const life = new AbortController();
    runStore(store, life.signal).then(() => {
      if (!life.signal.aborted) setLoaded(store);
    }, setFailure);
    return () => life.abort();
  }, [services]);

  // Opening without what is stored would say that everything is sent, and overwrite the drafts.
  if (failure) throw failure;
  return loaded ? <Provider store={loaded}>{children}</Provider> : null;
}
