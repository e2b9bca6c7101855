import { useCallback, useEffect, useRef, useState } from 'react';
import { Keyboard } from 'react-native';
import { useDevice } from '../../device/context';
import type { PhotoOrigin } from '../../device/photos';
import { checkPhoto, discardTemporary } from '../../photos/check';
import type { PhotoProblem } from '../../photos/problems';

export type CheckState = { origin: PhotoOrigin } & (
  | { step: 'checking' }
  | { step: 'passed'; uri: string }
  | { step: 'refused'; problem: PhotoProblem }
);

/** One go at a photo. `uri` is the temporary file that it would leave behind. */
interface Attempt {
  uri?: string;
}

export type PhotoCheck = ReturnType<typeof usePhotoCheck>;

/** Takes a photo from the picker to the outbox folder. `onChange` gets its file name there. */
export function usePhotoCheck(onChange: (fileName: string | null) => unknown) {
  const device = useDevice();
  const [state, setState] = useState<CheckState | null>(null);
  const current = useRef<Attempt>({});

  const abandon = useCallback(() => {
    if (current.current.uri) void discardTemporary(device, current.current.uri);
    current.current = {};
  }, [device]);
  useEffect(() => abandon, [abandon]);

  function drop() {
    abandon();
    setState(null);
  }

  async function pick(origin: PhotoOrigin) {
    Keyboard.dismiss();
    const picked = await device.picker.pick(origin);
    if (picked.outcome === 'cancelled') return;
    abandon();
    if (picked.outcome !== 'picked') {
      const problem = picked.outcome === 'denied' ? (`${origin}_denied` as const) : picked.outcome;
      return setState({ origin, step: 'refused', problem });
    }

    const attempt = current.current;
    setState({ origin, step: 'checking' });
    const verdict = await checkPhoto(device, picked.uri);
    if (attempt !== current.current) {
      if ('uri' in verdict) await discardTemporary(device, verdict.uri);
    } else if ('uri' in verdict) {
      attempt.uri = verdict.uri;
      setState({ origin, step: 'passed', ...verdict });
    } else {
      setState({ origin, step: 'refused', ...verdict });
    }
  }

  async function keep() {
    const { uri } = current.current;
    if (!uri || !state) return;
    current.current = {};
    const fileName = `${device.newId()}.jpg`;
    try {
      await device.files.keep(uri, 'outbox', fileName);
    } catch {
      await discardTemporary(device, uri);
      return setState({ origin: state.origin, step: 'refused', problem: 'not_stored' });
    }
    setState(null);
    onChange(fileName);
  }

  function openSettings() {
    drop();
    return device.links.openAppSettings();
  }

  return { state, pick, keep, drop, openSettings, remove: () => onChange(null) };
}
