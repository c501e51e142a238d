import { type Camera, type Scene, WebGLRenderer } from 'three';

const RESTORE_WAIT_MS = 1500;

function newRenderer(): WebGLRenderer {
  const canvas = document.createElement('canvas');
  // Opaque, which three.js never asks for itself: see-through avatars write an alpha below one.
  const context = canvas.getContext('webgl2', { alpha: false, antialias: true });
  if (!context) throw new Error('WebGL 2 is not available');
  return new WebGLRenderer({ canvas, context });
}

/** The canvas and its renderer. It replaces both when a lost context does not come back. */
export class Display {
  readonly surface = document.createElement('div');
  private renderer = newRenderer();
  private lostAt: number | null = null;

  constructor() {
    this.surface.className = 'surface';
    this.surface.append(this.renderer.domElement);
    document.body.prepend(this.surface);
  }

  get info(): WebGLRenderer['info'] {
    return this.renderer.info;
  }

  /** Returns false while there is no context to draw with. */
  draw(scene: Scene, camera: Camera, pixelRatio: number): boolean {
    if (this.renderer.getContext().isContextLost()) {
      this.recover();
      return false;
    }
    this.lostAt = null;
    const { renderer } = this;
    const width = Math.ceil(innerWidth * pixelRatio);
    const height = Math.ceil(innerHeight * pixelRatio);
    if (renderer.domElement.width !== width || renderer.domElement.height !== height) {
      renderer.setSize(width, height, false);
    }
    renderer.render(scene, camera);
    return true;
  }

  private recover(): void {
    const now = performance.now();
    this.lostAt ??= now;
    if (now - this.lostAt < RESTORE_WAIT_MS) return;
    this.lostAt = now;
    try {
      // Geometry and textures stay in memory, and a new renderer uploads them again.
      const renderer = newRenderer();
      this.renderer.dispose();
      this.renderer = renderer;
      this.surface.replaceChildren(renderer.domElement);
    } catch (error) {
      console.warn('The 3D view could not restart yet:', error);
    }
  }
}
