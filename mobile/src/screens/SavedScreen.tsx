import { useNavigation } from '@react-navigation/native';
import Bookmark from 'lucide-react-native/icons/bookmark';
import { AppText } from '../components/common/AppText';
import { PagedList } from '../components/common/PagedList';
import { Screen } from '../components/common/Screen';
import { SpotCard } from '../components/spots/SpotCard';
import { useNow } from '../hooks/common/useNow';
import { useRefreshOnReturn } from '../hooks/common/useRefreshOnReturn';
import { useSpotList } from '../hooks/spots/useSpotList';
import { savedFacts } from '../places/spotWords';

export function SavedScreen() {
  const navigation = useNavigation();
  const now = useNow();
  const saved = useRefreshOnReturn(useSpotList({ kind: 'saved' }));
  return (
    <Screen title="Saved" scroll={false}>
      <PagedList
        query={saved}
        keyOf={spot => spot.id}
        renderItem={spot => <SpotCard spot={spot} facts={savedFacts(spot, now)} />}
        header={
          saved.data?.length ? <AppText variant="secondary">Longest unchecked first</AppText> : null
        }
        empty={{
          icon: Bookmark,
          message: 'Save spots to revisit them.',
          action: {
            label: 'Find spots',
            onPress: () => navigation.navigate('Tabs', { screen: 'Home' }),
          },
        }}
      />
    </Screen>
  );
}
