import { useUpdateActions } from '../../hooks/history/useUpdateActions';
import type { ShownUpdate } from '../../offline/shown';
import { Button } from '../common/Button';
import { Row } from '../common/Layout';

export function OwnUpdateButtons({ update }: { update: ShownUpdate }) {
  const actions = useUpdateActions();
  const removal = update.pending ? 'Discard' : 'Delete';
  return (
    <Row gap="none">
      {actions.canEdit(update) && (
        <Button
          compact
          variant="link"
          label="Edit"
          spokenLabel="Edit update"
          onPress={() => actions.edit(update)}
        />
      )}
      <Button
        compact
        variant="dangerLink"
        label={removal}
        spokenLabel={`${removal} update`}
        busy={actions.isRemoving(update)}
        onPress={() => actions.remove(update)}
      />
    </Row>
  );
}
