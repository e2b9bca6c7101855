import { useAppSelector } from '../../store/hooks';

/** False without a connection, and with one on which the server cannot be reached. */
export function useOnline(): boolean {
  return useAppSelector(state => state.connection !== 'offline');
}
