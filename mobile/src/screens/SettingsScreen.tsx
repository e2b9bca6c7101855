import ExternalLink from 'lucide-react-native/icons/external-link';
import Globe from 'lucide-react-native/icons/globe';
import { AppText } from '../components/common/AppText';
import { Button } from '../components/common/Button';
import { Card } from '../components/common/Card';
import { LinkRow } from '../components/common/LinkRow';
import { RadioList } from '../components/common/RadioList';
import { Screen } from '../components/common/Screen';
import { LocationRefusedBanner } from '../components/regions/LocationRefusedBanner';
import { usePublicPages } from '../hooks/account/usePublicPages';
import { useSettings } from '../hooks/account/useSettings';
import { useSignOut } from '../hooks/account/useSignOut';
import { useChosenRegion } from '../hooks/location/useChosenRegion';
import { useLocationMode } from '../hooks/location/useLocationMode';
import type { ScreenProps } from '../navigation/routes';
import { regionWords } from '../places/placeWords';

const MODES = [
  { value: 'device', label: 'Use map and location' },
  { value: 'manual', label: 'Choose region manually' },
] as const;

const THEMES = [
  { value: 'system', label: 'System' },
  { value: 'light', label: 'Light' },
  { value: 'dark', label: 'Dark' },
] as const;

const PAGES = [
  { page: 'rules', label: 'Community rules' },
  { page: 'privacy', label: 'Privacy notice' },
  { page: 'delete-account', label: 'Your data and contact' },
] as const;

export function SettingsScreen({ navigation }: ScreenProps<'Settings'>) {
  const { settings, change } = useSettings();
  const { mode, chooseDevice, chooseManual } = useLocationMode();
  const openPage = usePublicPages();
  const signOut = useSignOut();
  const region = useChosenRegion();

  return (
    <Screen title="Settings">
      <LocationRefusedBanner />
      <Card title="Finding spots" divided>
        <RadioList
          label="Map and location"
          options={MODES}
          value={mode}
          onChange={chosen => (chosen === 'device' ? chooseDevice() : chooseManual())}
        />
        <LinkRow
          icon={Globe}
          label="Region"
          detail={region ? regionWords(region) : 'None chosen'}
          onPress={() => navigation.navigate('RegionPicker')}
        />
      </Card>
      <Card title="Theme" divided>
        <RadioList
          label="Theme"
          options={THEMES}
          value={settings.theme}
          onChange={theme => change({ theme })}
        />
      </Card>
      <Card title="Safety and privacy" divided>
        <LinkRow label="Blocked users" onPress={() => navigation.navigate('BlockedUsers')} />
        {PAGES.map(({ page, label }) => (
          <LinkRow
            key={page}
            role="link"
            label={label}
            endIcon={ExternalLink}
            onPress={() => openPage(page)}
          />
        ))}
      </Card>
      <Button label="Sign out" variant="secondary" onPress={signOut} />
      <Button
        label="Delete account"
        variant="dangerLink"
        onPress={() => navigation.navigate('DeleteAccount')}
      />
      <AppText variant="caption" centred>
        Regions from Natural Earth. Cities from GeoNames (CC BY 4.0).
      </AppText>
    </Screen>
  );
}
