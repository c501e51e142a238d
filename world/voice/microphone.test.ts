import { afterEach, beforeEach, expect, it, vi } from 'vitest';
import { Microphone } from './microphone';

// A stand-in for what a phone does and a desktop browser cannot be made to: unplugging and system mutes.
let tracks: any[];
let plugged: boolean;
let devices: EventTarget;
let state: string;
let microphone: Microphone;
const settle = () => vi.advanceTimersByTimeAsync(0);
const liveTracks = () => tracks.filter((track) => track.readyState === 'live').length;

async function setPlugged(value: boolean) {
  plugged = value;
  if (!value) Object.assign(tracks.at(-1), { readyState: 'ended' }).onended();
  devices.dispatchEvent(new Event('devicechange'));
  await settle();
}

beforeEach(async () => {
  [tracks, plugged] = [[], true];
  const getUserMedia = async () => {
    if (!plugged) throw new DOMException('No device', 'NotFoundError');
    const track = { readyState: 'live', muted: false, stop: () => (track.readyState = 'ended') };
    tracks.push(track);
    return { getAudioTracks: () => [track] };
  };
  devices = Object.assign(new EventTarget(), { getUserMedia });
  vi.useFakeTimers();
  vi.stubGlobal('navigator', { mediaDevices: devices, audioSession: { type: 'auto' } });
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

it('says that it is missing when unplugged, and comes back when replugged', async () => {
  await setPlugged(false);
  expect(state).toBe('missing');
  await setPlugged(true);
  expect([state, liveTracks()]).toEqual(['on', 1]);
});

it('stays off when replugged much later', async () => {
  await setPlugged(false);
  await vi.advanceTimersByTimeAsync(120_000);
  await setPlugged(true);
  expect([state, liveTracks()]).toEqual(['off', 0]);
});

it('moves to a device that was just plugged in', async () => {
  await setPlugged(true);
  expect([state, tracks.length, liveTracks()]).toEqual(['on', 2, 1]);
});

it('is off while the system mutes it, and is opened anew on return if that lasts', async () => {
  Object.assign(tracks[0], { muted: true }).onmute();
  expect(state).toBe('off');
  microphone.resume();
  await settle();
  expect([state, liveTracks()]).toEqual(['on', 1]);
});

it('asks iOS for the session that ignores the silent switch whenever it is released', () => {
  const { audioSession } = navigator as any;
  expect(audioSession.type).toBe('play-and-record');
  microphone.setWanted(false);
  expect(audioSession.type).toBe('playback');
});

it('says why on a page without HTTPS', () => {
  vi.stubGlobal('navigator', {});
  vi.stubGlobal('isSecureContext', false);
  microphone = new Microphone((next) => (state = next));
  microphone.watch();
  microphone.setWanted(true);
  expect(state).toBe('insecure');
});
