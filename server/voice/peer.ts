import { randomBytes } from 'node:crypto';
import { Audio, PeerConnection, type RtcConfig, type Track } from 'node-datachannel';
import { type Credentials, type Endpoint, type Offer, readCredentials, writeSdp } from './sdp';

export interface PeerEvents {
  onOpen: () => void;
  onPacket: (bytes: Buffer) => void;
  onLost: () => void;
}

/**
 * The encrypted path to one client. node-datachannel is shown a single two-way track, written here:
 * it then hands over every packet unparsed and sends any SSRC, and never reads a client's own SDP.
 */
export class Peer {
  readonly credentials: Credentials;

  private readonly connection: PeerConnection;
  private readonly track: Track;

  /** A throw from one of the events aborts the process. */
  constructor(offer: Offer, socket: Partial<RtcConfig>, events: PeerEvents) {
    const { opusPayloadType } = offer;
    this.connection = new PeerConnection('voice', {
      ...socket,
      iceServers: [],
      disableAutoNegotiation: true,
    });
    // The library frees a connection and a track only after calling these two.
    this.connection.onStateChange((state) => {
      if (state === 'disconnected' || state === 'failed' || state === 'closed') events.onLost();
    });
    const audio = new Audio('0', 'SendRecv');
    audio.addOpusCodec(opusPayloadType);
    this.track = this.connection.addTrack(audio);
    this.track.onClosed(events.onLost);
    this.track.onOpen(events.onOpen);
    this.track.onMessage(events.onPacket);
    try {
      const sections = [{ mid: '0', attributes: ['sendrecv'] }];
      this.connection.setRemoteDescription(
        writeSdp({
          credentials: offer,
          setup: 'actpass',
          opusPayloadType,
          endpoints: [],
          sections,
        }),
        'offer',
      );
      // On the shared port the user name alone picks the connection, so it must not be guessable.
      this.connection.setLocalDescription('answer', {
        iceUfrag: randomBytes(12).toString('hex'),
        icePwd: randomBytes(16).toString('hex'),
      });
      this.credentials = readCredentials(this.localSdp());
    } catch (error) {
      this.close();
      throw error;
    }
  }

  /** The addresses that the library found for this connection's socket. */
  endpoints(): Endpoint[] {
    const candidates = this.localSdp().matchAll(/^a=candidate:.* (\S+) (\d+) typ host/gm);
    return [...candidates].map(([, address = '', port]) => ({ address, port: Number(port) }));
  }

  send(bytes: Buffer): void {
    try {
      this.track.sendMessageBinary(bytes);
    } catch {
      // The track closed on another thread, and `onLost` is on its way.
    }
  }

  close(): void {
    this.track.close();
    this.connection.close();
  }

  private localSdp(): string {
    return this.connection.localDescription()?.sdp ?? '';
  }
}
