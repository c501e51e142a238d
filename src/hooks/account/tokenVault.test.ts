import { openTokenVault } from './tokenVault';

test('tokens outlast a relaunch, for the server that made them only', async () => {
  const tokens = { token: 'short', refreshToken: 'long' };
  const reopen = async (server: string) => (await openTokenVault(server, jest.fn())).get();
  const onChange = jest.fn();
  const vault = await openTokenVault('https://one.example.com', onChange);
  await vault.set(tokens);
  expect(await reopen('https://one.example.com')).toEqual(tokens);
  expect(await reopen('https://two.example.com')).toBeNull();
  await vault.set(null);
  expect(await reopen('https://one.example.com')).toBeNull();
  expect(onChange).toHaveBeenCalledTimes(2);
});

test('a keychain that fails holds tokens and secrets until the app closes', async () => {
  const warn = jest.spyOn(console, 'warn').mockImplementation();
  const broken = () => Promise.reject(new Error('Broken'));
  jest.resetModules();
  jest.doMock('react-native-keychain', () => ({
    ACCESSIBLE: {},
    getGenericPassword: broken,
    setGenericPassword: broken,
    resetGenericPassword: broken,
  }));
  const { openTokenVault, secretStorage } = require('./tokenVault');
  const vault = await openTokenVault('https://one.example.com', jest.fn());
  for (const tokens of [{ token: 'short', refreshToken: 'long' }, null]) {
    await vault.set(tokens);
    expect(vault.get()).toEqual(tokens);
  }
  await secretStorage.setItem('key', 'value');
  expect(await secretStorage.getItem('key')).toBe('value');
  expect(warn).toHaveBeenCalledTimes(4);
});
