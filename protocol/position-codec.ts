import { BitReader, BitWriter } from './bits';
import { type PackedPose, SPEED_STEPS, YAW_STEPS } from './motion';

/** The pose of whoever has this index in a room. */
export type FrameEntry = readonly [index: number, pose: PackedPose];

/** What each index was last said to be. An index that is missing counts as all zeros. */
export type Baseline = Map<number, PackedPose>;

const ORIGIN: PackedPose = [0, 0, 0, 0];
const INDEX_ORDER = 1;
const POSITION_ORDER = 5;
const YAW_ORDER = 3;
const SPEED_BITS = 4;
const HALF_TURN = YAW_STEPS / 2;

/**
 * Writes entries, in rising index order, as differences from the baseline, and moves the baseline
 * on. With an empty baseline that is a full frame.
 */
export function encodeFrame(entries: Iterable<FrameEntry>, baseline: Baseline): string {
  const writer = new BitWriter();
  let nextIndex = 0;
  for (const [index, pose] of entries) {
    const before = baseline.get(index) ?? ORIGIN;
    writer.unsigned(index - nextIndex, INDEX_ORDER);
    writer.signed(pose[0] - before[0], POSITION_ORDER);
    writer.signed(pose[1] - before[1], POSITION_ORDER);
    writer.signed(((pose[2] - before[2] + HALF_TURN) & (YAW_STEPS - 1)) - HALF_TURN, YAW_ORDER);
    writer.bits(pose[3] === before[3] ? 0 : 1, 1);
    if (pose[3] !== before[3]) writer.bits(pose[3], SPEED_BITS);
    baseline.set(index, pose);
    nextIndex = index + 1;
  }
  return writer.finish();
}

/** The reverse of encodeFrame. A damaged frame throws a RangeError and leaves the baseline alone. */
export function decodeFrame(frame: string, baseline: Baseline): FrameEntry[] {
  const reader = new BitReader(frame);
  const entries: FrameEntry[] = [];
  let nextIndex = 0;
  while (!reader.done) {
    const index = nextIndex + reader.unsigned(INDEX_ORDER);
    const before = baseline.get(index) ?? ORIGIN;
    const x = before[0] + reader.signed(POSITION_ORDER);
    const z = before[1] + reader.signed(POSITION_ORDER);
    const yaw = (before[2] + reader.signed(YAW_ORDER)) & (YAW_STEPS - 1);
    const speed = reader.bits(1) ? reader.bits(SPEED_BITS) : before[3];
    if (speed > SPEED_STEPS) throw new RangeError('The position frame holds an impossible speed');
    entries.push([index, [x, z, yaw, speed]]);
    nextIndex = index + 1;
  }
  for (const [index, pose] of entries) baseline.set(index, pose);
  return entries;
}
