import type { BottomTabScreenProps } from '@react-navigation/bottom-tabs';
import { StackActions, useNavigation, useRoute } from '@react-navigation/native';
import type { Bounds } from '@tidyround/core';
import { useEffect, useEffectEvent } from 'react';
import type { StackRoutes, TabRoutes } from '../../navigation/routes';

type Home = BottomTabScreenProps<TabRoutes, 'Home'>;

/** Gives the function that returns to Home and moves its map. */
export function useShowOnMap() {
  const navigation = useNavigation();
  return (frame: Bounds) => {
    const home: StackRoutes['Tabs'] = { screen: 'Home', params: { frame } };
    navigation.dispatch(StackActions.popTo('Tabs', home));
  };
}

/** Home's side: answers each request once, as soon as the map can move. */
export function useMapRequests(canMove: boolean, show: (frame: Bounds) => void) {
  const navigation = useNavigation<Home['navigation']>();
  const asked = useRoute<Home['route']>().params?.frame;
  const answer = useEffectEvent((frame: Bounds) => {
    show(frame);
    navigation.setParams({ frame: undefined });
  });
  useEffect(() => {
    if (canMove && asked) answer(asked);
  }, [canMove, asked]);
}
