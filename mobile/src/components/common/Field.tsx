import { textLength } from '@tidyround/core';
import { type Ref, useState } from 'react';
import { TextInput, type TextInputProps } from 'react-native';
import { radius, space, TARGET, TEXT_GROWTH } from '../../styles/metrics';
import type { Tone } from '../../styles/palette';
import { themedStyles, useTheme } from '../../styles/theme';
import { AppText } from './AppText';
import { FieldError } from './FieldError';
import { Column, Row } from './Layout';

export interface FieldProps extends TextInputProps {
  ref?: Ref<TextInput>;
  label: string;
  hint?: string;
  hintTone?: Tone;
  error?: string;
  /** Shows a count. Longer text is kept for the person to shorten, never cut off. */
  limit?: number;
}

export function Field({
  label,
  hint,
  hintTone,
  error,
  limit,
  style,
  onFocus,
  onBlur,
  ...input
}: FieldProps) {
  const { colors, dark } = useTheme();
  const styles = useStyles();
  const [focused, setFocused] = useState(false);
  const length = textLength(input.value ?? '');
  return (
    <Column gap="xs">
      <Row spread>
        <AppText variant="label">{label}</AppText>
        {limit !== undefined && length > 0 && (
          <AppText
            variant="secondary"
            tone={length > limit ? 'trash' : undefined}
          >{`${length}/${limit}`}</AppText>
        )}
      </Row>
      <TextInput
        aria-label={label}
        placeholderTextColor={colors.textSecondary}
        keyboardAppearance={dark ? 'dark' : 'light'}
        maxFontSizeMultiplier={TEXT_GROWTH.text}
        onFocus={event => {
          setFocused(true);
          onFocus?.(event);
        }}
        onBlur={event => {
          setFocused(false);
          onBlur?.(event);
        }}
        style={[
          styles.input,
          input.multiline && styles.multiline,
          focused && styles.focused,
          !!error && styles.invalid,
          style,
        ]}
        {...input}
      />
      <FieldError message={error} />
      {hint && !error ? (
        <AppText variant="secondary" tone={hintTone} aria-live="polite">
          {hint}
        </AppText>
      ) : null}
    </Column>
  );
}

const useStyles = themedStyles(colors => ({
  input: {
    minHeight: TARGET,
    paddingHorizontal: space.m,
    paddingVertical: 12,
    borderRadius: radius.field,
    borderWidth: 1,
    borderColor: colors.outline,
    backgroundColor: colors.surface,
    color: colors.text,
    fontSize: 16,
  },
  multiline: { minHeight: 96, maxHeight: 168, textAlignVertical: 'top' },
  focused: {
    borderColor: colors.link,
    outlineColor: colors.link,
    outlineStyle: 'solid',
    outlineWidth: 1,
  },
  invalid: { borderColor: colors.trash, outlineColor: colors.trash },
}));
