import type { BottomTabBarProps } from '@react-navigation/bottom-tabs';
import type { LucideIcon } from 'lucide-react-native';
import Bookmark from 'lucide-react-native/icons/bookmark';
import ChartColumn from 'lucide-react-native/icons/chart-column';
import MapPin from 'lucide-react-native/icons/map-pin';
import User from 'lucide-react-native/icons/user';
import Users from 'lucide-react-native/icons/users';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../components/common/AppText';
import { BehindSheets } from '../components/common/BehindSheets';
import { Glyph } from '../components/common/Glyph';
import { Tappable } from '../components/common/Tappable';
import { radius, space } from '../styles/metrics';
import { themedStyles } from '../styles/theme';
import type { TabRoutes } from './routes';

const ICONS: Record<keyof TabRoutes, LucideIcon> = {
  Home: MapPin,
  Saved: Bookmark,
  Community: ChartColumn,
  Guild: Users,
  Profile: User,
};

/** Marks the open tab by shape as well as by colour. */
export function TabBar({ state, navigation, insets }: BottomTabBarProps) {
  const styles = useStyles();
  return (
    <BehindSheets role="tablist" style={[styles.bar, { paddingBottom: insets.bottom }]}>
      {state.routes.map(({ key, name }, index) => {
        const isOpen = index === state.index;
        return (
          <Tappable
            key={key}
            role="tab"
            aria-selected={isOpen}
            label={name}
            onPress={() => navigation.navigate(name)}
            style={styles.tab}
          >
            <View style={[styles.pill, isOpen && styles.openPill]}>
              <Glyph
                icon={ICONS[name as keyof TabRoutes]}
                tone={isOpen ? 'onPrimary' : 'textSecondary'}
                size={22}
              />
            </View>
            <AppText
              variant="caption"
              tone={isOpen ? 'link' : 'textSecondary'}
              numberOfLines={1}
              maxFontSizeMultiplier={1.15}
            >
              {name}
            </AppText>
          </Tappable>
        );
      })}
    </BehindSheets>
  );
}

const useStyles = themedStyles(colors => ({
  bar: {
    flexDirection: 'row',
    borderTopWidth: StyleSheet.hairlineWidth,
    borderTopColor: colors.border,
    backgroundColor: colors.surface,
  },
  tab: { flexGrow: 1, alignItems: 'center', gap: 2, paddingTop: space.s, paddingBottom: 6 },
  pill: {
    paddingHorizontal: space.m,
    paddingVertical: space.xs,
    borderRadius: radius.pill,
    overflow: 'hidden',
  },
  openPill: { backgroundColor: colors.primary },
}));
