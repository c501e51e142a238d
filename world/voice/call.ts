import { VOICE_LANES } from '~/protocol/voice';

/** Packets come every 20 ms, and the server already bridges the pauses between words. */
const SPEAKING_HOLD_MS = 200;

/** One downlink. The server tags each packet with its speaker, and the browser tells what it played. */
export class Lane {
  readonly stream: MediaStream;
  speakerTag: number | null = null;

  private rtpTimestamp: number | null = null;
  private playedAt = -Infinity;

  constructor(private readonly receiver: RTCRtpReceiver) {
    this.stream = new MediaStream([receiver.track]);
  }

  /** Updates `speakerTag`, and returns whether that speaker is being played. */
  poll(now: number): boolean {
    const [latest] = this.receiver
      .getContributingSources()
      .sort((a, b) => b.timestamp - a.timestamp);
    if (latest && latest.rtpTimestamp !== this.rtpTimestamp) {
      this.rtpTimestamp = latest.rtpTimestamp;
      this.speakerTag = latest.source;
      this.playedAt = now;
    }
    return now - this.playedAt < SPEAKING_HOLD_MS;
  }
}

/** One peer connection to the embedded server: an uplink and the lanes, negotiated once. */
export class Call {
  readonly attempt = Math.floor(Math.random() * 2 ** 31);
  readonly lanes: Lane[];
  isAnswered = false;

  private readonly connection = new RTCPeerConnection({ bundlePolicy: 'max-bundle' });
  private readonly sender: RTCRtpSender;
  private offer: RTCSessionDescriptionInit | undefined;

  constructor(onState: (state: RTCPeerConnectionState) => void) {
    const { connection } = this;
    this.sender = connection.addTransceiver('audio', { direction: 'sendonly' }).sender;
    this.lanes = Array.from(
      { length: VOICE_LANES },
      () => new Lane(connection.addTransceiver('audio', { direction: 'recvonly' }).receiver),
    );
    connection.onconnectionstatechange = () => onState(connection.connectionState);
  }

  async createOffer(): Promise<string> {
    this.offer = await this.connection.createOffer();
    return this.offer.sdp ?? '';
  }

  /** The offer is applied only now: that starts gathering, which needs the answer's ICE servers. */
  async accept(sdp: string, iceServers: RTCIceServer[]): Promise<void> {
    const { connection } = this;
    this.isAnswered = true;
    connection.setConfiguration({ ...connection.getConfiguration(), iceServers });
    await connection.setLocalDescription(this.offer);
    await connection.setRemoteDescription({ type: 'answer', sdp });
  }

  send(track: MediaStreamTrack | null): Promise<void> {
    return this.sender.replaceTrack(track);
  }

  close(): void {
    this.connection.close();
  }
}
