import type { VoiceState } from '~/protocol/bridge';
import { MINUTE, SECOND } from '~/protocol/limits';
import { setAudioSession } from './audio-session';
import { Inputs } from './inputs';

export type MicrophoneState = VoiceState['microphone'];

const CONSTRAINTS: MediaStreamConstraints = {
  audio: { echoCancellation: true, noiseSuppression: true, autoGainControl: true, channelCount: 1 },
};
/** A microphone that comes back later than this stays off: by then its user thinks that it is. */
const REPLUG_WINDOW_MS = MINUTE;
/** The system ends its pause by itself, a moment after the app is back. */
const UNPAUSE_GRACE_MS = SECOND;
const IN_USE: readonly MicrophoneState[] = ['starting', 'on', 'paused'];

/** Holds the microphone only while it is wanted, and reports what it is really doing. */
export class Microphone {
  private state: MicrophoneState = 'off';
  private track: MediaStreamTrack | null = null;
  private wanted = false;
  private missingSince: number | null = null;
  /** Raised by each opening and release, so that an overtaken request gives its track back. */
  private turn = 0;
  private unpauseTimer: ReturnType<typeof setTimeout> | undefined;
  private permission: PermissionStatus | undefined;
  private readonly inputs = new Inputs();

  constructor(
    private readonly onChange: (state: MicrophoneState, track: MediaStreamTrack | null) => void,
  ) {}

  /** Reports what is known before any attempt, and follows devices and the permission from then on. */
  watch(): void {
    setAudioSession('listening');
    if (!navigator.mediaDevices) return this.report(isSecureContext ? 'missing' : 'insecure');
    this.inputs.watch(() => this.onNewInput());
    navigator.permissions
      ?.query({ name: 'microphone' })
      .then((permission) => {
        this.permission = permission;
        permission.onchange = () => this.onPermission(permission.state);
        if (!this.wanted) this.onPermission(permission.state);
      })
      // Some WebViews do not know this permission. A refusal then shows at the first attempt.
      .catch(() => {});
  }

  setWanted(wanted: boolean): void {
    if (!navigator.mediaDevices) return;
    this.wanted = wanted;
    this.missingSince = null;
    if (wanted) return this.resume();
    this.release();
    if (this.state !== 'denied' && this.state !== 'missing') this.report('off');
  }

  /** Opens a wanted microphone that is not working, as after the system took it. */
  resume(): void {
    if (this.missingSince !== null && Date.now() - this.missingSince > REPLUG_WINDOW_MS) {
      this.wanted = false;
    }
    if (!this.wanted || this.state === 'starting') return;
    if (this.track?.readyState !== 'live') return void this.open();
    clearTimeout(this.unpauseTimer);
    this.unpauseTimer = setTimeout(() => this.replaceIfPaused(), UNPAUSE_GRACE_MS);
  }

  private async open(): Promise<void> {
    this.release();
    const { turn } = this;
    this.report('starting');
    try {
      await this.capture();
    } catch (error) {
      if (turn !== this.turn) return;
      // A browser names a missing device first, but plugging one in would not help.
      const isDenied =
        (error as Error).name === 'NotAllowedError' || this.permission?.state === 'denied';
      if (isDenied) return this.onPermission('denied');
      this.missingSince ??= Date.now();
      this.report('missing');
      await this.inputs.resetToPresent();
    }
  }

  /** Where that fails, as during a phone call, the paused track stays, for the system to give back. */
  private replaceIfPaused(): void {
    if (this.state === 'paused' && !document.hidden) this.capture().catch(() => {});
  }

  private async capture(): Promise<void> {
    const { turn } = this;
    const [track] = (await navigator.mediaDevices.getUserMedia(CONSTRAINTS)).getAudioTracks();
    if (turn !== this.turn) return track?.stop();
    if (!track) throw new Error('The stream has no audio track');
    this.hold(track);
  }

  private hold(track: MediaStreamTrack): void {
    this.release();
    this.track = track;
    this.missingSince = null;
    const reportTrack = (): void => this.report(track.muted ? 'paused' : 'on');
    track.onmute = track.onunmute = reportTrack;
    track.onended = () => this.resume();
    reportTrack();
    void this.inputs.addPresent();
  }

  private release(): void {
    this.turn++;
    if (this.track) this.track.onmute = this.track.onunmute = this.track.onended = null;
    this.track?.stop();
    this.track = null;
  }

  private onNewInput(): void {
    // An open track stays on its old device, while the user expects the earphones just plugged in.
    if (this.state === 'on') return void this.open();
    this.resume();
    if (this.state === 'missing') this.report('off');
  }

  private onPermission(permission: PermissionState): void {
    if (permission === 'denied') {
      // Allowing it later must not open it unasked.
      this.wanted = false;
      this.release();
      this.report('denied');
    } else if (this.state === 'denied') {
      this.report('off');
    }
  }

  private report(state: MicrophoneState): void {
    this.state = state;
    setAudioSession(IN_USE.includes(state) ? 'talking' : 'listening');
    this.onChange(state, state === 'on' ? this.track : null);
  }
}
