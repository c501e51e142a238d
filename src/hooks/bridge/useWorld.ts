import { focusManager } from '@tanstack/react-query';
import { useEffect, useState } from 'react';
import { useStore } from 'zustand';
import { WorldLink, type WorldStatus } from '~/client/world-link';

export function useWorld(): [WorldLink, WorldStatus] {
  const [world] = useState(() => new WorldLink());
  useEffect(
    () =>
      focusManager.subscribe((focused) => {
        if (focused) world.send({ type: 'resumeAudio', data: null });
      }),
    [world],
  );
  return [world, useStore(world.status)];
}

export function useWorldInsets(
  world: WorldLink,
  { top, right, bottom, left }: Record<'top' | 'right' | 'bottom' | 'left', number>,
): void {
  useEffect(
    () => world.set({ type: 'insets', data: { top, right, bottom, left } }),
    [world, top, right, bottom, left],
  );
}
