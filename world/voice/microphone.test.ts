import { afterEach, beforeEach, expect, it, vi } from 'vitest';
import { Microphone } from './microphone';

// A stand-in for what a phone does and a desktop browser cannot be made to: unplugging and system mutes.
let tracks: any[];
let present: object[];
let refusal: string | null;
let devices: EventTarget;
let state: string;
let microphone: Microphone;
const input = (deviceId: string, groupId = deviceId) => ({ kind: 'audioinput', deviceId, groupId });
const BUILT_IN = [input('default', 'built-in'), input('built-in')];
const settle = (ms = 2000) => vi.advanceTimersByTimeAsync(ms);
const liveTracks = () => tracks.filter((track) => track.readyState === 'live').length;
const audioSession = () => (navigator as any).audioSession.type;

function setDevices(list: object[], ms?: number) {
  present = list;
  devices.dispatchEvent(new Event('devicechange'));
  return settle(ms);
}

function setPlugged(plugged: boolean, ms?: number) {
  refusal = plugged ? null : 'NotFoundError';
  const settled = setDevices(plugged ? BUILT_IN : [], ms);
  if (!plugged) Object.assign(tracks.at(-1), { readyState: 'ended' }).onended();
  return settled;
}

function setSystemMute(muted: boolean) {
  Object.assign(tracks[0], { muted })[muted ? 'onmute' : 'onunmute']();
}

beforeEach(async () => {
  [tracks, present, refusal] = [[], BUILT_IN, null];
  const getUserMedia = async () => {
    if (audioSession() === 'playback') throw new DOMException('No capture', 'InvalidStateError');
    if (refusal) throw new DOMException('Refused', refusal);
    const track = { readyState: 'live', muted: false, stop: () => (track.readyState = 'ended') };
    tracks.push(track);
    return { getAudioTracks: () => [track] };
  };
  const enumerateDevices = async () => present;
  devices = Object.assign(new EventTarget(), { getUserMedia, enumerateDevices });
  vi.useFakeTimers();
  vi.stubGlobal('navigator', { mediaDevices: devices, audioSession: { type: 'auto' } });
  vi.stubGlobal('document', { hidden: false });
  microphone = new Microphone((next) => (state = next));
  microphone.watch();
  microphone.setWanted(true);
  await settle();
});

afterEach(() => {
  vi.useRealTimers();
  vi.unstubAllGlobals();
});

it('gives back a microphone that arrives after the user muted again', async () => {
  microphone.setWanted(false);
  microphone.setWanted(true);
  microphone.setWanted(false);
  await settle();
  expect([state, tracks.length, liveTracks()]).toEqual(['off', 2, 0]);
});

it.each([100, 5000])(
  'is missing when unplugged, and back when replugged after %i ms',
  async (ms) => {
    await setPlugged(false, ms);
    expect(state).toBe('missing');
    await setPlugged(true);
    expect([state, liveTracks()]).toEqual(['on', 1]);
  },
);

it('stays off when replugged much later', async () => {
  await setPlugged(false);
  await vi.advanceTimersByTimeAsync(120_000);
  await setPlugged(true);
  expect([state, liveTracks()]).toEqual(['off', 0]);
});

it.each([
  ['earphones', [...BUILT_IN, input('earphones')]],
  ['a new default', [input('default', 'desk'), input('built-in')]],
  ['a new first', [input('built-in'), input('default', 'built-in')]],
])('moves to %s, once for a burst of events', async (_, list) => {
  for (const ms of [50, 50, 2000, 2000]) await setDevices(list, ms);
  expect([state, tracks.length, liveTracks()]).toEqual(['on', 2, 1]);
});

it.each([
  ['nothing', BUILT_IN],
  ['a camera', [{ kind: 'videoinput', deviceId: 'camera' }, ...BUILT_IN]],
  ['a loudspeaker', [...BUILT_IN, { kind: 'audiooutput', deviceId: 'screen' }]],
  ['the loss of a microphone that is not in use', BUILT_IN.slice(0, 1)],
])('keeps its track when the change of devices is %s', async (_, list) => {
  await setDevices(list);
  expect([state, tracks.length, liveTracks()]).toEqual(['on', 1, 1]);
});

it('is paused while the system silences it in the background, and goes on by itself', async () => {
  vi.stubGlobal('document', { hidden: true });
  setSystemMute(true);
  microphone.resume();
  await setDevices([...BUILT_IN, input('earphones')]);
  expect([state, audioSession()]).toEqual(['paused', 'play-and-record']);
  vi.stubGlobal('document', { hidden: false });
  microphone.resume();
  await settle(300);
  setSystemMute(false);
  await settle();
  expect([state, tracks.length, liveTracks()]).toEqual(['on', 1, 1]);
});

it('is opened anew if the pause outlasts the return to the app', async () => {
  setSystemMute(true);
  microphone.resume();
  await settle();
  expect([state, tracks.length, liveTracks()]).toEqual(['on', 2, 1]);
});

it('stays paused through a long phone call, and goes on after it', async () => {
  setSystemMute(true);
  refusal = 'NotReadableError';
  microphone.resume();
  await settle(300_000);
  expect(state).toBe('paused');
  setSystemMute(false);
  expect(state).toBe('on');
});

it('stays off for a user who mutes during a pause', async () => {
  setSystemMute(true);
  microphone.resume();
  microphone.setWanted(false);
  await settle();
  expect([state, tracks.length, liveTracks()]).toEqual(['off', 1, 0]);
});

it('asks iOS for the session that ignores the silent switch whenever it is released', () => {
  expect(audioSession()).toBe('play-and-record');
  microphone.setWanted(false);
  expect(audioSession()).toBe('playback');
});

it.each([
  ['NotAllowedError', 'denied'],
  ['NotFoundError', 'missing'],
  ['NotReadableError', 'missing'],
])('gives that session back after an unmute that fails with %s', async (name, outcome) => {
  microphone.setWanted(false);
  refusal = name;
  microphone.setWanted(true);
  await settle();
  expect([state, audioSession()]).toEqual([outcome, 'playback']);
});

it('says why on a page without HTTPS', () => {
  vi.stubGlobal('navigator', {});
  vi.stubGlobal('isSecureContext', false);
  microphone = new Microphone((next) => (state = next));
  microphone.watch();
  microphone.setWanted(true);
  expect(state).toBe('insecure');
});
