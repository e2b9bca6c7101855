import BottomSheet, {
  BottomSheetBackdrop,
  type BottomSheetBackdropProps,
  type BottomSheetBackgroundProps,
  BottomSheetScrollView,
} from '@gorhom/bottom-sheet';
import X from 'lucide-react-native/icons/x';
import type { ReactNode } from 'react';
import { KeyboardAvoidingView, StyleSheet, View } from 'react-native';
import { useBackButton } from '../../hooks/common/useBackButton';
import { useScreenInsets } from '../../hooks/common/useScreenInsets';
import { floating, radius, space } from '../../styles/metrics';
import { themedStyles } from '../../styles/theme';
import { AppText } from './AppText';
import { useCoversScreen } from './BehindSheets';
import { IconButton } from './IconButton';
import { Column, Row } from './Layout';

interface SheetProps {
  title: string;
  /** Leaves what is behind it bright and usable, as the map is behind a spot's preview. */
  modeless?: boolean;
  onClose(): void;
  children: ReactNode;
}

function Backdrop(props: BottomSheetBackdropProps) {
  return (
    <BottomSheetBackdrop
      {...props}
      appearsOnIndex={0}
      disappearsOnIndex={-1}
      accessibilityLabel="Leave this sheet"
    />
  );
}

function Background({ style }: BottomSheetBackgroundProps) {
  return <View style={[style, useStyles().background]} />;
}

function Handle() {
  return <View style={useStyles().handle} />;
}

/** A bottom sheet, open for as long as it is rendered. It covers its parent: see `Screen`'s `overlay`. */
export function Sheet({ title, modeless, onClose, children }: SheetProps) {
  const styles = useStyles();
  const insets = useScreenInsets();
  useBackButton(onClose);
  useCoversScreen(!modeless);
  return (
    <KeyboardAvoidingView behavior="padding" style={[StyleSheet.absoluteFill, styles.layer]}>
      <View style={styles.layer}>
        <BottomSheet
          // Left as one accessible element, the sheet would hide its controls from VoiceOver.
          accessible={false}
          accessibilityRole={null}
          accessibilityLabel={null}
          enablePanDownToClose
          topInset={insets.top}
          onClose={onClose}
          backdropComponent={modeless ? undefined : Backdrop}
          backgroundComponent={Background}
          handleComponent={Handle}
        >
          <BottomSheetScrollView keyboardShouldPersistTaps="handled">
            <Column
              role="dialog"
              aria-label={title}
              aria-modal={!modeless}
              style={[styles.content, { paddingBottom: insets.bottom + space.m }]}
            >
              <Row spread style={styles.heading}>
                <AppText variant="heading">{title}</AppText>
                <IconButton label="Close" icon={X} tone="textSecondary" onPress={onClose} />
              </Row>
              {children}
            </Column>
          </BottomSheetScrollView>
        </BottomSheet>
      </View>
    </KeyboardAvoidingView>
  );
}

const useStyles = themedStyles(colors => ({
  layer: { flex: 1, pointerEvents: 'box-none' },
  background: {
    ...floating,
    borderTopLeftRadius: radius.sheet,
    borderTopRightRadius: radius.sheet,
    borderWidth: StyleSheet.hairlineWidth,
    borderColor: colors.border,
    backgroundColor: colors.background,
  },
  handle: {
    alignSelf: 'center',
    width: 40,
    height: 4,
    marginTop: space.s,
    borderRadius: radius.pill,
    backgroundColor: colors.outline,
  },
  content: { paddingHorizontal: space.m },
  heading: { marginRight: -12, marginBottom: -space.s },
}));
