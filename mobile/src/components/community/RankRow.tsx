import Flag from 'lucide-react-native/icons/flag';
import { View } from 'react-native';
import { radius, space, TARGET, TEXT_GROWTH } from '../../styles/metrics';
import { themedStyles } from '../../styles/theme';
import { formatCount } from '../../text/counts';
import { formatStanding } from '../../text/ranks';
import { AppText } from '../common/AppText';
import { IconButton } from '../common/IconButton';
import { Column, Row } from '../common/Layout';

const PODIUM = 3;

interface RankRowProps {
  rank: number;
  name: string;
  points: number;
  /** Says that the row is the reader's own: "You", "Your guild". */
  mark?: string;
  /** Null keeps the button's room free, so that the points stay in one column. */
  onFlag?: (() => void) | null;
}

export function RankRow({ rank, name, points, mark, onFlag }: RankRowProps) {
  const styles = useStyles();
  const isOnPodium = rank <= PODIUM;
  return (
    <Row gap="none" style={[styles.row, !!mark && styles.own]}>
      <Row
        accessible
        role="group"
        aria-label={[name, mark, formatStanding({ rank, points })].filter(Boolean).join(', ')}
        grow
      >
        <View style={[styles.rank, isOnPodium && styles.podium]}>
          <AppText
            variant="label"
            tone={isOnPodium ? 'onPrimary' : 'textSecondary'}
            maxFontSizeMultiplier={TEXT_GROWTH.tight}
          >
            {rank}
          </AppText>
        </View>
        <Column grow gap="none">
          <AppText variant={mark ? 'strong' : 'body'} numberOfLines={name.includes(' ') ? 2 : 1}>
            {name}
          </AppText>
          {mark ? (
            <AppText variant="caption" tone="link">
              {mark}
            </AppText>
          ) : null}
        </Column>
        <AppText variant="strong" style={styles.points}>
          {formatCount(points)}
        </AppText>
      </Row>
      {onFlag !== undefined && (
        <View style={styles.flag}>
          {onFlag && (
            <IconButton
              label={`${name}: flag or block`}
              icon={Flag}
              tone="textSecondary"
              size={16}
              onPress={onFlag}
            />
          )}
        </View>
      )}
    </Row>
  );
}

const useStyles = themedStyles(colors => ({
  row: {
    minHeight: TARGET + space.s,
    marginHorizontal: -12,
    paddingLeft: space.s,
    paddingRight: 12,
    paddingVertical: space.xs,
    borderRadius: radius.field,
  },
  own: { backgroundColor: colors.tint },
  rank: {
    alignItems: 'center',
    justifyContent: 'center',
    minWidth: 32,
    minHeight: 32,
    borderRadius: radius.pill,
  },
  podium: { backgroundColor: colors.primary },
  points: { flexShrink: 0 },
  flag: { width: TARGET, marginRight: -12 },
}));
