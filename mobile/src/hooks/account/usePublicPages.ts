import { useDevice } from '../../device/context';
import { useToast } from '../common/useToast';

export type PublicPage = 'rules' | 'privacy' | 'delete-account';

/** Opens one of the server's information pages in the browser. */
export function usePublicPages() {
  const { links, transport } = useDevice();
  const toast = useToast();
  return (page: PublicPage) => {
    const url = `${transport.baseUrl}/${page}`;
    return links.open(url).catch(() => toast(`No browser opened. The page is at ${url}`, 'error'));
  };
}
