import { flagReasonSchema, NOTE_LENGTH } from '@tidyround/core';
import Ban from 'lucide-react-native/icons/ban';
import { useController } from 'react-hook-form';
import { useBlockCommand, useBlocks } from '../../hooks/moderation/useBlocks';
import { useFlagForm } from '../../hooks/moderation/useFlagForm';
import type { FlagSubject } from '../../hooks/moderation/useFlagSheet';
import { REASON_WORDS } from '../../text/moderation';
import { AppText } from '../common/AppText';
import { Banner } from '../common/Banner';
import { Button } from '../common/Button';
import { FieldError } from '../common/FieldError';
import { FormField } from '../common/FormField';
import { RadioList } from '../common/RadioList';
import { Sheet } from '../common/Sheet';

const REASONS = flagReasonSchema.options.map(value => ({ value, label: REASON_WORDS[value] }));

interface FlagSheetProps {
  subject: FlagSubject;
  /** A closed sheet keeps what was typed, since a stray swipe can close it. */
  open: boolean;
  onClose(): void;
}

export function FlagSheet({ subject, open, onClose }: FlagSheetProps) {
  const { control, submit, sending, failure } = useFlagForm(subject, onClose);
  const { field: reason, fieldState } = useController({ control, name: 'reason' });
  const { setBlocked, busy } = useBlockCommand();
  const { author } = subject;
  const blocked = useBlocks().isBlocked(author?.id);
  if (!open) return null;

  return (
    <Sheet title={`Flag this ${subject.target_type}`} onClose={onClose}>
      <AppText variant="secondary">Only moderators see who sent a flag.</AppText>
      {reason.value === 'other' ? (
        // The reasons make way, so that the field and Send fit above the keyboard.
        <>
          <FormField
            control={control}
            name="note"
            label="What is wrong?"
            limit={NOTE_LENGTH.max}
            multiline
          />
          <Button
            label="Choose another reason"
            variant="link"
            compact
            onPress={() => reason.onChange(null)}
          />
        </>
      ) : (
        <RadioList
          label="Reason"
          options={REASONS}
          value={reason.value}
          onChange={reason.onChange}
        />
      )}
      <FieldError message={fieldState.error?.message} />
      {failure && <Banner kind="error" message={failure.message} />}
      <Button label="Send flag" busy={sending} onPress={submit} />
      {author && (
        <Button
          variant={blocked ? 'link' : 'dangerLink'}
          compact
          icon={Ban}
          label={`${blocked ? 'Unblock' : 'Block'} ${author.username}`}
          busy={busy}
          onPress={async () => (await setBlocked(author, !blocked)) && onClose()}
        />
      )}
    </Sheet>
  );
}
