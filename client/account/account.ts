import { createStore } from 'zustand/vanilla';
import { Api } from '~/client/api';
import type { TokenStore } from '~/client/http';
import { type DeviceStorage, UserStorage } from '~/client/user-storage';

const SERVER_KEY = 'foyer.server';

export interface Device {
  storage: DeviceStorage;
  /** The server that is built into the app. Without one, the user is asked. */
  fixedServer: string | null;
  openTokenVault: (server: string, onChange: () => void) => Promise<TokenStore>;
  /** Drops whatever was fetched for the user before. */
  forgetCache: () => void;
}

/** Which server the app talks to, and whether it is signed in there. */
export class Account {
  /** Null until the device's storage is read. `baseUrl` is empty until a server is chosen. */
  readonly state = createStore<{ api: Api; signedIn: boolean } | null>(() => null);
  readonly storage: UserStorage;

  constructor(private readonly device: Device) {
    this.storage = new UserStorage(device.storage);
  }

  async restore(): Promise<void> {
    const { fixedServer, storage } = this.device;
    await this.connect(fixedServer ?? (await storage.getItem(SERVER_KEY)) ?? '');
  }

  async chooseServer(server: string): Promise<Api> {
    const current = this.state.getState()?.api;
    if (current?.baseUrl === server) return current;
    await this.device.storage.setItem(SERVER_KEY, server);
    return this.connect(server);
  }

  private async connect(server: string): Promise<Api> {
    const publish = (): void => {
      const signedIn = api.tokens.get() !== null;
      const before = this.state.getState();
      if (before?.api === api && before.signedIn === signedIn) return;
      this.state.setState({ api, signedIn });
      // Cleared on the way in too: whatever was cached belongs to whoever was here before.
      if (before) this.device.forgetCache();
      if (before?.signedIn) void this.storage.clear();
    };
    const api = new Api(server, await this.device.openTokenVault(server, publish));
    publish();
    return api;
  }
}
