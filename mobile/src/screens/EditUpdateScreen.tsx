import { EDIT_WINDOW_HOURS, HOUR_MS, NOTE_LENGTH, type Update } from '@tidyround/core';
import { AppText } from '../components/common/AppText';
import { Banner } from '../components/common/Banner';
import { Button } from '../components/common/Button';
import { FormField } from '../components/common/FormField';
import { Row } from '../components/common/Layout';
import { NotLoaded } from '../components/common/QueryState';
import { Screen } from '../components/common/Screen';
import { StatusBadge } from '../components/common/StatusBadge';
import { useEditUpdateForm } from '../hooks/history/useEditUpdateForm';
import { useNow } from '../hooks/common/useNow';
import { useUpdate } from '../hooks/history/useUpdate';
import type { ScreenProps } from '../navigation/routes';
import { formatDateTime } from '../text/dates';

const TITLE = 'Edit update';

function EditForm({ update }: { update: Update }) {
  const now = useNow();
  const form = useEditUpdateForm(update);
  const closes = formatDateTime(Date.parse(update.created_at) + EDIT_WINDOW_HOURS * HOUR_MS, now);
  return (
    <Screen
      title={TITLE}
      footer={
        <>
          {form.failure ? <Banner kind="error" message={form.failure} /> : null}
          <Button label="Save changes" busy={form.isSaving} onPress={form.save} />
        </>
      }
    >
      <Row wrap>
        <StatusBadge status={update.status_reported} />
        <AppText variant="secondary">{formatDateTime(update.observed_at, now)}</AppText>
      </Row>
      <FormField
        control={form.control}
        name="text"
        label={update.kind === 'initial' ? 'Description' : 'Note'}
        hint={`You can change the text until ${closes}. The entry will say that it was edited.`}
        limit={NOTE_LENGTH.max}
        multiline
        autoFocus
      />
    </Screen>
  );
}

export function EditUpdateScreen({ route }: ScreenProps<'EditUpdate'>) {
  const query = useUpdate(route.params.updateId);
  if (query.data) return <EditForm update={query.data} />;
  return (
    <Screen title={TITLE}>
      <NotLoaded query={query} />
    </Screen>
  );
}
