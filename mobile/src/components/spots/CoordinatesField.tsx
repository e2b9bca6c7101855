import { formatCoordinates, type Point, readCoordinates } from '@tidyround/core';
import { useState } from 'react';
import { useSettled } from '../../hooks/common/useSettled';
import { Field } from '../common/Field';

const TYPING_PAUSE_MS = 800;

interface CoordinatesFieldProps {
  initial: Point | undefined;
  /** Null while the text is not a point. */
  onChange(point: Point | null): void;
}

export function CoordinatesField({ initial, onChange }: CoordinatesFieldProps) {
  const [text, setText] = useState(initial ? formatCoordinates(initial) : '');
  // Half-typed coordinates are no mistake yet.
  const isAtRest = useSettled(text, TYPING_PAUSE_MS) === text;
  const { point, problem } = readCoordinates(text);
  return (
    <Field
      label="Coordinates"
      placeholder="e.g. 51.5074, -0.1278"
      hint={point ? undefined : 'Latitude and longitude, or a maps link'}
      error={isAtRest && text.trim() ? problem : undefined}
      value={text}
      onChangeText={typed => {
        setText(typed);
        onChange(readCoordinates(typed).point ?? null);
      }}
      keyboardType="numbers-and-punctuation"
      returnKeyType="done"
      autoCapitalize="none"
      autoCorrect={false}
    />
  );
}
