import { useNavigation, useNavigationState, useRoute } from '@react-navigation/native';
import type { ReactNode, Ref } from 'react';
import { KeyboardAvoidingView, RefreshControl, ScrollView, StyleSheet, View } from 'react-native';
import { useBackButton } from '../../hooks/common/useBackButton';
import { usePullToRefresh } from '../../hooks/common/usePullToRefresh';
import { useScreenInsets } from '../../hooks/common/useScreenInsets';
import { space } from '../../styles/metrics';
import { themedStyles } from '../../styles/theme';
import { BehindSheets } from './BehindSheets';
import { TitleBar, type TitleBarProps } from './TitleBar';

export interface ScreenFrameProps extends TitleBarProps {
  children: ReactNode;
  /** Stays under the title while the rest scrolls. */
  pinned?: ReactNode;
  /** The main action: fixed at the bottom, above the keyboard. */
  footer?: ReactNode;
  /** Drawn over the whole screen, as a `<Sheet>` is. */
  overlay?: ReactNode;
  /** False where the child scrolls or fills the screen by itself, as a list or a map does. */
  scroll?: boolean;
  scrollRef?: Ref<ScrollView>;
  onRefresh?(): unknown;
}

/** Every screen's frame. Back leaves the screen, unless `onBack` takes it over. */
export function Screen({
  title,
  onBack,
  actions,
  children,
  pinned,
  footer,
  overlay,
  scroll = true,
  scrollRef,
  onRefresh,
}: ScreenFrameProps) {
  const styles = useStyles();
  const navigation = useNavigation();
  const { key } = useRoute();
  const isPushed = useNavigationState(
    state => state.type === 'stack' && state.routes[0]?.key !== key,
  );
  const insets = useScreenInsets();
  const pull = usePullToRefresh(onRefresh);
  useBackButton(onBack);

  return (
    <View style={styles.screen}>
      <KeyboardAvoidingView
        behavior="padding"
        keyboardVerticalOffset={-insets.bottom}
        style={styles.fill}
      >
        <BehindSheets
          style={[
            styles.fill,
            {
              paddingTop: insets.top,
              paddingLeft: insets.left,
              paddingRight: insets.right,
              paddingBottom: insets.bottom,
            },
          ]}
        >
          <TitleBar
            title={title}
            actions={actions}
            onBack={onBack ?? (isPushed ? navigation.goBack : undefined)}
          />
          {pinned ? <View style={styles.pinned}>{pinned}</View> : null}
          {scroll ? (
            <ScrollView
              ref={scrollRef}
              tabIndex={0}
              keyboardShouldPersistTaps="handled"
              refreshControl={onRefresh && <RefreshControl {...pull} />}
              contentContainerStyle={styles.content}
            >
              {children}
            </ScrollView>
          ) : (
            <View style={styles.fill}>{children}</View>
          )}
          {footer ? <View style={styles.footer}>{footer}</View> : null}
        </BehindSheets>
      </KeyboardAvoidingView>
      {overlay}
    </View>
  );
}

const useStyles = themedStyles(colors => ({
  screen: { flex: 1, backgroundColor: colors.background },
  fill: { flex: 1 },
  content: { flexGrow: 1, gap: space.m, padding: space.m, paddingTop: space.xs },
  pinned: { paddingHorizontal: space.m, paddingBottom: space.s },
  footer: {
    gap: space.s,
    paddingHorizontal: space.m,
    paddingVertical: 12,
    borderTopWidth: StyleSheet.hairlineWidth,
    borderTopColor: colors.border,
  },
}));
