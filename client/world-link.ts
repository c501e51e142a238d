import mitt from 'mitt';
import { createStore } from 'zustand/vanilla';
import {
  type DataByType,
  type FromWorld,
  fromWorldSchema,
  readBridgeMessage,
  type ToWorld,
  type VoiceState,
} from '~/protocol/bridge';
import { PROTOCOL_VERSION, SECOND } from '~/protocol/limits';

/** How long after its load a page may stay silent before it is loaded again. */
export const READY_GRACE_MS = 4 * SECOND;

type Incoming = DataByType<FromWorld>;
type Setting = Extract<
  ToWorld,
  { type: 'preview' | 'event' | 'insets' | 'controls' | 'microphone' }
>;

export interface WorldStatus {
  /** Goes up when the page has to be loaded anew: use it as the view's key. */
  generation: number;
  view: Incoming['view'];
  voice: VoiceState;
  tone: Incoming['testTone'];
  outdated: boolean;
}

const MICROPHONE_PROBLEMS = ['denied', 'missing', 'insecure'] as const;
/** Why a microphone could not be opened. */
export type MicrophoneProblem = (typeof MICROPHONE_PROBLEMS)[number];

export const isMicrophoneProblem = (state: VoiceState['microphone']): state is MicrophoneProblem =>
  MICROPHONE_PROBLEMS.some((problem) => problem === state);

const FRESH_PAGE = {
  view: 'loading',
  voice: { microphone: 'off', link: 'idle', soundBlocked: false },
  tone: 'done',
} as const;

/** The app's end of the bridge. It outlives the page, and tells each new one what it missed. */
export class WorldLink {
  readonly status = createStore<WorldStatus>(() => ({
    ...FRESH_PAGE,
    generation: 0,
    outdated: false,
  }));
  readonly microphoneLevel = createStore(() => 0);

  private readonly incoming = mitt<Incoming>();
  private readonly settings = new Map<Setting['type'], Setting>();
  private post: ((text: string) => void) | null = null;
  private ready = false;
  private watchdog: ReturnType<typeof setTimeout> | undefined;

  on<Type extends keyof Incoming>(
    type: Type,
    listener: (data: Incoming[Type]) => void,
  ): () => void {
    this.incoming.on(type, listener);
    return () => this.incoming.off(type, listener);
  }

  /** Dropped while no page listens. */
  send(message: ToWorld): void {
    if (this.ready) this.post?.(JSON.stringify(message));
  }

  /** Sent now, and again to every page that starts later. */
  set(setting: Setting): void {
    this.settings.set(setting.type, setting);
    this.send(setting);
  }

  attach = (post: ((text: string) => void) | null): void => {
    this.post = post;
    this.ready = false;
    clearTimeout(this.watchdog);
  };

  loadEnded = (): void => {
    clearTimeout(this.watchdog);
    if (!this.ready) this.watchdog = setTimeout(this.restart, READY_GRACE_MS);
  };

  restart = (): void => {
    this.ready = false;
    this.status.setState({ ...FRESH_PAGE, generation: this.status.getState().generation + 1 });
  };

  receive = (text: unknown): void => {
    let message: FromWorld;
    try {
      message = readBridgeMessage(fromWorldSchema, text);
    } catch (error) {
      return console.warn('Refused a message from the 3D page:', error);
    }
    if (message.type === 'ready') this.greet(message.data.protocol);
    if (!this.ready) return;
    if (message.type === 'view') this.status.setState({ view: message.data });
    if (message.type === 'testTone') this.status.setState({ tone: message.data });
    if (message.type === 'microphoneLevel') this.microphoneLevel.setState(message.data);
    if (message.type === 'voiceState') this.noteVoice(message.data);
    this.incoming.emit(message.type, message.data);
  };

  private greet(protocol: number): void {
    clearTimeout(this.watchdog);
    this.ready = protocol === PROTOCOL_VERSION;
    this.status.setState({ ...FRESH_PAGE, outdated: !this.ready });
    for (const setting of this.settings.values()) this.send(setting);
  }

  private noteVoice(voice: VoiceState): void {
    // After a failure the button shows "muted", so a later page must not open the microphone.
    if (isMicrophoneProblem(voice.microphone)) this.settings.delete('microphone');
    this.status.setState({ voice });
  }
}
