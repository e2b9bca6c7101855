import Crown from 'lucide-react-native/icons/crown';
import User from 'lucide-react-native/icons/user';
import { View } from 'react-native';
import { radius } from '../../styles/metrics';
import { themedStyles } from '../../styles/theme';
import { Avatar } from '../common/Avatar';
import { Glyph } from '../common/Glyph';

export const SEAT_SIZE = 40;

export interface Sitter {
  /** Left out for someone whose name the reader may not see. */
  username?: string;
  isOwner?: boolean;
}

/** One of a guild's seats: a dashed ring until someone sits in it. */
export function Seat({ sitter, size = SEAT_SIZE }: { sitter?: Sitter; size?: number }) {
  const styles = useStyles();
  const circle = [styles.circle, { width: size, height: size }];
  if (!sitter) return <View style={[circle, styles.free]} />;
  return (
    <View style={[circle, styles.taken]}>
      {sitter.username ? (
        <Avatar username={sitter.username} size={size} />
      ) : (
        <Glyph icon={User} tone="onPrimary" />
      )}
      {sitter.isOwner && (
        <View style={[styles.circle, styles.crown]}>
          <Glyph icon={Crown} tone="waiting" size={12} />
        </View>
      )}
    </View>
  );
}

const useStyles = themedStyles(colors => ({
  circle: { alignItems: 'center', justifyContent: 'center', borderRadius: radius.pill },
  taken: { backgroundColor: colors.primary },
  free: { borderWidth: 1.5, borderStyle: 'dashed', borderColor: colors.outline },
  crown: {
    position: 'absolute',
    top: -6,
    right: -6,
    width: 22,
    height: 22,
    borderWidth: 1,
    borderColor: colors.waiting,
    backgroundColor: colors.waitingSoft,
  },
}));
