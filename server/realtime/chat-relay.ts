import { EVENT_CHANNEL, type ChatMessage } from '~/protocol/chat';
import { zoneGroup, type Groups } from './audience';
import { Batcher } from './batcher';

/** A busy chat then costs each attendee one packet per interval, however much is said. */
const BATCH_MS = 150;

/** Hands stored messages to those in an event's venue. */
export class ChatRelay {
  private waiting: ChatMessage[] = [];
  private readonly batcher = new Batcher(BATCH_MS, () => this.flush());

  constructor(
    private readonly eventId: string,
    private readonly groups: Groups,
  ) {}

  post(message: ChatMessage): void {
    this.waiting.push(message);
    this.batcher.request();
  }

  hide(messageId: string): void {
    this.waiting = this.waiting.filter(({ id }) => id !== messageId);
    this.groups(this.eventId).emit('chat:hidden', messageId);
  }

  private flush(): void {
    for (const channel of new Set(this.waiting.map((message) => message.channel))) {
      const group = channel === EVENT_CHANNEL ? this.eventId : zoneGroup(this.eventId, channel);
      this.groups(group).emit(
        'chat:msg',
        this.waiting.filter((message) => message.channel === channel),
      );
    }
    this.waiting = [];
  }
}
