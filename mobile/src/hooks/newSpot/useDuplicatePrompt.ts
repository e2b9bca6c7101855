import { useNavigation } from '@react-navigation/native';
import { useEffect, useRef } from 'react';
import type { ShownSpot } from '../../offline/shown';

/**
 * Opens the duplicate chooser when the server finds a match for the spot on screen. It asks once
 * for each refusal, so Back from the chooser is not sent straight there again.
 */
export function useDuplicatePrompt(spot: ShownSpot | undefined) {
  const navigation = useNavigation();
  const itemId = spot?.pending === 'choice' ? spot.id : undefined;
  const asked = useRef<string>(undefined);
  useEffect(() => {
    if (itemId && asked.current !== itemId && navigation.isFocused()) {
      navigation.navigate('DuplicateChoice', { itemId });
    }
    asked.current = itemId;
  }, [itemId, navigation]);
}
