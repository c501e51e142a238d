import { once } from 'node:events';
import { createServer } from 'node:http';
import type { AddressInfo } from 'node:net';
import { afterEach, expect, test } from 'vitest';
import { Api } from '~/client/api';
import { memoryTokenStore } from '~/client/http';
import { i18n } from '~/locales';
import { useServer } from '~/testing/in-process';
import { liveTimes, signUp } from '~/testing/people';
import { failureText, fieldTexts } from './failure-text';

const server = useServer();
const caught = (error: unknown) => error;
afterEach(() => i18n.changeLanguage('en'));

test("a refusal and its fields are said in the user's language, with their values", async () => {
  const { api } = await signUp(server);
  const short = await api.createEvent({ title: 'Hi', ...liveTimes() }).catch(caught);
  const unknown = await api.join('OOOOOO').catch(caught);
  i18n.addResourceBundle('de', 'translation', {
    fields: { labels: { title: 'Der Titel' }, tooShort: '{{label}} braucht {{count}} Zeichen' },
    refusals: { codeNotFound: 'Code nicht gefunden' },
  });
  await i18n.changeLanguage('de');
  expect(fieldTexts(short)).toEqual([['title', 'Der Titel braucht 3 Zeichen']]);
  expect(failureText(unknown)).toBe('Code nicht gefunden');
});

test("a field's problem is shown without the field's name in the API", async () => {
  const error = await (await signUp(server)).api.join('AB').catch(caught);
  expect(failureText(error)).toBe('A join code has six letters and digits');
});

test.for([
  { code: 'ticket_needed', message: 'Buy a ticket' },
  { code: 'forbidden', message: 'Buy a ticket', key: 'tickets.needed' },
  {
    code: 'rate_limited',
    message: 'Buy a ticket',
    key: 'refusals.tooMany',
    values: { what: { key: 'tickets.name' } },
  },
])("a later server's refusal shows its own message: %j", async (body, { onTestFinished }) => {
  const later = createServer((_, response) => response.writeHead(402).end(JSON.stringify(body)));
  await once(later.listen(0, '127.0.0.1'), 'listening');
  onTestFinished(() => void later.close());
  const api = new Api(
    `http://127.0.0.1:${(later.address() as AddressInfo).port}`,
    memoryTokenStore(),
  );
  expect(failureText(await api.health().catch(caught))).toBe('Buy a ticket');
});
