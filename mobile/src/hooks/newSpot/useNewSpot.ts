import { useEffect, useEffectEvent, useState } from 'react';
import type { ScreenProps } from '../../navigation/routes';
import { isWorthKeeping } from '../../places/draft';
import { useConfirm } from '../common/useConfirm';
import { useNewSpotDraft } from './useNewSpotDraft';
import { useOutbox } from '../outbox/useOutbox';
import { usePinPlacing } from './usePinPlacing';
import { usePlaceCheck } from './usePlaceCheck';

export type NewSpotFlow = ReturnType<typeof useNewSpot>;

/** A new report, from its pin to the outbox or to the history that it belongs in. */
export function useNewSpot({ navigation }: ScreenProps<'NewSpot'>) {
  const { draft, change, clear } = useNewSpotDraft();
  const { queueSpot } = useOutbox();
  const confirm = useConfirm();

  const [resumed, setResumed] = useState(() => isWorthKeeping(draft));
  const [isCurrent, setCurrent] = useState(resumed);
  const place = isCurrent ? draft.place : null;
  const pin = usePinPlacing(placed => change({ place: placed }));
  const check = usePlaceCheck(place);
  const [prefersMap, setPrefersMap] = useState<boolean>();
  const onMap = prefersMap ?? pin.usesDevice;
  /** The matches on screen when the person left the place step. Null until they do. */
  const [ruledOut, setRuledOut] = useState<string[] | null>(null);

  const begin = useEffectEvent(() => {
    if (resumed) return;
    // What is stored is at most a pin.
    void clear();
    setCurrent(true);
    void pin.moveToDevice();
  });
  useEffect(() => begin(), []);

  // The swipe would leave the screen, where Back returns to the place step.
  useEffect(() => navigation.setOptions({ gestureEnabled: !ruledOut }), [navigation, ruledOut]);

  function switchInput() {
    pin.stopWaiting();
    setPrefersMap(!onMap);
  }

  async function startOver() {
    const agreed = await confirm({
      title: 'Start over?',
      message: 'The text and photo of your unfinished report will be lost.',
      confirmLabel: 'Discard it',
      cancelLabel: 'Keep it',
      destructive: true,
    });
    if (!agreed) return;
    void clear();
    setResumed(false);
    setPrefersMap(undefined);
    await pin.moveToDevice();
  }

  /** Rejects if the report could not be stored. The draft then stays. */
  async function submit() {
    if (!place || !ruledOut) return;
    const spotId = await queueSpot({
      ...place.point,
      id: draft.id,
      text: draft.text,
      photo: draft.photo,
      different_from: ruledOut,
      region_id: check.region?.id ?? null,
    });
    if (navigation.isFocused()) navigation.replace('SpotDetail', { spotId });
    void clear();
  }

  return {
    step: ruledOut ? ('details' as const) : ('place' as const),
    draft,
    change,
    place,
    pin,
    check,
    onMap,
    switchInput,
    resumed,
    startOver,
    /** The server's answer came after the person had gone on to the details. */
    hasUnseenMatch: check.matches.some(
      ({ spot }) => spot.id !== draft.id && !ruledOut?.includes(spot.id),
    ),
    join: (spotId: string) => navigation.navigate('AddUpdate', { spotId, fromNewSpot: true }),
    toDetails: () => setRuledOut(check.matches.map(({ spot }) => spot.id)),
    toPlace: () => setRuledOut(null),
    submit,
  };
}
