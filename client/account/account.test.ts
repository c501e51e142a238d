import { expect, onTestFinished, test, vi } from 'vitest';
import * as z from 'zod';
import { memoryTokenStore } from '~/client/http';
import { type DeviceStorage, forgiving } from '~/client/user-storage';
import type { Tokens } from '~/protocol/auth';
import { MINUTE } from '~/protocol/limits';
import { readSignInLink } from '~/protocol/sign-in-link';
import { skipTime, useServer } from '~/testing/in-process';
import { newEmail, signUp } from '~/testing/people';
import { call } from '~/testing/raw';
import { until } from '~/testing/visitor';
import { Account } from './account';

const server = useServer();
const realFetch = fetch;

function storageIn(items: Map<string, string>): DeviceStorage {
  return {
    getItem: async (key) => items.get(key) ?? null,
    setItem: async (key, value) => void items.set(key, value),
    removeItem: async (key) => void items.delete(key),
    getAllKeys: async () => [...items.keys()],
  };
}

/** What outlasts a launch. */
function newDevice(storage = storageIn(new Map())) {
  const secrets = new Map<string, string>();
  const vault = memoryTokenStore();
  const forgetCache = vi.fn();
  async function launch() {
    const account = new Account({
      storage: forgiving(storage),
      secretStorage: storageIn(secrets),
      fixedServer: null,
      askForLocalNetwork: () => Promise.resolve(),
      forgetCache,
      openTokenVault: async (_server, onChange) => ({
        get: vault.get,
        set: (tokens) => Promise.resolve(vault.set(tokens)).then(onChange),
      }),
    });
    await account.restore();
    await account.chooseServer(server.url);
    return account;
  }
  return { launch, secrets, vault, forgetCache };
}

const apiOf = (account: Account) => account.state.getState()!.api;
const works = async ({ refreshToken }: Tokens) =>
  (await call(server, 'POST /auth/refresh', { body: { refreshToken } })).status === 200;

async function signIn(account: Account, email = newEmail()) {
  await account.signIn.requestCode(email);
  await account.signIn.verify(email, await server.codes.take(email));
  return apiOf(account).tokens.get()!;
}

/** Returns how to mend it. */
function breakNetwork(loses: 'requests' | 'replies') {
  const spy = vi.spyOn(globalThis, 'fetch').mockImplementation(async (...args) => {
    if (loses === 'replies') await realFetch(...args);
    throw new TypeError('Network request failed');
  });
  onTestFinished(() => spy.mockRestore());
  return () => spy.mockRestore();
}

test('signing out offline is finished at a later launch, when the token has long expired', async () => {
  const device = newDevice();
  const account = await device.launch();
  const tokens = await signIn(account);
  const mend = breakNetwork('requests');
  await apiOf(account).signOut();
  expect(account.state.getState()!.signInNumber).toBeNull();
  await (await device.launch()).signOuts.finish();
  mend();
  expect(await works(tokens)).toBe(true);
  skipTime(120 * MINUTE);
  await device.launch();
  await until(() => device.secrets.size === 0);
  expect(await works(tokens)).toBe(false);
});

test('a right code or link whose reply was lost works again, also after a relaunch', async () => {
  for (const way of ['code', 'link']) {
    const device = newDevice();
    const email = newEmail();
    const first = await device.launch();
    await first.signIn.requestCode(email);
    const code = await server.codes.take(email);
    const link = readSignInLink(await server.codes.takeLink(email))!;
    const use = ({ signIn }: Account) =>
      way === 'code' ? signIn.verify(email, code) : signIn.followLink(link);
    const mend = breakNetwork('replies');
    await expect(use(first)).rejects.toMatchObject({ code: 'network' });
    mend();
    await expect(use(await newDevice().launch())).rejects.toMatchObject({ code: 'wrong_code' });

    const second = await device.launch();
    expect(second.signIn.asked.getState()).toMatchObject({ email, stage: 'console' });
    if (way === 'link') expect(await second.signIn.previewLink(link)).toEqual({ email });
    await use(second);
    expect((await apiOf(second).me()).email).toBe(email);
    expect(second.signIn.asked.getState()).toBeNull();
  }
});

test('a link to another account ends the first sign-in and leaves nothing of it, but a dead one changes nothing', async () => {
  const device = newDevice();
  const account = await device.launch();
  const tokens = await signIn(account);
  const before = account.state.getState();
  account.storage.write('draft', 'Private');
  await expect(account.signIn.followLink({ secret: 'dead' })).rejects.toThrow();
  await apiOf(account).refresh();
  expect(account.state.getState()).toBe(before);

  const other = await signUp(server);
  await other.api.requestCode(other.email);
  device.forgetCache.mockClear();
  await account.signIn.followLink(readSignInLink(await server.codes.takeLink(other.email))!);
  expect((await apiOf(account).me()).id).toBe(other.id);
  expect(account.state.getState()!.signInNumber).toBe(before!.signInNumber! + 1);
  expect(device.forgetCache).toHaveBeenCalledOnce();
  expect(await account.storage.read('draft', z.string())).toBeNull();
  await until(() => device.secrets.size === 0);
  expect(await works(tokens)).toBe(false);
});

test('an address whose mails are used up still gets to enter its code, and is told why none came', async () => {
  const account = await newDevice().launch();
  const email = newEmail();
  for (let count = 0; count < 6; count++) await account.signIn.requestCode(email, 'not a code');
  expect(account.signIn.asked.getState()).toMatchObject({
    stage: 'unsent',
    refusal: { code: 'rate_limited' },
  });
  await account.signIn.verify(email, await server.codes.take(email));
  expect((await apiOf(account).me()).email).toBe(email);
});

test('storage that refuses everything holds its contents for this launch', async () => {
  const warn = vi.spyOn(console, 'warn').mockImplementation(() => undefined);
  onTestFinished(() => warn.mockRestore());
  const refuse = () => {
    throw new Error('Blocked');
  };
  const blocked = { getItem: refuse, setItem: refuse, removeItem: refuse, getAllKeys: refuse };
  const account = await newDevice(blocked).launch();
  await signIn(account);
  account.storage.write('draft', 'Kept');
  expect(await account.storage.read('draft', z.string())).toBe('Kept');
  await apiOf(account).signOut();
  await until(async () => (await account.storage.read('draft', z.string())) === null);
});
