import { useState } from 'react';
import { Image, useWindowDimensions } from 'react-native';
import type { PhotoOrigin } from '../../device/photos';
import type { PhotoCheck } from '../../hooks/photos/usePhotoCheck';
import { PHOTO_PROBLEMS, type PhotoProblem } from '../../photos/problems';
import { radius } from '../../styles/metrics';
import { themedStyles } from '../../styles/theme';
import { Banner } from '../common/Banner';
import { ButtonPair } from '../common/ButtonPair';
import { Checkbox } from '../common/Checkbox';
import { Column } from '../common/Layout';
import { Notice } from '../common/Notice';
import { Sheet } from '../common/Sheet';

interface StepProps {
  check: PhotoCheck;
  origin: PhotoOrigin;
}

function Confirmation({ check, origin, uri }: StepProps & { uri: string }) {
  const styles = useStyles();
  const { height } = useWindowDimensions();
  const [answer, setAnswer] = useState<'open' | 'given' | 'missed'>('open');
  return (
    <>
      <Image
        accessible
        aria-label="The photo to check"
        source={{ uri }}
        resizeMode="contain"
        style={[styles.preview, { height: height * 0.42 }]}
      />
      <Checkbox
        label="No number plates, house numbers or documents are visible"
        checked={answer === 'given'}
        onChange={checked => setAnswer(checked ? 'given' : 'open')}
        error={answer === 'missed' ? 'Confirm this, or retake the photo' : undefined}
      />
      <ButtonPair
        other={{ label: 'Retake', onPress: () => check.pick(origin) }}
        main={{
          label: 'Use photo',
          onPress: answer === 'given' ? check.keep : () => setAnswer('missed'),
        }}
      />
    </>
  );
}

function Refusal({ check, origin, problem }: StepProps & { problem: PhotoProblem }) {
  const { title, advice, wayOut } = PHOTO_PROBLEMS[problem];
  const waysOut = {
    retake: { label: 'Retake', onPress: () => check.pick(origin) },
    gallery: { label: 'Open gallery', onPress: () => check.pick('gallery') },
    settings: { label: 'Open settings', onPress: check.openSettings },
  };
  return (
    <Column gap="m">
      <Banner kind="error" title={title} message={advice} />
      <ButtonPair
        other={{ label: 'Drop', spokenLabel: 'Drop photo', onPress: check.drop }}
        main={waysOut[wayOut]}
      />
    </Column>
  );
}

export function PhotoCheckSheet({ check }: { check: PhotoCheck }) {
  const { state } = check;
  if (!state) return null;
  return (
    <Sheet title="Photo check" onClose={check.drop}>
      {state.step === 'checking' && <Notice message="Checking the photo on this phone…" />}
      {state.step === 'passed' && <Confirmation check={check} {...state} />}
      {state.step === 'refused' && <Refusal check={check} {...state} />}
    </Sheet>
  );
}

const useStyles = themedStyles(colors => ({
  preview: { width: '100%', borderRadius: radius.field, backgroundColor: colors.surface },
}));
