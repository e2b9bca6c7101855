import { DUPLICATE_RADIUS_M } from '@tidyround/core';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import { AppText } from '../components/common/AppText';
import { Notice } from '../components/common/Notice';
import { Screen } from '../components/common/Screen';
import { CandidateList } from '../components/newSpot/CandidateList';
import { DifferentPlaceButton } from '../components/newSpot/DifferentPlaceButton';
import { MatchesMap } from '../components/newSpot/MatchesMap';
import { OwnReportCard } from '../components/newSpot/OwnReportCard';
import { useDuplicateChoice } from '../hooks/newSpot/useDuplicateChoice';
import { useLocationMode } from '../hooks/location/useLocationMode';
import type { ScreenProps } from '../navigation/routes';
import { MATCH_QUESTION } from '../places/candidates';

export function DuplicateChoiceScreen(props: ScreenProps<'DuplicateChoice'>) {
  const choice = useDuplicateChoice(props);
  const usesDevice = useLocationMode().mode === 'device';

  if (!choice) {
    return (
      <Screen title={MATCH_QUESTION}>
        <Notice
          icon={CircleCheck}
          message="This report no longer needs a choice."
          action={{ label: 'Done', onPress: props.navigation.goBack }}
        />
      </Screen>
    );
  }
  return (
    <Screen title={MATCH_QUESTION} footer={<DifferentPlaceButton onPress={choice.keepSeparate} />}>
      <OwnReportCard report={choice.report} />
      <AppText tone="textSecondary">
        {`A report within ${DUPLICATE_RADIUS_M} m got there first. Yours can join its history just as it is.`}
      </AppText>
      <CandidateList candidates={choice.matches} lettered={usesDevice} onJoin={choice.join} />
      {usesDevice && <MatchesMap point={choice.point} matches={choice.matches} />}
    </Screen>
  );
}
