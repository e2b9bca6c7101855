import type { LucideIcon } from 'lucide-react-native';
import { View } from 'react-native';
import { radius, space } from '../../styles/metrics';
import { themedStyles } from '../../styles/theme';
import { AppText } from './AppText';
import { Button, type ButtonProps } from './Button';
import { Glyph } from './Glyph';
import { Column } from './Layout';
import { Spinner } from './Spinner';

export interface NoticeProps {
  /** Without one, a spinner shows. */
  icon?: LucideIcon;
  title?: string;
  message?: string;
  action?: ButtonProps;
}

/** Stands where content would be: while it loads, when there is none, or when it failed. */
export function Notice({ icon, title, message, action }: NoticeProps) {
  const styles = useStyles();
  return (
    <Column gap="m" style={styles.notice}>
      {icon ? (
        <View style={styles.disc}>
          <Glyph icon={icon} tone="link" size={32} />
        </View>
      ) : (
        <Spinner large />
      )}
      <Column>
        {title ? (
          <AppText variant="heading" centred>
            {title}
          </AppText>
        ) : null}
        {message ? (
          <AppText tone="textSecondary" centred>
            {message}
          </AppText>
        ) : null}
      </Column>
      {action && <Button variant="secondary" {...action} />}
    </Column>
  );
}

const useStyles = themedStyles(colors => ({
  notice: { alignItems: 'center', paddingHorizontal: space.l, paddingVertical: space.xl },
  disc: { padding: 20, borderRadius: radius.pill, backgroundColor: colors.tint },
}));
