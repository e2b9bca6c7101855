import { NOTE_LENGTH } from '@tidyround/core';
import CloudCheck from 'lucide-react-native/icons/cloud-check';
import { useState } from 'react';
import { Banner } from '../components/common/Banner';
import { Button } from '../components/common/Button';
import { FormField } from '../components/common/FormField';
import { Notice } from '../components/common/Notice';
import { Screen } from '../components/common/Screen';
import { StatusButtons } from '../components/history/StatusButtons';
import { PhotoCheckSheet } from '../components/photos/PhotoCheckSheet';
import { PhotoField } from '../components/photos/PhotoField';
import { useOutboxItem } from '../hooks/outbox/useOutbox';
import { useOutboxEditForm } from '../hooks/outbox/useOutboxEditForm';
import { usePhotoCheck } from '../hooks/photos/usePhotoCheck';
import type { ScreenProps } from '../navigation/routes';
import type { OutboxItem } from '../offline/item';

const TITLE = 'Edit report';

function ReportForm({ item }: { item: OutboxItem }) {
  const form = useOutboxEditForm(item);
  const photoCheck = usePhotoCheck(form.photo.onChange);
  const label = item.state === 'draft' ? 'Save and send' : 'Save changes';
  return (
    <Screen
      title={TITLE}
      overlay={<PhotoCheckSheet check={photoCheck} />}
      footer={
        <>
          {form.failure ? <Banner kind="error" message={form.failure} /> : null}
          <Button label={label} busy={form.isSaving} onPress={form.save} />
        </>
      }
    >
      {item.reason && <Banner kind="warning" title="Not sent" message={item.reason.message} />}
      {!form.limitation && !item.place && (
        <StatusButtons value={form.status.value} onChange={form.status.onChange} />
      )}
      {!form.limitation && item.place && (
        <FormField
          control={form.control}
          name="point"
          label="Coordinates"
          hint="Latitude and longitude, or a maps link"
          keyboardType="numbers-and-punctuation"
          autoCapitalize="none"
          autoCorrect={false}
        />
      )}
      <FormField
        control={form.control}
        name="text"
        label={item.place ? 'Description' : 'Note (optional)'}
        hint={form.limitation}
        limit={NOTE_LENGTH.max}
        multiline
      />
      {!form.limitation && <PhotoField value={form.photo.value} check={photoCheck} />}
    </Screen>
  );
}

export function OutboxEditScreen({ route }: ScreenProps<'OutboxEdit'>) {
  // Kept as it was opened, so that what is being typed stays if the item lands.
  const [item] = useState(useOutboxItem(route.params.itemId));
  if (item) return <ReportForm item={item} />;
  return (
    <Screen title={TITLE}>
      <Notice
        icon={CloudCheck}
        title="This report has been sent"
        message="You can edit its text from the spot’s history."
      />
    </Screen>
  );
}
