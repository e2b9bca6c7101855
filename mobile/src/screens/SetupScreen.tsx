import List from 'lucide-react-native/icons/list';
import LocateFixed from 'lucide-react-native/icons/locate-fixed';
import { Banner } from '../components/common/Banner';
import { Button } from '../components/common/Button';
import { Card } from '../components/common/Card';
import { Screen } from '../components/common/Screen';
import { Explained } from '../components/onboarding/Explained';
import { Greeting } from '../components/onboarding/Greeting';
import { LocationRefusedBanner } from '../components/regions/LocationRefusedBanner';
import { RegionSearch } from '../components/regions/RegionSearch';
import { useSetup } from '../hooks/account/useSetup';

export function SetupScreen() {
  const setup = useSetup();

  if (setup.picking) {
    return (
      <Screen title="Choose a region" scroll={false} onBack={setup.back}>
        <RegionSearch onPick={setup.finish}>
          <LocationRefusedBanner />
          {setup.notFound && (
            <Banner message="We could not tell which region you are in. Pick it here." />
          )}
        </RegionSearch>
      </Screen>
    );
  }

  return (
    <Screen
      footer={
        <>
          <Button label="Use map and location" busy={setup.locating} onPress={setup.locate} />
          <Button
            label="Choose region manually"
            variant="secondary"
            disabled={setup.locating}
            onPress={setup.pickByHand}
          />
        </>
      }
    >
      <Greeting title="Find spots your way" message="You can change this later in Settings.">
        <Card divided>
          <Explained
            icon={LocateFixed}
            title="With map and location"
            text="See the spots around you on a Google map. Tidyround’s server never stores where you are."
          />
          <Explained
            icon={List}
            title="Manually"
            text="Pick a region and browse its spots as a list. You are never asked for your location."
          />
        </Card>
      </Greeting>
    </Screen>
  );
}
