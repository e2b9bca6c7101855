import { Badge } from '../common/Badge';

export function NewMark() {
  return <Badge word="New" tone="onPrimary" fill="primary" />;
}
