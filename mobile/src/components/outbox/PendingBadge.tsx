import CircleAlert from 'lucide-react-native/icons/circle-alert';
import Split from 'lucide-react-native/icons/split';
import type { PendingState } from '../../offline/item';
import { statusLook } from '../../styles/statusLook';
import { Badge } from '../common/Badge';

export const pendingLook = {
  waiting: statusLook.waiting,
  choice: { ...statusLook.waiting, word: 'Needs your choice', icon: Split },
  draft: { ...statusLook.waiting, word: 'Draft, not sent', icon: CircleAlert },
};

export function PendingBadge({ state }: { state: PendingState }) {
  return <Badge {...pendingLook[state]} />;
}
