import { startFussyProxy } from '~/testing/fussy-proxy';
import { until } from '~/testing/visitor';
import { enterVenue, namesInRoom, openDevice } from './support/pages';
import { expect, test } from './support/test';

test('behind a proxy that refuses WebSockets, a guest gets in and is seen', async ({
  browser,
  server,
  meeting,
  visit,
}) => {
  const { event, host, guest } = await meeting();
  const hostIn = await visit(host, event);
  const proxy = await startFussyProxy(server.url, 'refused');
  const page = await openDevice(browser, proxy.url, { user: guest });
  try {
    await enterVenue(page, event.id);
    await expect.poll(() => namesInRoom(page)).toEqual(['Gus', 'Hana']);
    await until(() => hostIn.sees(guest).length === 1);
  } finally {
    await page.context().close();
    proxy.close();
  }
});
