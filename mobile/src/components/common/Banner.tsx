import type { LucideIcon } from 'lucide-react-native';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import Info from 'lucide-react-native/icons/info';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import X from 'lucide-react-native/icons/x';
import type { StyleProp, ViewStyle } from 'react-native';
import { useAnnouncement } from '../../hooks/common/useAnnouncement';
import { radius, space } from '../../styles/metrics';
import { themedStyles } from '../../styles/theme';
import { AppText } from './AppText';
import { Button, type ButtonProps } from './Button';
import { Glyph } from './Glyph';
import { IconButton } from './IconButton';
import { Column, Row } from './Layout';

const KINDS = {
  info: { icon: Info, tone: 'link' },
  warning: { icon: TriangleAlert, tone: 'waiting' },
  error: { icon: CircleAlert, tone: 'trash' },
} as const;

interface BannerProps {
  kind?: keyof typeof KINDS;
  icon?: LucideIcon;
  title?: string;
  message: string;
  action?: ButtonProps;
  onDismiss?(): unknown;
  style?: StyleProp<ViewStyle>;
}

export function Banner({
  kind = 'info',
  icon,
  title,
  message,
  action,
  onDismiss,
  style,
}: BannerProps) {
  const styles = useStyles();
  useAnnouncement(kind === 'error' ? message : undefined);
  return (
    <Row role={kind === 'error' ? 'alert' : 'status'} style={[styles.banner, styles[kind], style]}>
      <Glyph icon={icon ?? KINDS[kind].icon} tone={KINDS[kind].tone} />
      <Row grow wrap gap="none" style={styles.content}>
        <Column gap="none" style={styles.words}>
          {title ? <AppText variant="label">{title}</AppText> : null}
          <AppText variant="secondary" tone="text">
            {message}
          </AppText>
        </Column>
        {action && <Button variant="link" compact {...action} />}
      </Row>
      {onDismiss && (
        <IconButton label="Dismiss" icon={X} size={20} onPress={onDismiss} style={styles.dismiss} />
      )}
    </Row>
  );
}

const useStyles = themedStyles(colors => ({
  banner: { gap: 12, paddingLeft: 12, paddingRight: space.s, borderRadius: radius.field },
  content: { justifyContent: 'flex-end' },
  words: { flexGrow: 1, flexShrink: 1, flexBasis: 160, paddingVertical: 10 },
  dismiss: { marginHorizontal: -space.s },
  info: { backgroundColor: colors.tint },
  warning: { backgroundColor: colors.waitingSoft },
  error: { backgroundColor: colors.trashSoft },
}));
