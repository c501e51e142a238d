import type { NativeStackScreenProps } from '@react-navigation/native-stack';

export type Routes = {
  Home: undefined;
  /** `server` comes with a phone's deep link. */
  Join: { code: string; server?: string };
  CreateEvent: undefined;
  EditEvent: { id: string };
  Event: { id: string };
  /** The lobby and the venue, which share one 3D page. */
  Venue: { id: string };
  Profile: undefined;
  Avatar: undefined;
};

export type ScreenProps<Name extends keyof Routes> = NativeStackScreenProps<Routes, Name>;
