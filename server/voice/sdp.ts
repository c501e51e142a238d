import { VOICE_LANES } from '~/protocol/voice';

export const AUDIO_LEVEL_URI = 'urn:ietf:params:rtp-hdrext:ssrc-audio-level';
const OPUS_PARAMETERS = 'minptime=20;useinbandfec=1;usedtx=1;maxaveragebitrate=32000';
/** The SSRC of a listener's first lane; the others follow it. */
export const FIRST_SSRC = 0x466f7900;

/** What ICE and DTLS need to know of one end. */
export interface Credentials {
  ufrag: string;
  password: string;
  /** SHA-256. */
  fingerprint: string;
}

export interface Endpoint {
  address: string;
  port: number;
}

/** All that is taken from a client's offer. Its candidates are not, so it can aim the server nowhere. */
export interface Offer extends Credentials {
  opusPayloadType: number;
  audioLevelId: number;
  /** The uplink's, then each lane's. */
  mids: string[];
}

function attribute(sdp: string, pattern: string, what: string): string {
  const value = new RegExp(`^a=${pattern}\r?$`, 'im').exec(sdp)?.[1];
  if (value === undefined) throw new SyntaxError(`The offer has no valid ${what}.`);
  return value;
}

export const readCredentials = (sdp: string): Credentials => ({
  ufrag: attribute(sdp, 'ice-ufrag:([a-z0-9+/]{4,64})', 'ICE user name'),
  password: attribute(sdp, 'ice-pwd:([a-z0-9+/]{22,128})', 'ICE password'),
  fingerprint: attribute(
    sdp,
    'fingerprint:sha-256 ((?:[0-9a-f]{2}:){31}[0-9a-f]{2})',
    'SHA-256 fingerprint',
  ),
});

/** Throws a SyntaxError that names what is wrong. */
export function readOffer(sdp: string): Offer {
  const sections = sdp.split(/^m=/m).slice(1);
  const [uplink] = sections;
  if (!uplink || sections.length !== 1 + VOICE_LANES || !sections.every(isAudio)) {
    throw new SyntaxError(`The offer must have ${1 + VOICE_LANES} audio sections and no others.`);
  }
  const mids = sections.map((section) => attribute(section, 'mid:([\\w-]{1,16})', 'media id'));
  if (new Set(mids).size < mids.length) throw new SyntaxError('The offer repeats a media id.');
  return {
    ...readCredentials(sdp),
    opusPayloadType: Number(
      attribute(uplink, 'rtpmap:(9[6-9]|1[01]\\d|12[0-7]) opus/48000/2', 'Opus payload type'),
    ),
    audioLevelId: Number(
      attribute(
        uplink,
        `extmap:([1-9]|1[0-4])(?:/\\w+)? ${AUDIO_LEVEL_URI}(?: vad=\\w+)?`,
        'audio level extension',
      ),
    ),
    mids,
  };
}

const isAudio = (section: string): boolean => section.startsWith('audio ');

interface Description {
  credentials: Credentials;
  setup: 'actpass' | 'active';
  opusPayloadType: number;
  endpoints: Endpoint[];
  sections: { mid: string; attributes: string[] }[];
}

/** Writes a bundle of Opus sections. */
export function writeSdp(description: Description): string {
  const { credentials, setup, opusPayloadType, endpoints, sections } = description;
  const candidates = endpoints.map(
    ({ address, port }, index) =>
      `a=candidate:${index + 1} 1 UDP ${2_130_706_431 - 256 * index} ${address} ${port} typ host`,
  );
  return [
    'v=0',
    'o=- 1 1 IN IP4 0.0.0.0',
    's=-',
    't=0 0',
    `a=group:BUNDLE ${sections.map(({ mid }) => mid).join(' ')}`,
    ...sections.flatMap(({ mid, attributes }, index) => [
      `m=audio 9 UDP/TLS/RTP/SAVPF ${opusPayloadType}`,
      'c=IN IP4 0.0.0.0',
      `a=mid:${mid}`,
      `a=ice-ufrag:${credentials.ufrag}`,
      `a=ice-pwd:${credentials.password}`,
      `a=fingerprint:sha-256 ${credentials.fingerprint}`,
      `a=setup:${setup}`,
      'a=rtcp-mux',
      `a=rtpmap:${opusPayloadType} opus/48000/2`,
      `a=fmtp:${opusPayloadType} ${OPUS_PARAMETERS}`,
      ...attributes.map((text) => `a=${text}`),
      ...(index === 0 ? candidates : []),
    ]),
    '',
  ].join('\r\n');
}

export function writeAnswer(offer: Offer, credentials: Credentials, endpoints: Endpoint[]): string {
  const uplink = ['recvonly', `extmap:${offer.audioLevelId} ${AUDIO_LEVEL_URI}`];
  const downlink = (lane: number): string[] => [
    'sendonly',
    `msid:lane${lane} lane${lane}`,
    `ssrc:${FIRST_SSRC + lane} cname:lane${lane}`,
  ];
  return writeSdp({
    credentials,
    setup: 'active',
    opusPayloadType: offer.opusPayloadType,
    endpoints,
    sections: offer.mids.map((mid, index) => ({
      mid,
      attributes: index === 0 ? uplink : downlink(index - 1),
    })),
  });
}
