import { useCallback } from 'react';
import { useAppDispatch, useAppSelector } from '../../store/hooks';
import { changeSettings, type Settings } from '../../store/settings';

/** A change applies at once. The region and the location mode reach the server when they can. */
export function useSettings() {
  const dispatch = useAppDispatch();
  const settings: Settings = useAppSelector(state => state.settings);
  const change = useCallback(
    (changes: Partial<Settings>) => dispatch(changeSettings(changes)),
    [dispatch],
  );
  return { settings, change };
}
