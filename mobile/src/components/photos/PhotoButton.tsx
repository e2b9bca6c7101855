import { useNavigation } from '@react-navigation/native';
import { type StyleProp, StyleSheet, type ViewStyle } from 'react-native';
import { space } from '../../styles/metrics';
import { Badge } from '../common/Badge';
import { Column } from '../common/Layout';
import { Tappable } from '../common/Tappable';
import { Photo, type PhotoProps } from './Photo';

interface PhotoButtonProps extends Pick<PhotoProps, 'size'> {
  spotId: string;
  photo: string;
  label: string;
  /** A word laid over its corner. */
  tag?: string;
  style: StyleProp<ViewStyle>;
}

/** A photo of a spot that opens full screen. */
export function PhotoButton({ spotId, photo, size, label, tag, style }: PhotoButtonProps) {
  const navigation = useNavigation();
  return (
    <Tappable
      label={label}
      onPress={() => navigation.navigate('PhotoViewer', { spotId, photoKey: photo })}
      style={style}
    >
      <Photo photo={photo} size={size} style={StyleSheet.absoluteFill} />
      {tag ? (
        <Column style={styles.tag}>
          <Badge tight word={tag} tone="text" fill="background" />
        </Column>
      ) : null}
    </Tappable>
  );
}

const styles = StyleSheet.create({ tag: { padding: space.xs } });
