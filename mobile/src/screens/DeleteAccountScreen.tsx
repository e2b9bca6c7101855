import ImageIcon from 'lucide-react-native/icons/image';
import MapPin from 'lucide-react-native/icons/map-pin';
import Trophy from 'lucide-react-native/icons/trophy';
import User from 'lucide-react-native/icons/user';
import Users from 'lucide-react-native/icons/users';
import { Banner } from '../components/common/Banner';
import { Button } from '../components/common/Button';
import { Card } from '../components/common/Card';
import { Screen } from '../components/common/Screen';
import { Explained } from '../components/onboarding/Explained';
import { useAccount } from '../hooks/account/useAccount';
import { useAccountDeletion } from '../hooks/account/useAccountDeletion';
import { countOf } from '../text/counts';

export function DeleteAccountScreen() {
  const { unsentCount } = useAccount();
  const { askAndDelete, deleting, failure } = useAccountDeletion();
  return (
    <Screen
      title="Delete account"
      footer={
        <>
          {failure && <Banner kind="error" message={failure.message} />}
          <Button
            label="Delete my account"
            variant="danger"
            busy={deleting}
            onPress={askAndDelete}
          />
        </>
      }
    >
      {unsentCount > 0 && (
        <Banner
          kind="warning"
          message={`${countOf(unsentCount, 'unsent report')} on this phone will be lost too.`}
        />
      )}
      <Card title="What goes" divided>
        <Explained
          icon={User}
          title="Your profile"
          text="Your username, email address or phone number, points and saved spots."
        />
        <Explained icon={ImageIcon} title="Your photos" text="Every photo that you have posted." />
        <Explained
          icon={Users}
          title="Your place in a guild"
          text="A guild that you own passes to its longest-standing member."
        />
      </Card>
      <Card title="What stays" divided>
        <Explained
          icon={MapPin}
          title="Your spots and updates"
          text="Their text and status remain, under the name “deleted user”. To remove one, delete it in Profile first."
        />
        <Explained
          icon={Trophy}
          title="Past rankings"
          text="Finished months keep your place, without your name."
        />
      </Card>
    </Screen>
  );
}
