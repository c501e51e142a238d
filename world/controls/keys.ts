import type { Push } from './steering';

// By position, so that the same four keys work on any layout.
const FORWARD = ['KeyW', 'ArrowUp'];
const BACK = ['KeyS', 'ArrowDown'];
const LEFT = ['KeyA', 'ArrowLeft'];
const RIGHT = ['KeyD', 'ArrowRight'];
const WALKING_KEYS = new Set([...FORWARD, ...BACK, ...LEFT, ...RIGHT]);

function isTyping({ target, isComposing }: KeyboardEvent): boolean {
  // No `instanceof`: the parent window has classes of its own.
  const element = target as Partial<HTMLElement>;
  return Boolean(
    isComposing || element.isContentEditable || element.matches?.('input, textarea, select'),
  );
}

/** The walking keys. In a browser the focus is usually in the app's window, so both are heard. */
export class Keys {
  private readonly held = new Set<string>();

  constructor(isEnabled: () => boolean, beforeChange: () => void) {
    const press = (event: KeyboardEvent): void => {
      beforeChange();
      // macOS reports no release of a key while Command is down.
      if (event.metaKey || event.ctrlKey || event.altKey) return this.release();
      if (!WALKING_KEYS.has(event.code) || isTyping(event) || !isEnabled()) return;
      event.preventDefault();
      this.held.add(event.code);
    };
    const lift = (event: KeyboardEvent): void => {
      beforeChange();
      this.held.delete(event.code);
    };
    // The parent outlives this page, and would keep it alive through these listeners.
    const page = new AbortController();
    window.addEventListener('pagehide', ({ persisted }) => persisted || page.abort());
    const { signal } = page;
    for (const target of window.frameElement ? [window, window.parent] : [window]) {
      target.addEventListener('keydown', press, { signal, capture: true });
      target.addEventListener('keyup', lift, { signal, capture: true });
      target.addEventListener('blur', () => this.release(), { signal });
    }
  }

  get push(): Push {
    const down = (codes: string[]): number => Number(codes.some((code) => this.held.has(code)));
    return { right: down(RIGHT) - down(LEFT), forward: down(FORWARD) - down(BACK) };
  }

  release(): void {
    this.held.clear();
  }
}
