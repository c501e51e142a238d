import * as z from 'zod';
import { mayPass } from '~/client/failure';
import { endSignIn } from '~/client/http';
import { type DeviceStorage, readStored } from '~/client/user-storage';
import { type Tokens, tokensSchema } from '~/protocol/auth';

const KEY = 'foyer.signOuts';

const listSchema = z.array(z.object({ server: z.string(), tokens: tokensSchema }));
type List = z.infer<typeof listSchema>;

/** Sign-ins that this device has left, kept until their servers have ended them too. */
export class SignOuts {
  private changes = Promise.resolve();

  constructor(private readonly storage: DeviceStorage) {}

  /** Does not wait for the server. */
  async add(server: string, tokens: Tokens): Promise<void> {
    await this.change((list) => [...list, { server, tokens }]);
    void this.finish();
  }

  /** Call it whenever the network may be back. */
  async finish(): Promise<void> {
    await Promise.all(
      (await this.read()).map(async ({ server, tokens }) => {
        try {
          await endSignIn(server, tokens);
        } catch (error) {
          if (mayPass(error)) return;
        }
        await this.change((list) =>
          list.filter((other) => other.tokens.refreshToken !== tokens.refreshToken),
        );
      }),
    );
  }

  private async read(): Promise<List> {
    return (await readStored(this.storage, KEY, listSchema)) ?? [];
  }

  /** One at a time, so that none writes over another. */
  private change(edit: (list: List) => List): Promise<void> {
    return (this.changes = this.changes.then(async () => {
      const list = edit(await this.read());
      await (list.length > 0
        ? this.storage.setItem(KEY, JSON.stringify(list))
        : this.storage.removeItem(KEY));
    }));
  }
}
