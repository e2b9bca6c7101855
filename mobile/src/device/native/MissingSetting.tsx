import Wrench from 'lucide-react-native/icons/wrench';
import { View } from 'react-native';
import { Notice } from '../../components/common/Notice';
import { themedStyles } from '../../styles/theme';
import { mapsKeySetting } from './buildSettings';

function MissingSetting({ title, setting }: { title: string; setting: string }) {
  const styles = useStyles();
  return (
    <View style={styles.page}>
      <Notice
        icon={Wrench}
        title={title}
        message={`Set ${setting} in mobile/.env, then build the app again.`}
      />
    </View>
  );
}

export function MissingServer() {
  return <MissingSetting title="This build has no server" setting="SERVER_URL=https://…" />;
}

/** Takes the map's place, because Google's map crashes the app when it has no key. */
export function MissingMapsKey() {
  return <MissingSetting title="This build has no Maps key" setting={mapsKeySetting()} />;
}

const useStyles = themedStyles(colors => ({
  page: { flex: 1, justifyContent: 'center', backgroundColor: colors.surface },
}));
