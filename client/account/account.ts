import { QueryClient } from '@tanstack/react-query';
import { Api } from '~/client/api';
import { failureCode } from '~/client/failure';
import { storage } from '~/src/hooks/device/storage';
import { clearUserStorage } from '~/client/user-storage';
import { Store } from '~/src/hooks/store';
import { fixedServer } from '~/src/hooks/account/fixedServer';
import { openTokenVault } from '~/src/hooks/account/tokenVault';

const SERVER_KEY = 'foyer.server';

/** Which server the app talks to, and whether it is signed in there. */
export class Account {
  /** Null until the device's storage is read. `baseUrl` is empty until a server is chosen. */
  readonly state = new Store<{ api: Api; signedIn: boolean } | null>(null);

  // Calls are made even offline, so that they fail with a message and do not wait unseen.
  readonly queries = new QueryClient({
    defaultOptions: {
      queries: {
        networkMode: 'always',
        refetchOnReconnect: true,
        gcTime: Infinity,
        retry: (failures, error) => failures < 1 && failureCode(error) === 'network',
      },
      mutations: { networkMode: 'always', gcTime: 0 },
    },
  });

  async restore(): Promise<void> {
    await this.connect(fixedServer ?? (await storage.getItem(SERVER_KEY)) ?? '');
  }

  async chooseServer(server: string): Promise<Api> {
    const current = this.state.get()?.api;
    if (current?.baseUrl === server) return current;
    await storage.setItem(SERVER_KEY, server);
    return this.connect(server);
  }

  private async connect(server: string): Promise<Api> {
    const publish = (): void => {
      const signedIn = api.tokens.get() !== null;
      const before = this.state.get();
      if (before?.api === api && before.signedIn === signedIn) return;
      this.state.set({ api, signedIn });
      // Cleared on the way in too: whatever was cached belongs to whoever was here before.
      if (before) this.queries.clear();
      if (before?.signedIn) void clearUserStorage();
    };
    const api = new Api(server, await openTokenVault(server, publish));
    publish();
    return api;
  }
}
