import CloudOff from 'lucide-react-native/icons/cloud-off';
import ImageOff from 'lucide-react-native/icons/image-off';
import { useCallback, useEffect, useRef, useState } from 'react';
import { Image } from 'react-native';
import {
  fitContainer,
  Gallery,
  type GalleryRefType,
  type Size,
  useImageResolution,
} from 'react-native-zoom-toolkit';
import { usePhotoUri } from '../../hooks/photos/usePhotoUri';
import { Column } from '../common/Layout';
import { Notice } from '../common/Notice';

function FittedImage({ uri, room }: { uri: string; room: Size<number> }) {
  const { resolution = room } = useImageResolution({ uri });
  return (
    <Image
      source={{ uri }}
      resizeMode="contain"
      accessibilityIgnoresInvertColors
      style={fitContainer(resolution.width / resolution.height, room)}
    />
  );
}

/** The thumbnail, which the phone usually has, stands in until the whole photo has arrived. */
function WholePhoto({ photo, room }: { photo: string; room: Size<number> }) {
  const full = usePhotoUri(photo, 'full');
  const thumb = usePhotoUri(photo, 'thumb');
  const uri = full.data ?? thumb.data;
  if (full.error?.status === 404) {
    return <Notice icon={ImageOff} message="This photo is no longer here." />;
  }
  if (uri) return <FittedImage uri={uri} room={room} />;
  return full.error ? <Notice icon={CloudOff} message={full.error.message} /> : <Notice />;
}

interface PhotoGalleryProps {
  photos: string[];
  index: number;
  label: string;
  onSwipeTo(index: number): void;
}

/** Fills its parent with photos to swipe through. A pinch or a double tap zooms. */
export function PhotoGallery({ photos, index, label, onSwipeTo }: PhotoGalleryProps) {
  const [room, setRoom] = useState<Size<number>>();
  const gallery = useRef<GalleryRefType>(null);
  const shownIndex = useRef(index);

  useEffect(() => {
    if (shownIndex.current === index) return;
    shownIndex.current = index;
    gallery.current?.setIndex(index);
  }, [index]);

  function onIndexChange(reached: number) {
    if (shownIndex.current === reached) return;
    shownIndex.current = reached;
    onSwipeTo(reached);
  }

  const renderPhoto = useCallback(
    (photo: string) => (room ? <WholePhoto photo={photo} room={room} /> : <Notice />),
    [room],
  );

  return (
    <Column
      grow
      accessible
      role="img"
      aria-label={label}
      onLayout={event => setRoom(event.nativeEvent.layout)}
    >
      <Gallery
        // A new first photo shifts every index, so the gallery starts again at the right one.
        key={photos[0]}
        ref={gallery}
        data={photos}
        initialIndex={index}
        keyExtractor={photo => photo}
        renderItem={renderPhoto}
        windowSize={3}
        tapOnEdgeToItem={false}
        onIndexChange={onIndexChange}
      />
    </Column>
  );
}
