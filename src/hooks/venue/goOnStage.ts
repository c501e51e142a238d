import type { LiveConnection } from '../../../client/live-connection';
import { packPose } from '../../../protocol/motion';
import { RoomView } from '../../../protocol/room-view';
import type { Redirect } from '../../../protocol/socket';
import { freeSpotNear } from '../../../protocol/venue/floor';
import type { Scenario } from '../../../protocol/venue/types';

/** Puts the user on the stage with no walking, which a screen reader or a missing 3D view rules out. */
export async function goOnStage(live: LiveConnection, { zones: [hall] }: Scenario): Promise<void> {
  const stepUp = (redirect: Redirect): void => {
    const { zone, peers, self, epoch } = new RoomView(redirect, 0);
    if (!zone.stage) return;
    const taken = [...peers.values()].filter((peer) => peer !== self).map((peer) => peer.pose);
    const spot = freeSpotNear(zone, zone.stage.spot, taken);
    live.sendPosition([...packPose({ ...spot, speed: 0 }), epoch]);
    // The redirect that answers this moves the 3D page too.
    live.resync();
  };
  live.socket.once('redirect', stepUp);
  try {
    await live.goTo({ zoneId: hall.id });
  } catch (error) {
    live.socket.off('redirect', stepUp);
    throw error;
  }
}
