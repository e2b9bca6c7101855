import type { UpdateKind } from '@tidyround/core';
import Heart from 'lucide-react-native/icons/heart';
import Sparkles from 'lucide-react-native/icons/sparkles';
import { describeAward } from '../../history/awardWords';
import { useAward } from '../../hooks/history/useAward';
import { useNow } from '../../hooks/common/useNow';
import { Banner } from '../common/Banner';

interface AwardLineProps {
  kind?: UpdateKind;
  spotId: string;
  hasPhoto: boolean;
}

export function AwardLine({ kind = 'revisit', spotId, hasPhoto }: AwardLineProps) {
  const now = useNow();
  const award = useAward({ kind, spot_id: spotId, has_photo: hasPhoto });
  if (!award) return null;
  return (
    <Banner
      icon={award.withheld ? Heart : Sparkles}
      message={describeAward(award, hasPhoto, now)}
    />
  );
}
