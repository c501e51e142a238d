import { type ReactNode, useEffect, useState } from 'react';
import { Modal } from 'react-native';
import type { OverlayProps } from '~/src/types/hud';

let lastOpener: HTMLElement | null = null;

/** A panel that another panel opened inherits that one's opener, since its own is gone with it. */
function findOpener(): HTMLElement | null {
  const focused = document.activeElement as HTMLElement | null;
  if (!focused?.closest('[aria-modal]')) lastOpener = focused;
  return lastOpener;
}

/** In a browser a Modal is part of the page. It brings Escape, and takes and holds the focus. */
export function Overlay({ label, onClose, children }: OverlayProps): ReactNode {
  const [opener] = useState(findOpener);
  useEffect(
    () => () => {
      if (document.activeElement === document.body) opener?.focus();
    },
    [opener],
  );
  return (
    <Modal transparent aria-label={label} onRequestClose={onClose}>
      {children}
    </Modal>
  );
}
