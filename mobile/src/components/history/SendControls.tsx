import { Keyboard, StyleSheet } from 'react-native';
import type { useAddUpdateForm } from '../../hooks/history/useAddUpdateForm';
import { useIsSuspended } from '../../hooks/moderation/useIsSuspended';
import { useKeyboardShown } from '../../hooks/common/useKeyboardShown';
import { Banner } from '../common/Banner';
import { Button } from '../common/Button';
import { Row } from '../common/Layout';
import { StatusButtons } from './StatusButtons';

interface SendControlsProps {
  form: ReturnType<typeof useAddUpdateForm>;
  onStatusChosen(): unknown;
}

/** All that a revisit needs, within reach of one thumb. */
export function SendControls({ form, onStatusChosen }: SendControlsProps) {
  const { field, fieldState } = form.status;
  const isSuspended = useIsSuspended();
  // On a small phone the keyboard leaves room for the note or the status buttons, not both.
  const isTyping = useKeyboardShown();
  return (
    <>
      {form.failure ? <Banner kind="error" message={form.failure} /> : null}
      {!isTyping && (
        <StatusButtons
          value={field.value}
          error={fieldState.error?.message}
          onChange={status => {
            field.onChange(status);
            onStatusChosen();
          }}
        />
      )}
      <Row wrap>
        {isTyping && <Button variant="secondary" label="Done" onPress={() => Keyboard.dismiss()} />}
        <Button
          label="Send update"
          disabled={isSuspended}
          onPress={form.send}
          style={styles.send}
        />
      </Row>
    </>
  );
}

const styles = StyleSheet.create({ send: { flexGrow: 1 } });
