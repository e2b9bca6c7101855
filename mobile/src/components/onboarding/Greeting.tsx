import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { useKeyboardShown } from '../../hooks/common/useKeyboardShown';
import { space } from '../../styles/metrics';
import { AppText } from '../common/AppText';
import { Column } from '../common/Layout';
import { Logo } from './Logo';

interface GreetingProps {
  title: string;
  message: string;
  children: ReactNode;
}

/** The centred column of the screens before Home. The logo gives way to the keyboard. */
export function Greeting({ title, message, children }: GreetingProps) {
  const keyboardShown = useKeyboardShown();
  return (
    <Column gap="m" style={styles.column}>
      <Column style={styles.head}>
        {!keyboardShown && <Logo size={80} />}
        <AppText variant="title" centred style={styles.title}>
          {title}
        </AppText>
        <AppText tone="textSecondary" centred style={styles.message}>
          {message}
        </AppText>
      </Column>
      {children}
    </Column>
  );
}

const styles = StyleSheet.create({
  column: { flexGrow: 1, justifyContent: 'center' },
  head: { alignItems: 'center', padding: space.s },
  title: { marginTop: space.s },
  message: { alignSelf: 'stretch' },
});
