import { expect, test } from 'vitest';
import { useServer } from '~/testing/in-process';
import { signUp } from '~/testing/people';
import { Api } from './api';
import { memoryTokenStore } from './http';

const server = useServer();

test("one account's call is not repeated for the next one on that device", async () => {
  const [first, second] = [await signUp(server, 'First'), await signUp(server, 'Second')];
  const tokens = memoryTokenStore({ ...first.api.tokens.get()!, token: 'expired' });
  const saving = new Api(server.url, tokens).saveProfile({ displayName: 'Meant for the first' });
  void tokens.set(second.api.tokens.get());
  await expect(saving).rejects.toMatchObject({ code: 'unauthorized' });
  expect((await second.api.me()).displayName).toBe('Second');
});
