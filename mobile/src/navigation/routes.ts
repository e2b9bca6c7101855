import type { NavigatorScreenParams } from '@react-navigation/native';
import type { NativeStackScreenProps } from '@react-navigation/native-stack';
import type { Bounds, Point } from '@tidyround/core';

export type TabRoutes = {
  /** `frame` asks the map to move there, once. */
  Home: { frame?: Bounds } | undefined;
  Saved: undefined;
  Community: undefined;
  Guild: undefined;
  Profile: undefined;
};

export type StackRoutes = {
  Welcome: undefined;
  SignIn: undefined;
  Username: undefined;
  Setup: undefined;
  Tabs: NavigatorScreenParams<TabRoutes> | undefined;
  RegionPicker: { fromMap?: boolean } | undefined;
  SpotList: { scope: 'nearby' | 'region' };
  NewSpot: { around?: Point } | undefined;
  DuplicateChoice: { itemId: string };
  SpotDetail: { spotId: string };
  AddUpdate: { spotId: string; fromNewSpot?: boolean };
  EditUpdate: { updateId: string };
  PhotoViewer: { spotId: string; photoKey: string };
  Outbox: undefined;
  OutboxEdit: { itemId: string };
  CreateGuild: undefined;
  JoinGuild: { code?: string } | undefined;
  GuildSettings: undefined;
  Settings: undefined;
  BlockedUsers: undefined;
  DeleteAccount: undefined;
  Moderation: undefined;
};

export type ScreenProps<Name extends keyof StackRoutes> = NativeStackScreenProps<StackRoutes, Name>;

declare global {
  namespace ReactNavigation {
    interface RootParamList extends StackRoutes {}
  }
}
