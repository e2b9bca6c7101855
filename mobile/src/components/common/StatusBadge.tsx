import { type ShownStatus, statusLook } from '../../styles/statusLook';
import { Badge } from './Badge';

interface StatusBadgeProps {
  status: ShownStatus;
  /** In place of the status's usual word. */
  word?: string;
  large?: boolean;
}

export function StatusBadge({ status, word = statusLook[status].word, large }: StatusBadgeProps) {
  return <Badge {...statusLook[status]} word={word} large={large} />;
}
