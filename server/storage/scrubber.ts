import type Sqlite from 'better-sqlite3';
import { MINUTE } from '~/protocol/limits';

/** Rewriting the file may take one part in this many of the server's time. */
const REST_FACTOR = 100;

/**
 * Takes deleted data out of SQLite's files. `secure_delete` blanks a row, but the log keeps the
 * page as it was, and about one row in a hundred has an old copy from when a page was split.
 */
export class Scrubber {
  private logIsDirty = true;
  private notBefore = 0;

  constructor(private readonly sqlite: Sqlite.Database) {}

  afterDeletion(): void {
    this.logIsDirty = true;
    // In the file, so that a restart does not forget the rewrite.
    this.sqlite.pragma('user_version = 1');
    this.emptyLog();
  }

  /** Finishes what had to wait. A rewrite holds the thread, so it waits until nobody is in a venue. */
  catchUp(venuesAreEmpty: boolean): void {
    if (venuesAreEmpty && performance.now() >= this.notBefore) this.rewriteIfDue();
    this.emptyLog();
  }

  private rewriteIfDue(): void {
    if (this.sqlite.pragma('user_version', { simple: true }) === 0) return;
    const start = performance.now();
    // It stands if the rewrite fails, as on a full disk.
    this.notBefore = start + 10 * MINUTE;
    this.sqlite.exec('vacuum; pragma user_version = 0');
    this.logIsDirty = true;
    this.notBefore = start + (performance.now() - start) * REST_FACTOR;
  }

  /** It does not wait for a reader, such as a backup, that is still using the log. */
  private emptyLog(): void {
    if (!this.logIsDirty) return;
    const patience = this.sqlite.pragma('busy_timeout', { simple: true }) as number;
    this.sqlite.pragma('busy_timeout = 0');
    try {
      this.logIsDirty = this.sqlite.pragma('wal_checkpoint(TRUNCATE)', { simple: true }) !== 0;
    } finally {
      this.sqlite.pragma(`busy_timeout = ${patience}`);
    }
  }
}
