import { createStore } from 'zustand/vanilla';
import { Api } from '~/client/api';
import { memoryTokenStore, type TokenStore } from '~/client/http';
import { type DeviceStorage, UserStorage } from '~/client/user-storage';
import { SignInFlow } from './sign-in-flow';
import { SignOuts } from './sign-outs';

const SERVER_KEY = 'foyer.server';

/** None of these may fail: where the device refuses, they hold their contents in memory. */
export interface Device {
  storage: DeviceStorage;
  /** As safe a place as the tokens have. */
  secretStorage: DeviceStorage;
  /** The server that is built into the app. Without one, the user is asked. */
  fixedServer: string | null;
  openTokenVault: (server: string, onChange: () => void) => Promise<TokenStore>;
  askForLocalNetwork: (server: string) => Promise<void>;
  /** Drops whatever was fetched for the user before. */
  forgetCache: () => void;
}

export interface AccountState {
  /** Its `baseUrl` is empty until a server is chosen. */
  api: Api;
  /** Null when signed out. It changes with each sign-in, also straight from one account to another. */
  signInNumber: number | null;
}

/** Which server the app talks to, and whether it is signed in there. */
export class Account {
  /** Null until the device's storage is read. */
  readonly state = createStore<AccountState | null>(() => null);
  readonly storage: UserStorage;
  readonly signOuts: SignOuts;
  readonly signIn: SignInFlow;
  private api = new Api('', memoryTokenStore());
  private signIns = 0;

  constructor(private readonly device: Device) {
    this.storage = new UserStorage(device.storage);
    this.signOuts = new SignOuts(device.secretStorage);
    this.signIn = new SignInFlow(this.storage, () => this.api);
  }

  async restore(): Promise<void> {
    const { fixedServer, storage, askForLocalNetwork } = this.device;
    const server = fixedServer ?? (await storage.getItem(SERVER_KEY)) ?? '';
    void askForLocalNetwork(server);
    void this.signOuts.finish();
    await this.signIn.restore();
    await this.connect(server);
  }

  async chooseServer(server: string): Promise<void> {
    await this.device.askForLocalNetwork(server);
    if (this.api.baseUrl === server) return;
    await this.device.storage.setItem(SERVER_KEY, server);
    await this.connect(server);
  }

  private async connect(server: string): Promise<void> {
    // It is the same for as long as a sign-in lasts, so it tells a refresh from another sign-in.
    let refreshToken: string | undefined;
    const publish = (): void => {
      const before = this.state.getState();
      const current = api.tokens.get()?.refreshToken;
      if (before?.api === api && current === refreshToken) return;
      refreshToken = current;
      this.state.setState({ api, signInNumber: current ? ++this.signIns : null });
      if (!before) return;
      // On the way in too: whatever is kept belongs to whoever was here before.
      this.device.forgetCache();
      this.signIn.startOver();
      if (before.api === api) void this.storage.clear();
    };
    const vault = await this.device.openTokenVault(server, publish);
    const api = new Api(server, vault, (tokens) => this.signOuts.add(server, tokens));
    this.api = api;
    publish();
  }
}
