import { Audio, PeerConnection, type Track } from 'node-datachannel';
import type { LiveConnection } from '~/client/live-connection';
import {
  SIGNAL_VOICE,
  VOICE_LANES,
  VOICE_SIGNAL,
  type VoiceRequest,
  type VoiceSignal,
} from '~/protocol/voice';
import { FRAME_TICKS } from '~/server/voice/rtp';
import { AUDIO_LEVEL_URI, type Credentials, readCredentials, writeSdp } from '~/server/voice/sdp';

export const FORMAT = { opusPayloadType: 111, audioLevelId: 1 };
export const SPEECH_LEVEL = 25;
/** The size of a 20 ms frame at 32 kbit/s. */
const PAYLOAD_BYTES = 80;
const UPLINK_SSRC = 7;

export const SOME_CREDENTIALS: Credentials = {
  ufrag: 'abcd',
  password: 'abcdefghijklmnopqrstuvwx',
  fingerprint: Array(32).fill('AB').join(':'),
};

/** An offer of the shape that a browser makes. */
export const offerSdp = (credentials = SOME_CREDENTIALS) =>
  writeSdp({
    credentials,
    setup: 'actpass',
    opusPayloadType: FORMAT.opusPayloadType,
    endpoints: [],
    sections: Array.from({ length: 1 + VOICE_LANES }, (_, index) => ({
      mid: String(index),
      attributes: [
        index === 0 ? 'sendonly' : 'recvonly',
        `extmap:${FORMAT.audioLevelId} ${AUDIO_LEVEL_URI}`,
      ],
    })),
  });

/** RTP as a browser sends it, with the audio level in a header extension. */
export function speechPacket({
  sequence = 0,
  timestamp = sequence * FRAME_TICKS,
  level = SPEECH_LEVEL,
  payload = Buffer.alloc(PAYLOAD_BYTES),
}: { sequence?: number; timestamp?: number; level?: number; payload?: Buffer } = {}) {
  const header = Buffer.alloc(20);
  header.set([0x90, FORMAT.opusPayloadType]);
  header.writeUInt16BE(sequence & 0xffff, 2);
  header.writeUInt32BE(timestamp >>> 0, 4);
  header.writeUInt32BE(UPLINK_SSRC, 8);
  header.set([0xbe, 0xde, 0, 1, FORMAT.audioLevelId << 4, level], 12);
  return Buffer.concat([header, payload]);
}

export interface Signalling {
  send(request: VoiceRequest): void;
  listen(listener: (signal: VoiceSignal) => void): void;
}

export const signallingOf = (live: LiveConnection): Signalling => ({
  send: (request) => void live.request(SIGNAL_VOICE, request),
  listen: (listener) => live.on(VOICE_SIGNAL, listener),
});

/** A voice connection with no browser, on loopback. Its packets hold no real sound. */
export class VoiceClient {
  /** Packets received, by the speaker's tag. */
  readonly received = new Map<number, number>();
  readonly signals: VoiceSignal[] = [];
  onPacket?: (speakerTag: number, payload: Buffer) => void;

  private readonly connection = new PeerConnection('client', {
    iceServers: [],
    bindAddress: '127.0.0.1',
    disableAutoNegotiation: true,
  });
  private readonly track: Track;
  private sequence = 0;

  private constructor() {
    const audio = new Audio('0', 'SendRecv');
    audio.addOpusCodec(FORMAT.opusPayloadType);
    this.track = this.connection.addTrack(audio);
    // The library frees a connection and a track only after calling these two.
    this.connection.onStateChange(() => {});
    this.track.onClosed(() => {});
    this.track.onMessage((bytes) => {
      const tag = bytes.readUInt32BE(12);
      this.received.set(tag, (this.received.get(tag) ?? 0) + 1);
      this.onPacket?.(tag, bytes.subarray(16));
    });
  }

  /** Rejects with the server's message if it closes the connection first. */
  static connect(signalling: Signalling) {
    const client = new VoiceClient();
    const { connection, track, signals } = client;
    const attempt = Math.floor(Math.random() * 2 ** 31);
    return new Promise<VoiceClient>((resolve, reject) => {
      track.onOpen(() => resolve(client));
      signalling.listen((signal) => {
        if (signal.kind !== 'muted' && signal.attempt !== attempt) return;
        signals.push(signal);
        if (signal.kind === 'closed') {
          client.close();
          reject(new Error(signal.message));
        }
        if (signal.kind !== 'answer') return;
        // To the library the whole bundle is one two-way track, as on the server.
        const [session, uplink] = signal.sdp.split(/^(?=m=)/m);
        const oneTrack = session!.replace(/BUNDLE.*/, 'BUNDLE 0') + uplink;
        connection.setRemoteDescription(oneTrack.replace('recvonly', 'sendrecv'), 'answer');
      });
      connection.setLocalDescription('offer');
      const sdp = offerSdp(readCredentials(connection.localDescription()!.sdp));
      signalling.send({ kind: 'offer', sdp, attempt });
    });
  }

  /** Sends the next 20 ms. */
  speak(options: { level?: number; payload?: Buffer } = {}) {
    this.send(speechPacket({ ...options, sequence: ++this.sequence }));
  }

  /** As on any network, a packet that cannot be sent is lost. */
  send(bytes: Buffer) {
    try {
      this.track.sendMessageBinary(bytes);
    } catch {
      // The server closed the connection, or the packet is too damaged to encrypt.
    }
  }

  close() {
    this.track.close();
    this.connection.close();
  }
}
