import type { Point } from '@tidyround/core';
import Keyboard from 'lucide-react-native/icons/keyboard';
import MapIcon from 'lucide-react-native/icons/map';
import { useEffect, useRef } from 'react';
import { ScrollView, StyleSheet } from 'react-native';
import type { NewSpotFlow } from '../../hooks/newSpot/useNewSpot';
import { MATCH_QUESTION } from '../../places/candidates';
import { space } from '../../styles/metrics';
import { AppText } from '../common/AppText';
import { Button } from '../common/Button';
import { Screen } from '../common/Screen';
import { SuspendedBanner } from '../moderation/SuspendedBanner';
import { LocationRefusedBanner } from '../regions/LocationRefusedBanner';
import { CoordinatesField } from '../spots/CoordinatesField';
import { CandidateList } from './CandidateList';
import { CheckStatus } from './CheckStatus';
import { DifferentPlaceButton } from './DifferentPlaceButton';
import { DraftBanner } from './DraftBanner';
import { PlaceFacts } from './PlaceFacts';
import { PlacementMap } from './PlacementMap';
import { PlaceWarning } from './PlaceWarning';

export function PlaceStep({ flow, around }: { flow: NewSpotFlow; around?: Point }) {
  const { place, check, onMap } = flow;
  const isUsable = place !== null && !check.isOutside;
  const joining = { lettered: onMap, onJoin: flow.join };

  const panel = useRef<ScrollView>(null);
  const nearestId = check.matches[0]?.spot.id;
  useEffect(() => {
    if (nearestId) panel.current?.scrollTo({ y: 0 });
  }, [nearestId]);

  return (
    <Screen
      title="New spot"
      actions={
        flow.resumed && (
          <Button compact variant="link" label="Start over" onPress={flow.startOver} />
        )
      }
      scroll={false}
      footer={
        check.matches.length > 0 ? (
          <DifferentPlaceButton onPress={flow.toDetails} />
        ) : (
          <Button label="Continue" disabled={!isUsable} onPress={flow.toDetails} />
        )
      }
    >
      {onMap && <PlacementMap flow={flow} around={around} />}
      <ScrollView
        ref={panel}
        tabIndex={0}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={styles.content}
      >
        <SuspendedBanner />
        <LocationRefusedBanner />
        <DraftBanner flow={flow} />
        {!onMap && (
          <>
            <AppText variant="heading">Where is the litter?</AppText>
            <CoordinatesField
              key={flow.draft.id}
              initial={place?.point}
              onChange={flow.pin.moveTo}
            />
            <PlaceFacts flow={flow} />
          </>
        )}
        <PlaceWarning flow={flow} />
        <CandidateList title={MATCH_QUESTION} candidates={check.matches} {...joining} />
        <CandidateList quiet title="Also nearby" candidates={check.alsoNearby} {...joining} />
        {check.hasMoreNearby && (
          <Button variant="link" label="Show more" onPress={check.showMoreNearby} />
        )}
        {onMap && <PlaceFacts flow={flow} />}
        {isUsable && <CheckStatus check={check} />}
        {onMap && place && (
          <AppText variant="secondary" centred>
            Tap the map or drag the pin to move it.
          </AppText>
        )}
        <Button
          variant={onMap ? 'link' : 'secondary'}
          icon={onMap ? Keyboard : MapIcon}
          label={onMap ? 'Enter coordinates' : 'Pick on a map'}
          onPress={flow.switchInput}
        />
      </ScrollView>
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: { gap: 12, paddingHorizontal: space.m, paddingVertical: 12 },
});
