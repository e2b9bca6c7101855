import { NOTE_LENGTH } from '@tidyround/core';
import PencilLine from 'lucide-react-native/icons/pencil-line';
import { useEffect, useRef } from 'react';
import type { ScrollView } from 'react-native';
import { Banner } from '../components/common/Banner';
import { FormField } from '../components/common/FormField';
import { Screen } from '../components/common/Screen';
import { AwardLine } from '../components/history/AwardLine';
import { LastVisit } from '../components/history/LastVisit';
import { SendControls } from '../components/history/SendControls';
import { SuspendedBanner } from '../components/moderation/SuspendedBanner';
import { PhotoCheckSheet } from '../components/photos/PhotoCheckSheet';
import { PhotoField } from '../components/photos/PhotoField';
import { SPOT_GONE } from '../history/story';
import { useAddUpdateForm } from '../hooks/history/useAddUpdateForm';
import { useDistanceWarning } from '../hooks/history/useDistanceWarning';
import { useIsSuspended } from '../hooks/moderation/useIsSuspended';
import { useKeyboardShown } from '../hooks/common/useKeyboardShown';
import { useNow } from '../hooks/common/useNow';
import { usePhotoCheck } from '../hooks/photos/usePhotoCheck';
import { useSpotHistory } from '../hooks/history/useSpotHistory';
import type { ScreenProps } from '../navigation/routes';
import { formatAgo } from '../text/dates';

export function AddUpdateScreen(props: ScreenProps<'AddUpdate'>) {
  const { spotId } = props.route.params;
  const now = useNow();
  const { data: history, error } = useSpotHistory(spotId);
  const distance = useDistanceWarning(history?.spot);
  const form = useAddUpdateForm(props, distance.checkAfterSending);
  const photoCheck = usePhotoCheck(form.photo.onChange);
  const isSuspended = useIsSuspended();
  const isTyping = useKeyboardShown();
  const scroller = useRef<ScrollView>(null);
  useEffect(() => {
    if (isTyping) scroller.current?.scrollToEnd();
  }, [isTyping]);

  return (
    <Screen
      title="Add update"
      scrollRef={scroller}
      overlay={<PhotoCheckSheet check={photoCheck} />}
      footer={<SendControls form={form} onStatusChosen={distance.checkAgain} />}
    >
      <SuspendedBanner />
      {error?.status === 404 && <Banner kind="warning" {...SPOT_GONE} />}
      {distance.warning ? (
        <Banner kind="warning" title={distance.warning} message="You can still send your update." />
      ) : null}
      {form.resumedFrom ? (
        <Banner
          icon={PencilLine}
          message={`Draft saved ${formatAgo(form.resumedFrom, now)}`}
          action={{ label: 'Discard', spokenLabel: 'Discard draft', onPress: form.startOver }}
        />
      ) : null}
      {!isSuspended && <AwardLine spotId={spotId} hasPhoto={form.photo.value !== null} />}
      {history && <LastVisit spot={history.spot} />}
      <PhotoField value={form.photo.value} check={photoCheck} />
      <FormField
        control={form.control}
        name="text"
        label="Note (optional)"
        placeholder="What did you find?"
        limit={NOTE_LENGTH.max}
        multiline
      />
    </Screen>
  );
}
