import type { PhotoSize } from '@tidyround/core';
import ImageIcon from 'lucide-react-native/icons/image';
import ImageOff from 'lucide-react-native/icons/image-off';
import { Image, type StyleProp, StyleSheet, View, type ViewStyle } from 'react-native';
import { usePhotoUri } from '../../hooks/photos/usePhotoUri';
import { radius } from '../../styles/metrics';
import { themedStyles } from '../../styles/theme';
import { Glyph } from '../common/Glyph';

export interface PhotoProps {
  /** A server photo's key, or a file name in the outbox folder. */
  photo: string | null;
  size?: PhotoSize;
  /** Left out where the control around the photo already speaks for it. */
  label?: string;
  /** Gives the frame its size. The photo is cropped to fill it. */
  style?: StyleProp<ViewStyle>;
  /** Fits all of the photo inside the frame instead. */
  whole?: boolean;
}

export function Photo({ photo, size = 'thumb', label, style, whole }: PhotoProps) {
  const styles = useStyles();
  const { data: uri, error } = usePhotoUri(photo, size);
  return (
    <View
      accessible={!!label}
      role={label ? 'img' : undefined}
      aria-label={label}
      aria-hidden={!label}
      style={[styles.frame, style]}
    >
      {uri ? (
        <Image
          source={{ uri }}
          resizeMode={whole ? 'contain' : 'cover'}
          accessibilityIgnoresInvertColors
          style={StyleSheet.absoluteFill}
        />
      ) : (
        <Glyph icon={error ? ImageOff : ImageIcon} tone="outline" size={24} />
      )}
    </View>
  );
}

const useStyles = themedStyles(colors => ({
  frame: {
    alignItems: 'center',
    justifyContent: 'center',
    overflow: 'hidden',
    borderRadius: radius.field,
    backgroundColor: colors.border,
  },
}));
