import { networkInterfaces } from 'node:os';
import { SECOND } from '~/protocol/limits';
import { speakerTag, VOICE_LANES, type VoiceCloseReason } from '~/protocol/voice';
import { Downlink } from './downlink';
import type { Command, Report } from './ipc';
import { reachableAddresses, type VoiceNetwork } from './network';
import { Peer } from './peer';
import { Router } from './router';
import { type Endpoint, FIRST_SSRC, readOffer, writeAnswer } from './sdp';
import type { SideDoor } from './side-door';
import type { VoicePlacement } from './types';
import { Uplink } from './uplink';

const CONNECT_TIMEOUT_MS = 20 * SECOND;

interface Client {
  readonly id: number;
  readonly eventId: string;
  readonly peer: Peer;
  readonly uplink: Uplink;
  readonly downlinks: Downlink[];
  readonly connectTimer: NodeJS.Timeout;
  placement: VoicePlacement;
}

/** Joins clients' connections to the router: speech comes up from one and goes down to its audience. */
export class Forwarder {
  readonly router: Router<Client>;

  private readonly clients = new Map<number, Client>();

  constructor(
    private readonly network: VoiceNetwork,
    private readonly port: number,
    private readonly sideDoor: SideDoor | null,
    private readonly report: (report: Report) => void,
    maxStreams: number,
  ) {
    this.router = new Router(maxStreams);
  }

  obey(command: Command): void {
    if (command.type === 'join') {
      try {
        this.join(command);
      } catch (error) {
        const reason = error instanceof SyntaxError ? 'refused' : 'unavailable';
        this.sayClosed(command.id, reason, (error as Error).message);
      }
      return;
    }
    const client = this.clients.get(command.id);
    if (!client) return;
    if (command.type === 'leave') return this.remove(client);
    client.placement = command.placement;
    this.router.place(client, command.placement);
  }

  /** Frees the lanes of those who fell silent, and follows those who moved. */
  tick(now: number): void {
    for (const client of this.clients.values()) {
      if (!client.uplink.isSpeaking(now)) this.router.setSpeaking(client, false);
    }
    this.router.rebalance();
  }

  private join(command: Extract<Command, { type: 'join' }>): void {
    const { id, eventId, userId, placement } = command;
    const offer = readOffer(command.offer.sdp);
    // The shared port is on loopback alone then, so such a browser gets a socket of its own.
    const ownSocket = this.network.isLocal && command.offer.avoidLoopback;
    const sharedPort = {
      enableIceUdpMux: true,
      bindAddress: this.network.bindAddress,
      portRangeBegin: this.port,
      portRangeEnd: this.port,
    };
    const peer = new Peer(offer, ownSocket ? {} : sharedPort, {
      onOpen: () => this.open(id),
      onPacket: (bytes) => this.forward(id, bytes),
      onLost: () => this.drop(id, 'unreachable', 'The voice connection was lost.'),
    });
    this.clients.set(id, {
      id,
      eventId,
      peer,
      placement,
      uplink: new Uplink(speakerTag(userId), offer),
      downlinks: Array.from(
        { length: VOICE_LANES },
        (_, lane) => new Downlink(FIRST_SSRC + lane, offer.opusPayloadType),
      ),
      connectTimer: setTimeout(
        () => this.drop(id, 'unreachable', 'No packet reached the voice port.'),
        CONNECT_TIMEOUT_MS,
      ),
    });
    this.sideDoor?.admit(peer.credentials);
    const endpoints = ownSocket ? peer.endpoints() : this.sharedEndpoints();
    const sdp = writeAnswer(offer, peer.credentials, endpoints);
    this.report({ type: 'signal', id, signal: { kind: 'answer', sdp } });
  }

  private sharedEndpoints(): Endpoint[] {
    const { address } = this.network;
    const addresses = address ? [address] : reachableAddresses(networkInterfaces());
    const ports = this.sideDoor ? [this.port, this.sideDoor.port] : [this.port];
    return ports.flatMap((port) => addresses.map((each) => ({ address: each, port })));
  }

  private open(id: number): void {
    const client = this.clients.get(id);
    if (!client) return;
    clearTimeout(client.connectTimer);
    this.router.add(client, client.eventId, client.placement);
  }

  private forward(id: number, bytes: Buffer): void {
    const speaker = this.clients.get(id);
    if (!speaker) return;
    const now = performance.now();
    const frame = speaker.uplink.accept(bytes, now);
    if (speaker.uplink.isFlooding) {
      // Closing a track from inside its own callback would free that callback.
      setImmediate(() => this.drop(id, 'refused', 'Too many voice packets.'));
    }
    if (!frame) return;
    this.router.setSpeaking(speaker, true);
    for (const [listener, lane] of this.router.audienceOf(speaker)) {
      const downlink = listener.downlinks[lane];
      if (downlink) listener.peer.send(downlink.stamp(frame, now));
    }
  }

  private drop(id: number, reason: VoiceCloseReason, message: string): void {
    const client = this.clients.get(id);
    if (!client) return;
    this.remove(client);
    this.sayClosed(id, reason, message);
  }

  private remove(client: Client): void {
    clearTimeout(client.connectTimer);
    this.clients.delete(client.id);
    this.router.remove(client);
    this.sideDoor?.dismiss(client.peer.credentials);
    client.peer.close();
  }

  private sayClosed(id: number, reason: VoiceCloseReason, message: string): void {
    this.report({ type: 'signal', id, signal: { kind: 'closed', reason, message } });
  }
}
