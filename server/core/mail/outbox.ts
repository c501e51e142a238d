import type { Logger } from 'pino';
import { MINUTE, SECOND } from '~/protocol/limits';
import type { MailFault, MailStatus } from '~/protocol/mail';
import type { Database } from '~/server/storage/tables';
import { affectsAll, isFinal } from './diagnosis';
import {
  addMail,
  dueMail,
  finishMail,
  forgetOldMail,
  hurryMail,
  overdueMail,
  postponeMail,
  type QueuedMail,
  readMail,
} from './rows';
import { CONNECT_TIMEOUT_MS, CONNECTIONS, type Message, type Smtp } from './smtp';

const MAX_ATTEMPTS = 10;
const MAX_BACKOFF_MS = MINUTE;
/** How often retries are looked for, and a mail server that is down is tried. */
const POLL_MS = 2 * SECOND;
const MAX_WAIT_MS = CONNECT_TIMEOUT_MS + 2 * SECOND;
const QUEUED: MailStatus = { state: 'queued', fault: null };

export interface MailKind<Data> {
  name: string;
  /** The lowest leaves first. */
  priority: number;
  giveUpAfterMs: number;
  /** Called as the mail leaves, so that a secret in it is fresh and never lies in the queue. */
  compose(data: Data): Promise<Message>;
  /** Called for a mail that will never leave. */
  onFailed(data: Data): Promise<void>;
}

export interface Posted {
  id: string;
  /** False if it was merged with a mail in the queue. */
  isNew: boolean;
}

interface Waiter extends Posted {
  answer(status: MailStatus): void;
}

/**
 * Sends the mail in the database, by priority and with retries. There must be one for all kinds of
 * mail; the server's lock on the database keeps other servers' away.
 */
export class Outbox {
  private readonly kinds: Map<string, MailKind<unknown>>;
  private readonly sending = new Map<string, Promise<void>>();
  private readonly waiters = new Set<Waiter>();
  private readonly poll = setInterval(() => this.wake(), POLL_MS);
  /** Why the mail server is down, until some mail gets through. */
  private outage: MailFault | null = null;
  private workedAt = 0;
  /** How many leave at once. A fault narrows it, since a mail server may allow fewer connections. */
  private width = CONNECTIONS;
  /** The queue is read and changed one step at a time, so that no mail is taken twice. */
  private steps = Promise.resolve();
  private closed = false;

  constructor(
    private readonly database: Database,
    private readonly smtp: Smtp,
    kinds: MailKind<unknown>[],
    private readonly log: Logger,
  ) {
    this.kinds = new Map(kinds.map((kind) => [kind.name, kind]));
  }

  /** Mail with the `mergeKey` of one that has not left yet is not added. */
  add<Data>(
    kind: MailKind<Data>,
    recipient: string,
    data: Data,
    mergeKey: string | null,
  ): Promise<Posted> {
    return addMail(this.database, {
      kind: kind.name,
      priority: kind.priority,
      recipient,
      data: JSON.stringify(data),
      mergeKey,
      expiresAt: Date.now() + kind.giveUpAfterMs,
    });
  }

  async merge(mergeKey: string): Promise<Posted | null> {
    const id = await hurryMail(this.database, mergeKey);
    return id ? { id, isNew: false } : null;
  }

  /**
   * Waits for the mail if it is leaving now, and otherwise only until the mail server is known to
   * work. A new mail that is reported as failed is not tried again.
   */
  firstNews(mail: Posted): Promise<MailStatus> {
    return new Promise((resolve) => {
      const timer = setTimeout(() => waiter.answer(QUEUED), MAX_WAIT_MS);
      const waiter: Waiter = {
        ...mail,
        answer: (status) => {
          clearTimeout(timer);
          this.waiters.delete(waiter);
          resolve(status);
        },
      };
      this.waiters.add(waiter);
      void this.step(async () => {
        const row = await readMail(this.database, mail.id);
        if (row && row.state !== 'queued') waiter.answer(row);
        await this.fill();
        const isWorking = Date.now() - this.workedAt < MAX_WAIT_MS;
        if (isWorking && !this.sending.has(mail.id)) waiter.answer(QUEUED);
      });
    });
  }

  async status(id: string): Promise<MailStatus | undefined> {
    const row = await readMail(this.database, id);
    if (!row) return undefined;
    return { state: row.state, fault: row.fault ?? (row.state === 'queued' ? this.outage : null) };
  }

