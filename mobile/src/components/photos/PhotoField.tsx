import Camera from 'lucide-react-native/icons/camera';
import Images from 'lucide-react-native/icons/images';
import X from 'lucide-react-native/icons/x';
import { StyleSheet } from 'react-native';
import type { PhotoCheck } from '../../hooks/photos/usePhotoCheck';
import { space } from '../../styles/metrics';
import { AppText } from '../common/AppText';
import { Button } from '../common/Button';
import { Card } from '../common/Card';
import { IconButton } from '../common/IconButton';
import { Column, Row } from '../common/Layout';
import { Photo } from './Photo';

const SOURCES = [
  { origin: 'camera', icon: Camera, label: 'Camera', spokenLabel: 'Take a photo with the camera' },
  { origin: 'gallery', icon: Images, label: 'Gallery', spokenLabel: 'Choose from gallery' },
] as const;

/** A form's optional photo. Its screen also shows `<PhotoCheckSheet>`, as its overlay. */
export function PhotoField({ value, check }: { value: string | null; check: PhotoCheck }) {
  return (
    <Column gap="xs">
      <AppText variant="label">Photo (optional)</AppText>
      {value ? (
        <Card style={styles.attached}>
          <Photo photo={value} label="Your photo" style={styles.photo} />
          <Column grow gap="none">
            <AppText variant="strong">Photo attached</AppText>
            <AppText variant="secondary">Checked on this phone</AppText>
          </Column>
          <IconButton label="Remove photo" icon={X} tone="textSecondary" onPress={check.remove} />
        </Card>
      ) : (
        <Row wrap>
          {SOURCES.map(({ origin, ...words }) => (
            <Button
              key={origin}
              compact
              variant="secondary"
              onPress={() => check.pick(origin)}
              style={styles.source}
              {...words}
            />
          ))}
        </Row>
      )}
    </Column>
  );
}

const styles = StyleSheet.create({
  attached: { flexDirection: 'row', alignItems: 'center', gap: 12, padding: space.s },
  photo: { width: 72, height: 72 },
  source: { flexGrow: 1 },
});
