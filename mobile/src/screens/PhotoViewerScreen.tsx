import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import { StatusBar, StyleSheet } from 'react-native';
import { IconButton } from '../components/common/IconButton';
import { Column, Row } from '../components/common/Layout';
import { Screen } from '../components/common/Screen';
import { FlagUpdateButton } from '../components/history/FlagUpdateButton';
import { PhotoCaption } from '../components/photos/PhotoCaption';
import { PhotoGallery } from '../components/photos/PhotoGallery';
import { usePhotoViewer } from '../hooks/photos/usePhotoViewer';
import type { ScreenProps } from '../navigation/routes';
import { LARGE_TARGET } from '../styles/metrics';
import { darkTheme, ThemeContext } from '../styles/theme';

/** Dark in either theme, so that nothing outshines the photo. */
export function PhotoViewerScreen({ route: { params } }: ScreenProps<'PhotoViewer'>) {
  const { slides, current, index, position, show } = usePhotoViewer(params.spotId, params.photoKey);
  const { update } = current;
  return (
    <ThemeContext value={darkTheme}>
      <StatusBar barStyle="light-content" />
      <Screen
        title={position}
        scroll={false}
        actions={update && <FlagUpdateButton label="Flag photo" update={update} size={22} />}
        footer={
          <Row>
            <IconButton
              label="Newer photo"
              icon={ChevronLeft}
              disabled={index === 0}
              onPress={() => show(index - 1)}
              style={styles.step}
            />
            <Column grow gap="xs" aria-live="polite" style={styles.caption}>
              {update && <PhotoCaption update={update} />}
            </Column>
            <IconButton
              label="Older photo"
              icon={ChevronRight}
              disabled={index === slides.length - 1}
              onPress={() => show(index + 1)}
              style={styles.step}
            />
          </Row>
        }
      >
        <PhotoGallery
          photos={slides.map(slide => slide.photo)}
          index={index}
          label={position}
          onSwipeTo={show}
        />
      </Screen>
    </ThemeContext>
  );
}

const styles = StyleSheet.create({
  step: { width: LARGE_TARGET, height: LARGE_TARGET, backgroundColor: darkTheme.colors.surface },
  caption: { alignItems: 'center', minHeight: 72 },
});
