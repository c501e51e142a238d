import type { VoiceState } from '~/protocol/bridge';
import { MINUTE } from '~/protocol/limits';
import { setAudioSession } from './audio-session';

export type MicrophoneState = VoiceState['microphone'];

const CONSTRAINTS: MediaStreamConstraints = {
  audio: { echoCancellation: true, noiseSuppression: true, autoGainControl: true, channelCount: 1 },
};
/** A microphone that comes back later than this stays off: by then its user thinks that it is. */
const REPLUG_WINDOW_MS = MINUTE;

/** Holds the microphone only while it is wanted, and reports what it is really doing. */
export class Microphone {
  private state: MicrophoneState = 'off';
  private track: MediaStreamTrack | null = null;
  private wanted = false;
  private missingSince: number | null = null;
  /** Raised by each opening and release, so that an overtaken request gives its track back. */
  private turn = 0;

  constructor(
    private readonly onChange: (state: MicrophoneState, track: MediaStreamTrack | null) => void,
  ) {}

  /** Reports what is known before any attempt, and follows devices and the permission from then on. */
  watch(): void {
    setAudioSession('listening');
    if (!navigator.mediaDevices) return this.report(isSecureContext ? 'missing' : 'insecure');
    navigator.mediaDevices.addEventListener('devicechange', () => this.onDevicesChanged());
    navigator.permissions
      ?.query({ name: 'microphone' })
      .then((permission) => {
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
    setAudioSession('listening');
    if (this.state !== 'denied' && this.state !== 'missing') this.report('off');
  }

  /** Opens a wanted microphone that is not working, as after the system took it. */
  resume(): void {
    if (this.missingSince !== null && Date.now() - this.missingSince > REPLUG_WINDOW_MS) {
      this.wanted = false;
    }
    const working = this.track?.readyState === 'live' && !this.track.muted;
    if (this.wanted && !working && this.state !== 'starting') void this.open();
  }

  private async open(): Promise<void> {
    this.release();
    const { turn } = this;
    this.report('starting');
    setAudioSession('talking');
    try {
      const [track] = (await navigator.mediaDevices.getUserMedia(CONSTRAINTS)).getAudioTracks();
      if (turn !== this.turn) return track?.stop();
      if (!track) throw new Error('The stream has no audio track');
      this.hold(track);
    } catch (error) {
      if (turn !== this.turn) return;
      if ((error as Error).name === 'NotAllowedError') return this.onPermission('denied');
      this.missingSince ??= Date.now();
      this.report('missing');
    }
  }

  private hold(track: MediaStreamTrack): void {
    this.track = track;
    this.missingSince = null;
    const reportTrack = (): void => this.report(track.muted ? 'off' : 'on');
    track.onmute = track.onunmute = reportTrack;
    track.onended = () => this.resume();
    reportTrack();
  }

  private release(): void {
    this.turn++;
    if (this.track) this.track.onmute = this.track.onunmute = this.track.onended = null;
    this.track?.stop();
    this.track = null;
  }

  private onDevicesChanged(): void {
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
    this.onChange(state, state === 'on' ? this.track : null);
  }
}
