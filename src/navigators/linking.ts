import type { LinkingOptions } from '@react-navigation/native';
import { joinPath } from '~/protocol/join-code';
import type { Routes } from '~/src/types/navigation';

/** Each route's address in a browser, and after `foyer://` on a phone. */
export const linking: LinkingOptions<Routes> = {
  prefixes: ['foyer://'],
  config: {
    initialRouteName: 'Home',
    screens: {
      Home: '',
      Join: joinPath(':code').slice(1),
      CreateEvent: 'create',
      Event: 'events/:id',
      EditEvent: 'events/:id/edit',
      Venue: 'events/:id/venue',
      Profile: 'profile',
      Avatar: 'avatar',
    },
  },
};
