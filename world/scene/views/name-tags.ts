import type { WorldState } from '~/world/world-state';
import type { Sighting } from './sightings';
import { layOutTags, type PlacedTag } from './tag-layout';
import type { Frame } from './view';

interface Tag {
  element: HTMLElement;
  width: number;
}

/**
 * Names as page text over the canvas: sharp at any render resolution, shaped by the browser for
 * every script, and free of draw calls and textures.
 */
export class NameTags {
  private readonly layer = document.createElement('div');
  private readonly tags = new Map<string, Tag>();
  private placed: PlacedTag[] = [];

  constructor() {
    this.layer.className = 'name-tags';
    // Screen readers have the People panel, which does not change on every frame.
    this.layer.ariaHidden = 'true';
    document.body.querySelector('.surface')?.after(this.layer);
  }

  show(sightings: readonly Sighting[], frame: Frame, insets: WorldState['insets']): void {
    const screen = {
      left: insets.left,
      top: 0,
      right: frame.width - insets.right,
      bottom: frame.height - insets.bottom,
    };
    const before = new Set(this.placed.map(({ sighting }) => sighting.id));
    this.placed = layOutTags(
      sightings.filter(({ head }) => head.x > screen.left && head.x < screen.right),
      screen,
      (sighting) => this.tagOf(sighting).width,
      ({ id }) => before.has(id),
    );
    const inView = new Set(sightings.map(({ id }) => id));
    const shown = new Set(this.placed.map(({ sighting }) => sighting.id));
    for (const [id, { element }] of this.tags) {
      if (!shown.has(id)) element.remove();
      if (!inView.has(id)) this.tags.delete(id);
    }
    for (const { sighting, left, top, scale, opacity } of this.placed) {
      const { element } = this.tagOf(sighting);
      element.classList.toggle('presenter', sighting.presenter);
      element.classList.toggle('faded', sighting.faded);
      element.classList.toggle('speaking', sighting.speaking);
      element.style.transform = `translate(${left.toFixed(1)}px, ${top.toFixed(1)}px) scale(${scale})`;
      element.style.setProperty('--pointer', `${Math.round((sighting.head.x - left) / scale)}px`);
      element.style.opacity = opacity.toFixed(2);
      if (!element.isConnected) this.layer.append(element);
    }
  }

  personAt(x: number, y: number): string | undefined {
    return this.placed.find(
      ({ left, top, right, bottom }) => x >= left && x <= right && y >= top && y <= bottom,
    )?.sighting.id;
  }

  private tagOf({ id, name }: Sighting): Tag {
    const known = this.tags.get(id);
    if (known?.element.textContent === name) return known;
    const element = known?.element ?? document.createElement('div');
    element.className = 'name-tag';
    element.dataset.testid = 'name-tag';
    element.replaceChildren(Object.assign(document.createElement('bdi'), { textContent: name }));
    this.layer.append(element);
    const tag = { element, width: element.offsetWidth };
    this.tags.set(id, tag);
    return tag;
  }
}
