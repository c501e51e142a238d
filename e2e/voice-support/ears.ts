import { fileURLToPath } from 'node:url';
import type { Frame } from '@playwright/test';
import { chromiumOptions } from '~/testing/chromium';

/** Made with espeak-ng. Noise suppression would remove a plain tone. */
const SPEECH = fileURLToPath(new URL('speech.wav', import.meta.url));

/** Chromium with speech in its microphone. */
export const talkingChromium = (extraArgs: string[] = []) =>
  chromiumOptions([
    '--use-fake-device-for-media-stream',
    `--use-file-for-fake-audio-capture=${SPEECH}`,
    ...extraArgs,
  ]);

/**
 * Runs in each frame before its own scripts. It records what goes to the loudspeaker and, sample for
 * sample beside it, what arrives from the network, and keeps hold of what the page opens.
 */
export function installEars() {
  const ears = ((window as any).ears = {
    context: null as AudioContext | null,
    connections: [] as RTCPeerConnection[],
    microphones: [] as MediaStreamTrack[],
    blocks: [] as { energy: number[]; peak: number }[],
  });
  let merger: ChannelMergerNode;

  const connect = AudioNode.prototype.connect as any;
  AudioNode.prototype.connect = function (this: AudioNode, target: any, ...rest: any[]) {
    if (target instanceof AudioDestinationNode) {
      const context = (ears.context = this.context as AudioContext);
      merger = context.createChannelMerger(3);
      const stereo = new GainNode(context, { channelCount: 2, channelCountMode: 'explicit' });
      const splitter = context.createChannelSplitter(2);
      const recorder = context.createScriptProcessor(4096, 3, 1);
      recorder.onaudioprocess = ({ inputBuffer }) => {
        const channels = [0, 1, 2].map((channel) => inputBuffer.getChannelData(channel));
        ears.blocks.push({
          energy: channels.map((data) => data.reduce((sum, x) => sum + x * x, 0) / data.length),
          peak: Math.max(...channels[0]!.map(Math.abs), ...channels[1]!.map(Math.abs)),
        });
      };
      this.connect(stereo).connect(splitter);
      splitter.connect(merger, 0, 0);
      splitter.connect(merger, 1, 1);
      connect.call(merger.connect(recorder), target);
    }
    if (this instanceof MediaStreamAudioSourceNode) {
      const [track] = this.mediaStream.getTracks();
      if (!ears.microphones.includes(track!)) connect.call(this, merger, 0, 2);
    }
    return connect.call(this, target, ...rest);
  } as any;

  const addTransceiver = RTCPeerConnection.prototype.addTransceiver;
  RTCPeerConnection.prototype.addTransceiver = function (...args) {
    if (!ears.connections.includes(this)) ears.connections.push(this);
    return addTransceiver.apply(this, args);
  };

  if (!window.MediaDevices) return;
  const getUserMedia = MediaDevices.prototype.getUserMedia;
  MediaDevices.prototype.getUserMedia = async function (constraints) {
    const stream = await getUserMedia.call(this, constraints);
    ears.microphones.push(...stream.getTracks());
    return stream;
  };
}

/** Listens in the 3D page for a while, by its audio clock. Levels are RMS. */
export const listen = (world: Frame, seconds = 1.5) =>
  world.evaluate(async (duration) => {
    const { ears } = window as any;
    const connection: RTCPeerConnection | undefined = ears.connections.at(-1);
    const countPackets = async () => {
      let packets = 0;
      if (connection?.connectionState === 'closed') return packets;
      (await connection?.getStats())?.forEach((stats) => {
        if (stats.type === 'inbound-rtp') packets += stats.packetsReceived;
      });
      return packets;
    };
    const packetsBefore = await countPackets();
    const blocks: { energy: number[]; peak: number }[] = (ears.blocks = []);
    while (blocks.length * 4096 < duration * (ears.context?.sampleRate ?? Infinity)) {
      await new Promise((resolve) => setTimeout(resolve, 20));
    }
    const [left = 0, right = 0, arrived = 0] = [0, 1, 2].map((channel) =>
      Math.sqrt(blocks.reduce((sum, { energy }) => sum + energy[channel]!, 0) / blocks.length),
    );
    const level = Math.hypot(left, right);
    return {
      left,
      right,
      level,
      /** The level played, as a share of the level that arrived. It ignores how the speech varies. */
      volume: arrived > 0 ? level / arrived : 0,
      peak: Math.max(...blocks.map(({ peak }) => peak)),
      /** The level of each twelfth of a second or so. */
      levels: blocks.map(({ energy }) => Math.sqrt(energy[0]! + energy[1]!)),
      /** Likewise the volume, where speech arrived. */
      volumes: blocks
        .filter(({ energy }) => energy[2]! > 0)
        .map(({ energy }) => Math.sqrt((energy[0]! + energy[1]!) / energy[2]!)),
      /** The louder side of each sound, in order and without repeats. */
      sides: blocks
        .filter(({ peak }) => peak > 0.01)
        .map(({ energy }) => (energy[0]! > energy[1]! ? 'left' : 'right'))
        .filter((side, index, all) => side !== all[index - 1]),
      packets: Math.max(0, (await countPackets()) - packetsBefore),
    };
  }, seconds);