  /** Gives up what is overdue, and forgets what is long done. */
  sweep(): Promise<void> {
    return this.step(async () => {
      for (const mail of await overdueMail(this.database)) {
        if (!this.sending.has(mail.id))
          await this.giveUp(mail, mail.fault ?? this.outage ?? 'busy');
      }
      await forgetOldMail(this.database);
    });
  }

  /** What has not left stays queued for the next start. */
  async close(): Promise<void> {
    this.closed = true;
    clearInterval(this.poll);
    this.smtp.close();
    for (const waiter of this.waiters) waiter.answer(QUEUED);
    await Promise.all([this.steps, ...this.sending.values()]);
  }

  private wake(): void {
    void this.step(() => this.fill());
  }

  private step(work: () => Promise<void>): Promise<void> {
    return (this.steps = this.steps.then(work).catch((error: unknown) => this.log.error(error)));
  }

  private async fill(): Promise<void> {
    const hasRoom = (): boolean => this.sending.size < this.width && !this.closed;
    if (!hasRoom()) return;
    const due = await dueMail(this.database, CONNECTIONS);
    for (const mail of due) {
      if (hasRoom() && !this.sending.has(mail.id)) this.sending.set(mail.id, this.send(mail));
    }
  }

  private async send(mail: QueuedMail): Promise<void> {
    try {
      const message = await this.kindOf(mail).compose(JSON.parse(mail.data));
      const fault = await this.smtp.send(mail.recipient, message);
      if (!(fault && this.closed)) await this.step(() => this.settle(mail, fault));
    } catch (error) {
      this.log.error(error);
      await this.step(async () => {
        this.sending.delete(mail.id);
        await this.record(mail, 'busy');
      });
    }
  }

  private async settle(mail: QueuedMail, fault: MailFault | null): Promise<void> {
    this.sending.delete(mail.id);
    if (fault && affectsAll(fault)) return this.backOff(mail, fault);
    await this.record(mail, fault);
    this.outage = null;
    this.workedAt = Date.now();
    this.width = Math.min(CONNECTIONS, this.width + 1);
    const own = [...this.waiters].filter(({ id }) => id === mail.id);
    if (fault) await this.turnAway(own, fault);
    else for (const waiter of own) waiter.answer({ state: 'sent', fault: null });
    for (const waiter of this.waiters) if (!this.sending.has(waiter.id)) waiter.answer(QUEUED);
    await this.fill();
  }

  /** The mail server is taken to be down only when the other attempts have failed too. */
  private async backOff(mail: QueuedMail, fault: MailFault): Promise<void> {
    const isLast = this.sending.size === 0;
    this.workedAt = 0;
    this.width = Math.max(1, this.sending.size);
    // One connection too many costs a mail neither an attempt nor its place.
    if (isLast || fault !== 'busy') await this.record(mail, fault);
    if (!isLast) return;
    this.outage = fault;
    await this.turnAway([...this.waiters], fault);
  }

  private record(mail: QueuedMail, fault: MailFault | null): Promise<void> {
    if (!fault) return finishMail(this.database, mail.id, { state: 'sent', fault });
    const attempts = mail.attempts + 1;
    if (isFinal(fault) || attempts >= MAX_ATTEMPTS) return this.giveUp(mail, fault);
    const dueAt = Date.now() + Math.min(2 ** mail.attempts * SECOND, MAX_BACKOFF_MS);
    return postponeMail(this.database, mail.id, { fault, attempts, dueAt });
  }

  /** A mail that an earlier caller was promised stays queued. */
  private async turnAway(waiters: Waiter[], fault: MailFault): Promise<void> {
    for (const waiter of waiters) {
      const withdraws = waiter.isNew && this.waiters.has(waiter);
      const row = withdraws ? await readMail(this.database, waiter.id) : undefined;
      if (row?.state === 'queued') await this.giveUp(row as QueuedMail, fault);
      waiter.answer({ state: 'failed', fault });
    }
  }

  private async giveUp(mail: QueuedMail, fault: MailFault): Promise<void> {
    await finishMail(this.database, mail.id, { state: 'failed', fault });
    await this.kindOf(mail).onFailed(JSON.parse(mail.data));
  }

  private kindOf({ kind }: QueuedMail): MailKind<unknown> {
    const found = this.kinds.get(kind);
    if (!found) throw new Error(`There is no kind of mail named ${kind}`);
    return found;
  }
}
