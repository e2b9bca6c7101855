import { type ReactNode, useCallback, useRef, useState } from 'react';
import { Modal, ScrollView } from 'react-native';
import { ConfirmContext, type Question } from '../../hooks/common/useConfirm';
import { radius, space } from '../../styles/metrics';
import { themedStyles } from '../../styles/theme';
import { AppText } from './AppText';
import { Button } from './Button';
import { Column } from './Layout';

type Asked = Question & { resolve(confirmed: boolean): void };

export function ConfirmProvider({ children }: { children: ReactNode }) {
  const styles = useStyles();
  const [asked, setAsked] = useState<Asked | null>(null);
  const isOpen = useRef(false);
  const confirm = useCallback(async (question: Question) => {
    // A question that waited for the server must not take the answer meant for the open one.
    if (isOpen.current) return false;
    isOpen.current = true;
    return new Promise<boolean>(resolve => setAsked({ ...question, resolve }));
  }, []);

  function answer(confirmed: boolean) {
    isOpen.current = false;
    asked?.resolve(confirmed);
    setAsked(null);
  }

  return (
    <ConfirmContext value={confirm}>
      {children}
      {asked && (
        <Modal
          transparent
          statusBarTranslucent
          navigationBarTranslucent
          aria-label={asked.title}
          onRequestClose={() => answer(false)}
        >
          <ScrollView style={styles.scrim} contentContainerStyle={styles.centre}>
            <Column gap="m" style={styles.dialog}>
              <AppText variant="heading">{asked.title}</AppText>
              <AppText>{asked.message}</AppText>
              <Column>
                <Button
                  label={asked.confirmLabel}
                  variant={asked.destructive ? 'danger' : 'primary'}
                  onPress={() => answer(true)}
                />
                <Button
                  label={asked.cancelLabel ?? 'Cancel'}
                  variant="link"
                  onPress={() => answer(false)}
                />
              </Column>
            </Column>
          </ScrollView>
        </Modal>
      )}
    </ConfirmContext>
  );
}

const useStyles = themedStyles(colors => ({
  scrim: { backgroundColor: colors.scrim },
  centre: { flexGrow: 1, alignItems: 'center', justifyContent: 'center', padding: space.l },
  dialog: {
    width: '100%',
    maxWidth: 342,
    padding: space.l,
    paddingBottom: space.m,
    borderRadius: radius.sheet,
    backgroundColor: colors.surface,
  },
}));
