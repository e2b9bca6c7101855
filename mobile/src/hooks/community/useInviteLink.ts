import type { NavigationContainerRef } from '@react-navigation/native';
import { codeInLink } from '@tidyround/core';
import { useEffect } from 'react';
import { z } from 'zod';
import { useDevice } from '../../device/context';
import { recordFormat } from '../../lib/records';
import type { StackRoutes } from '../../navigation/routes';

const KEY = 'invitation';
const storedCode = recordFormat(z.string());
/** Without storage an invitation still opens. It is only not remembered over a restart. */
const carryOn = () => null;

/**
 * Opens an invitation link's guild as soon as the person can reach that screen. The code waits
 * in storage, since fetching the sign-in mail may well end the app.
 */
export function useInviteLink(navigation: NavigationContainerRef<StackRoutes>): void {
  const { links, storage } = useDevice();

  useEffect(() => {
    let waiting: string | undefined;
    let isListening = true;

    const openIfReachable = () => {
      if (waiting === undefined || !navigation.isReady()) return;
      if (!navigation.getRootState()?.routeNames.includes('JoinGuild')) return;
      const code = waiting;
      waiting = undefined;
      navigation.navigate('JoinGuild', { code });
      storage.remove(KEY).catch(carryOn);
    };

    const receive = async (code: string | null | undefined) => {
      if (typeof code !== 'string' || !isListening) return;
      await storage.set(KEY, storedCode.encode(code)).catch(carryOn);
      waiting = code;
      openIfReachable();
    };

    Promise.all([links.initial(), storage.get(KEY).catch(carryOn)]).then(([url, stored]) =>
      receive(codeInLink(url ?? '') ?? storedCode.decode(stored)),
    );
    const subscriptions = [
      links.onOpen(url => receive(codeInLink(url))),
      navigation.addListener('ready', openIfReachable),
      navigation.addListener('state', openIfReachable),
    ];
    return () => {
      isListening = false;
      subscriptions.forEach(unsubscribe => unsubscribe());
    };
  }, [links, storage, navigation]);
}
