import { OutboxEditScreen } from '../screens/OutboxEditScreen';
import { OutboxScreen } from '../screens/OutboxScreen';
import { CreateGuildScreen } from '../screens/CreateGuildScreen';
import { GuildSettingsScreen } from '../screens/GuildSettingsScreen';
import { JoinGuildScreen } from '../screens/JoinGuildScreen';
import { RegionPickerScreen } from '../screens/RegionPickerScreen';
import { SettingsScreen } from '../screens/SettingsScreen';
import { BlockedUsersScreen } from '../screens/BlockedUsersScreen';
import { DeleteAccountScreen } from '../screens/DeleteAccountScreen';
import { ModerationScreen } from '../screens/ModerationScreen';
import { AddUpdateScreen } from '../screens/AddUpdateScreen';
import { EditUpdateScreen } from '../screens/EditUpdateScreen';
import { PhotoViewerScreen } from '../screens/PhotoViewerScreen';
import { SpotDetailScreen } from '../screens/SpotDetailScreen';
import { DuplicateChoiceScreen } from '../screens/DuplicateChoiceScreen';
import { NewSpotScreen } from '../screens/NewSpotScreen';
import { SpotListScreen } from '../screens/SpotListScreen';
import { Stack } from './stack';
import { Tabs } from './Tabs';

/** What a signed-in person can reach. */
export const mainScreens = (
  <>
    <Stack.Screen name="Tabs" component={Tabs} />
    <Stack.Screen name="SpotList" component={SpotListScreen} />
    <Stack.Screen name="NewSpot" component={NewSpotScreen} />
    <Stack.Screen name="DuplicateChoice" component={DuplicateChoiceScreen} />
    <Stack.Screen name="SpotDetail" component={SpotDetailScreen} />
    <Stack.Screen name="AddUpdate" component={AddUpdateScreen} />
    <Stack.Screen name="EditUpdate" component={EditUpdateScreen} />
    <Stack.Screen
      name="PhotoViewer"
      component={PhotoViewerScreen}
      options={{ animation: 'fade', gestureEnabled: false }}
    />
    <Stack.Screen name="RegionPicker" component={RegionPickerScreen} />
    <Stack.Screen name="CreateGuild" component={CreateGuildScreen} />
    <Stack.Screen
      name="JoinGuild"
      component={JoinGuildScreen}
      getId={({ params }) => params?.code}
    />
    <Stack.Screen name="GuildSettings" component={GuildSettingsScreen} />
    <Stack.Screen name="Settings" component={SettingsScreen} />
    <Stack.Screen name="BlockedUsers" component={BlockedUsersScreen} />
    <Stack.Screen name="DeleteAccount" component={DeleteAccountScreen} />
    <Stack.Screen name="Moderation" component={ModerationScreen} />
    <Stack.Screen name="Outbox" component={OutboxScreen} />
    <Stack.Screen name="OutboxEdit" component={OutboxEditScreen} />
  </>
);
