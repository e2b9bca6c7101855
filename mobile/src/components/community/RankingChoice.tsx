import type { Rankings, Standing } from '@tidyround/core';
import Check from 'lucide-react-native/icons/check';
import User from 'lucide-react-native/icons/user';
import Users from 'lucide-react-native/icons/users';
import { radius } from '../../styles/metrics';
import { themedStyles } from '../../styles/theme';
import { countOf } from '../../text/counts';
import { formatRank } from '../../text/ranks';
import { AppText } from '../common/AppText';
import { Glyph } from '../common/Glyph';
import { Row } from '../common/Layout';
import { Tappable } from '../common/Tappable';

const KINDS = [
  { kind: 'users', label: 'People', icon: User, own: 'me', lead: 'You:' },
  { kind: 'guilds', label: 'Guilds', icon: Users, own: 'my_guild', lead: 'Yours:' },
] as const;
export type RankingKind = (typeof KINDS)[number]['kind'];

function describeOwn(standing: Standing | null, lead: string): [place: string, detail: string] {
  if (!standing) return ['No guild', 'See the Guild tab'];
  const place = standing.rank === null ? 'No rank' : `${lead} ${formatRank(standing.rank)}`;
  return [place, countOf(standing.points, 'point')];
}

interface RankingChoiceProps {
  rankings: Rankings;
  value: RankingKind;
  onChange(kind: RankingKind): void;
}

/** Chooses between the two rankings, and gives the reader's own place in each. */
export function RankingChoice({ rankings, value, onChange }: RankingChoiceProps) {
  const styles = useStyles();
  return (
    <Row role="radiogroup" aria-label="Ranking" style={styles.tiles}>
      {KINDS.map(({ kind, label, icon, own, lead }) => {
        const [place, detail] = describeOwn(rankings[own], lead);
        return (
          <Tappable
            key={kind}
            role="radio"
            aria-checked={kind === value}
            label={`${label}. ${place}, ${detail}`}
            onPress={() => onChange(kind)}
            style={[styles.tile, kind === value && styles.chosen]}
          >
            <Row>
              <Glyph icon={kind === value ? Check : icon} tone="link" size={18} />
              <AppText variant="button" tone="link">
                {label}
              </AppText>
            </Row>
            <AppText variant="strong" style={styles.place}>
              {place}
            </AppText>
            <AppText variant="caption">{detail}</AppText>
          </Tappable>
        );
      })}
    </Row>
  );
}

const useStyles = themedStyles(colors => ({
  tiles: { alignItems: 'stretch' },
  tile: {
    flex: 1,
    padding: 12,
    borderRadius: radius.card,
    borderWidth: 1.5,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
  chosen: { borderColor: colors.link, backgroundColor: colors.tint },
  place: { marginTop: 6 },
}));
