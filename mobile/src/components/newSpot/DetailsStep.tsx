import { DESCRIPTION_LENGTH, DUPLICATE_RADIUS_M } from '@tidyround/core';
import { useIsSuspended } from '../../hooks/moderation/useIsSuspended';
import type { NewSpotFlow } from '../../hooks/newSpot/useNewSpot';
import { useNewSpotForm } from '../../hooks/newSpot/useNewSpotForm';
import { usePhotoCheck } from '../../hooks/photos/usePhotoCheck';
import { OUTSIDE_REGIONS } from '../../places/placeWords';
import { Banner } from '../common/Banner';
import { Button } from '../common/Button';
import { Card } from '../common/Card';
import { Checkbox } from '../common/Checkbox';
import { FormField } from '../common/FormField';
import { Screen } from '../common/Screen';
import { StatusBadge } from '../common/StatusBadge';
import { AwardLine } from '../history/AwardLine';
import { SuspendedBanner } from '../moderation/SuspendedBanner';
import { PhotoCheckSheet } from '../photos/PhotoCheckSheet';
import { PhotoField } from '../photos/PhotoField';
import { PlaceFacts } from './PlaceFacts';

export function DetailsStep({ flow }: { flow: NewSpotFlow }) {
  const { draft, check } = flow;
  const form = useNewSpotForm(flow);
  const photoCheck = usePhotoCheck(photo => flow.change({ photo }));
  const isSuspended = useIsSuspended();

  return (
    <Screen
      title="What do you see?"
      onBack={flow.toPlace}
      overlay={<PhotoCheckSheet check={photoCheck} />}
      footer={
        <>
          {form.failure ? <Banner kind="error" message={form.failure} /> : null}
          <Checkbox label="This is a public place" {...form.publicPlace} />
          <Button label="Submit" disabled={isSuspended || check.isOutside} onPress={form.send} />
        </>
      }
    >
      <SuspendedBanner />
      {check.isOutside && (
        <Banner
          kind="error"
          {...OUTSIDE_REGIONS}
          action={{ label: 'Move the pin', onPress: flow.toPlace }}
        />
      )}
      {flow.hasUnseenMatch && (
        <Banner
          kind="warning"
          message={`There is already a spot within ${DUPLICATE_RADIUS_M} m.`}
          action={{ label: 'Compare', onPress: flow.toPlace }}
        />
      )}
      <FormField
        control={form.control}
        name="text"
        label="Description"
        placeholder="What kind of litter, and where exactly?"
        limit={DESCRIPTION_LENGTH.max}
        multiline
        onChangeText={text => flow.change({ text })}
      />
      <PhotoField value={draft.photo} check={photoCheck} />
      {!isSuspended && (
        <AwardLine kind="initial" spotId={draft.id} hasPhoto={draft.photo !== null} />
      )}
      <Card>
        <StatusBadge status="has_trash" />
        <PlaceFacts flow={flow} />
      </Card>
    </Screen>
  );
}
