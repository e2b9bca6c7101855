import { useNavigation } from '@react-navigation/native';
import MapPinPlus from 'lucide-react-native/icons/map-pin-plus';
import Settings from 'lucide-react-native/icons/settings';
import { IconButton } from '../components/common/IconButton';
import { PagedList } from '../components/common/PagedList';
import { Screen } from '../components/common/Screen';
import { ContributionCard } from '../components/profile/ContributionCard';
import { ProfileSummary } from '../components/profile/ProfileSummary';
import { useMyUpdates } from '../hooks/account/useMyUpdates';
import { useNow } from '../hooks/common/useNow';
import { useProfile } from '../hooks/account/useProfile';

export function ProfileScreen() {
  const navigation = useNavigation();
  const profile = useProfile();
  const updates = useMyUpdates();
  const now = useNow();
  return (
    <Screen
      title="Profile"
      scroll={false}
      actions={
        <IconButton
          label="Settings"
          icon={Settings}
          onPress={() => navigation.navigate('Settings')}
        />
      }
    >
      <PagedList
        query={{ ...updates, refetch: () => Promise.all([profile.refetch(), updates.refetch()]) }}
        header={<ProfileSummary />}
        keyOf={update => update.id}
        renderItem={update => <ContributionCard update={update} now={now} />}
        empty={{
          icon: MapPinPlus,
          message: 'The spots you place and the updates you post will be listed here.',
          action: { label: 'New spot', onPress: () => navigation.navigate('NewSpot') },
        }}
      />
    </Screen>
  );
}
