import { type ChildProcess, fork } from 'node:child_process';
import { SECOND } from '~/protocol/limits';
import { isTurn } from '~/protocol/voice';
import type { Command, ProcessSettings, Report } from './ipc';
import type { VoiceOptions } from './types';

const RESTART_DELAY_MS = 250;
const FAILED_RESTART_DELAY_MS = 5 * SECOND;
/** Counted in checks and not by the clock, so that a machine waking from sleep kills nothing. */
const MAX_SILENT_SECONDS = 15;

export interface SupervisorEvents {
  onReport(report: Report): void;
  /** The process is gone, and every connection with it. */
  onLost(): void;
}

/** Keeps one voice process running. It is a process because a fault in its native code aborts it. */
export class Supervisor {
  isReady = false;

  private child: ChildProcess | undefined;
  private queue: Command[] = [];
  private restartTimer: NodeJS.Timeout | undefined;
  private stopped = false;

  constructor(
    private readonly options: VoiceOptions,
    private readonly events: SupervisorEvents,
  ) {}

  /** Resolves once the process holds its port. */
  start(): Promise<void> {
    const { processPath, host, port, publicIp, iceServers, maxStreams } = this.options;
    const usesTurn = iceServers.some(isTurn);
    const settings: ProcessSettings = { host, port, publicIp, usesTurn, maxStreams };
    const child = fork(processPath, [JSON.stringify(settings)], { execArgv: [] });
    this.child = child;
    let silentSeconds = 0;
    const watchdog = setInterval(() => {
      if (++silentSeconds > MAX_SILENT_SECONDS) child.kill('SIGKILL');
    }, SECOND);

    return new Promise((resolve, reject) => {
      let failure: string | undefined;
      child.on('message', (report: Report) => {
        silentSeconds = 0;
        if (report.type === 'failed') failure = report.message;
        if (report.type === 'ready') {
          this.isReady = true;
          resolve();
        }
        this.events.onReport(report);
      });
      // A failed spawn or write is followed by `close`.
      child.on('error', (error) => (failure ??= `The voice server failed: ${error.message}`));
      child.on('close', (code, signal) => {
        clearInterval(watchdog);
        this.child = undefined;
        const message = failure ?? `The voice server stopped (${signal ?? `exit code ${code}`}).`;
        if (this.isReady) this.recover(message);
        else reject(new Error(message));
      });
    });
  }

  /** Commands given in one turn of the event loop travel as one message, in order. */
  send(command: Command): void {
    if (this.queue.push(command) > 1) return;
    setImmediate(() => {
      if (this.isReady) this.child?.send(this.queue);
      this.queue = [];
    });
  }

  async stop(): Promise<void> {
    this.stopped = true;
    clearTimeout(this.restartTimer);
    const { child } = this;
    if (!child) return;
    // It holds nothing that outlives a connection.
    child.kill('SIGKILL');
    // Not `events.once`, which would reject when a last command finds the process gone.
    await new Promise((resolve) => child.once('close', resolve));
  }

  private recover(message: string): void {
    this.isReady = false;
    this.events.onLost();
    this.restartAfter(RESTART_DELAY_MS, message);
  }

  private restartAfter(delayMs: number, message: string): void {
    if (this.stopped) return;
    this.options.log.error(`${message} Starting it again.`);
    this.restartTimer = setTimeout(() => {
      this.start().catch((error: Error) => {
        this.restartAfter(FAILED_RESTART_DELAY_MS, error.message);
      });
    }, delayMs);
  }
}
