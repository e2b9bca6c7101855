import type { Update } from '@tidyround/core';
import Flag from 'lucide-react-native/icons/flag';
import type { StyleProp, ViewStyle } from 'react-native';
import { useAccount } from '../../hooks/account/useAccount';
import { useFlagSheet } from '../../hooks/moderation/useFlagSheet';
import { IconButton } from '../common/IconButton';

interface FlagUpdateButtonProps {
  label: string;
  update: Update;
  size?: number;
  style?: StyleProp<ViewStyle>;
}

/** Draws nothing for the reader's own update. */
export function FlagUpdateButton({ update, size = 16, ...rest }: FlagUpdateButtonProps) {
  const flag = useFlagSheet();
  const { profile } = useAccount();
  if (update.author?.id === profile?.id) return null;
  return (
    <IconButton
      icon={Flag}
      tone="textSecondary"
      size={size}
      onPress={() => flag({ target_type: 'update', target_id: update.id, author: update.author })}
      {...rest}
    />
  );
}
