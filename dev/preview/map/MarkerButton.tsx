import type { ComponentProps } from 'react';
import { Marker } from './Marker';

export const PIN_TIP = { x: 0.5, y: 1 };

interface Props extends ComponentProps<typeof Marker> {
  label: string;
  onPress?(): void;
}

export function MarkerButton({ label, onPress, children, ...marker }: Props) {
  return (
    <Marker {...marker}>
      <button aria-label={label} onClick={onPress}>
        {children}
      </button>
    </Marker>
  );
}
