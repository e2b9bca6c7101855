import ChevronRight from 'lucide-react-native/icons/chevron-right';
import { useAnnouncement } from '../../hooks/common/useAnnouncement';
import { useNow } from '../../hooks/common/useNow';
import { type Candidate, joinLabel } from '../../places/candidates';
import { radius, space, TARGET } from '../../styles/metrics';
import { themedStyles } from '../../styles/theme';
import { formatAgo } from '../../text/dates';
import { AppText } from '../common/AppText';
import { Card } from '../common/Card';
import { Glyph } from '../common/Glyph';
import { Column, Row } from '../common/Layout';
import { SpotGlance } from '../spots/SpotGlance';

interface CandidateListProps {
  title?: string;
  candidates: Candidate[];
  /** Whether a map shows the pins that the letters stand for. */
  lettered: boolean;
  /** For spots that are less likely the one. */
  quiet?: boolean;
  onJoin(spotId: string): unknown;
}

/** The whole of each card is one target, which adds the report to that spot's history. */
export function CandidateList({ title, candidates, lettered, quiet, onJoin }: CandidateListProps) {
  const styles = useStyles();
  const now = useNow();
  const tone = quiet ? 'link' : 'onPrimary';
  useAnnouncement(candidates.length > 0 && !quiet ? title : undefined);
  if (candidates.length === 0) return null;

  return (
    <Column role="group" aria-label={title}>
      {title ? <AppText variant="heading">{title}</AppText> : null}
      {candidates.map(({ spot, tag, whereabouts }) => (
        <Card key={spot.id} style={styles.card}>
          <SpotGlance
            spot={spot}
            tag={lettered ? tag : undefined}
            facts={`${whereabouts} · ${formatAgo(spot.last_update_at, now)}`}
            action={joinLabel(spot)}
            onPress={() => onJoin(spot.id)}
            style={styles.glance}
          >
            <Row gap="xs" style={[styles.join, quiet && styles.quiet]}>
              <AppText variant="button" tone={tone} centred>
                {joinLabel(spot)}
              </AppText>
              <Glyph icon={ChevronRight} tone={tone} />
            </Row>
          </SpotGlance>
        </Card>
      ))}
    </Column>
  );
}

const useStyles = themedStyles(colors => ({
  card: { padding: 0 },
  glance: { gap: space.s, padding: 12 },
  join: {
    justifyContent: 'center',
    minHeight: TARGET - space.s,
    paddingHorizontal: space.m,
    borderRadius: radius.pill,
    backgroundColor: colors.primary,
  },
  quiet: { backgroundColor: colors.tint },
}));
