import { GUILD_NAME_LENGTH } from '@tidyround/core';
import type { GuildNameForm } from '../../hooks/community/useGuildNameForm';
import { FormField } from '../common/FormField';

interface GuildNameFieldProps {
  form: GuildNameForm;
  hint: string;
  autoFocus?: boolean;
}

export function GuildNameField({ form, ...field }: GuildNameFieldProps) {
  return (
    <FormField
      control={form.control}
      name="name"
      label="Guild name"
      limit={GUILD_NAME_LENGTH.max}
      error={form.saving.failure?.message}
      onChangeText={form.saving.forget}
      autoCapitalize="words"
      returnKeyType="done"
      onSubmitEditing={() => form.submit()}
      {...field}
    />
  );
}
