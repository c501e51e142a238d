import { expect, test } from 'vitest';
import { useServer } from '~/testing/in-process';
import { signUp } from '~/testing/people';

const server = useServer();

test('the time zones are listed by their present names', async () => {
  const zones = await (await signUp(server)).api.timeZones();
  expect(zones).toEqual(expect.arrayContaining(['UTC', 'Asia/Kolkata', 'Europe/Kyiv']));
  expect(zones).not.toContain('Europe/Kiev');
});
