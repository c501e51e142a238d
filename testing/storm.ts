import { once } from 'node:events';
import { Agent, get, type IncomingMessage } from 'node:http';
import { finished } from 'node:stream/promises';

/** Many callers, each on a kept-alive connection of their own, so that their calls land together. */
export class Storm {
  private readonly agent = new Agent({ keepAlive: true, maxFreeSockets: Infinity });

  constructor(
    private readonly serverUrl: string,
    private readonly tokens: string[],
  ) {}

  /** Opens the connections. */
  async connect() {
    await this.strike('/health');
    return this;
  }

  /** Everyone asks at once. Resolves with how many got each status. */
  async strike(path: string) {
    const statuses: Record<number, number> = {};
    const ask = async (token: string) => {
      const headers = { authorization: `Bearer ${token}` };
      const request = get(`${this.serverUrl}/api${path}`, { agent: this.agent, headers });
      const [reply] = (await once(request, 'response')) as [IncomingMessage];
      await finished(reply.resume());
      statuses[reply.statusCode!] = (statuses[reply.statusCode!] ?? 0) + 1;
    };
    await Promise.all(this.tokens.map(ask));
    return statuses;
  }

  close() {
    this.agent.destroy();
  }
}
