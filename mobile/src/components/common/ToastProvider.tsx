import CircleAlert from 'lucide-react-native/icons/circle-alert';
import CircleCheckBig from 'lucide-react-native/icons/circle-check-big';
import { type ReactNode, useCallback, useEffect, useState } from 'react';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useAnnouncement } from '../../hooks/common/useAnnouncement';
import { ToastContext, type ToastKind } from '../../hooks/common/useToast';
import { floating, radius, space } from '../../styles/metrics';
import { themedStyles } from '../../styles/theme';
import { AppText } from './AppText';
import { Glyph } from './Glyph';
import { Row } from './Layout';

const SHOWN_MS: Record<ToastKind, number> = { success: 4000, warning: 7000, error: 7000 };

/** Toasts show at the top, clear of the keyboard and the main action, and let taps through. */
export function ToastProvider({ children }: { children: ReactNode }) {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const [toast, setToast] = useState<{ message: string; kind: ToastKind } | null>(null);
  const show = useCallback(
    (message: string, kind: ToastKind = 'success') => setToast({ message, kind }),
    [],
  );
  useAnnouncement(toast?.message);

  useEffect(() => {
    if (!toast) return;
    const timer = setTimeout(() => setToast(null), SHOWN_MS[toast.kind]);
    return () => clearTimeout(timer);
  }, [toast]);

  return (
    <ToastContext value={show}>
      {children}
      {toast && (
        <Row role="alert" style={[styles.toast, { top: insets.top + space.s }]}>
          <Glyph icon={toast.kind === 'success' ? CircleCheckBig : CircleAlert} tone="background" />
          <AppText tone="background">{toast.message}</AppText>
        </Row>
      )}
    </ToastContext>
  );
}

const useStyles = themedStyles(colors => ({
  toast: {
    ...floating,
    position: 'absolute',
    left: space.m,
    right: space.m,
    gap: 12,
    paddingHorizontal: space.m,
    paddingVertical: 12,
    borderRadius: radius.card,
    backgroundColor: colors.text,
    pointerEvents: 'none',
  },
}));
