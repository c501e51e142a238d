import { mayPass } from '~/client/failure';
import type { EventView } from '~/protocol/event';
import { MINUTE } from '~/protocol/limits';

export const EXTENSION_MINUTES = 15;
/** Later than this, a host who extends again has seen the new end and wants more. */
const RETRY_WITHIN_MS = 2 * MINUTE;

/** Extends events. A retry asks for the same end, though the first try may have moved it already. */
export class Extender {
  private readonly unanswered = new Map<string, { end: number; at: number }>();

  async extend(
    { id, endsAt }: Pick<EventView, 'id' | 'endsAt'>,
    save: (endsAt: string) => Promise<unknown>,
  ): Promise<void> {
    const earlier = this.unanswered.get(id);
    const end =
      earlier && Date.now() - earlier.at < RETRY_WITHIN_MS
        ? Math.max(earlier.end, Date.parse(endsAt))
        : Date.parse(endsAt) + EXTENSION_MINUTES * MINUTE;
    this.unanswered.delete(id);
    try {
      await save(new Date(end).toISOString());
    } catch (error) {
      if (mayPass(error)) this.unanswered.set(id, { end, at: Date.now() });
      throw error;
    }
  }
}
