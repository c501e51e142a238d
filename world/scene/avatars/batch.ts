import {
  type BufferGeometry,
  DynamicDrawUsage,
  InstancedBufferGeometry,
  InstancedInterleavedBuffer,
  InterleavedBufferAttribute,
  type Material,
  Mesh,
} from 'three';

/** More than a room can hold: a full instance, its overflow and its stage guests. */
export const MAX_INSTANCES = 192;

/** Any number of copies of one model in one draw call, refilled on every frame. */
export class Batch {
  readonly mesh: Mesh<InstancedBufferGeometry>;
  readonly triangles: number;
  private readonly buffer: InstancedInterleavedBuffer;
  private count = 0;

  /** Each of `attributes` takes four numbers per copy. */
  constructor(model: BufferGeometry, material: Material, attributes: readonly string[]) {
    const stride = attributes.length * 4;
    this.buffer = new InstancedInterleavedBuffer(new Float32Array(MAX_INSTANCES * stride), stride);
    this.buffer.setUsage(DynamicDrawUsage);
    const geometry = new InstancedBufferGeometry().setIndex(model.index);
    geometry.attributes = { ...model.attributes };
    attributes.forEach((name, index) =>
      geometry.setAttribute(name, new InterleavedBufferAttribute(this.buffer, 4, index * 4)),
    );
    this.triangles = (model.index?.count ?? 0) / 3;
    this.mesh = new Mesh(geometry, material);
    this.mesh.frustumCulled = false;
  }

  add(values: readonly number[]): void {
    this.buffer.set(values, this.count++ * this.buffer.stride);
  }

  /** Hands what was added to the renderer, and starts the next frame empty. */
  commit(): void {
    // An empty batch stays visible: it makes no draw call, and its buffers are ready when needed.
    this.mesh.geometry.instanceCount = this.count;
    if (this.count > 0) {
      this.buffer.clearUpdateRanges();
      this.buffer.addUpdateRange(0, this.count * this.buffer.stride);
      this.buffer.needsUpdate = true;
    }
    this.count = 0;
  }
}
