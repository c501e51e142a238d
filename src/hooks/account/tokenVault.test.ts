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
