import { BufferGeometry, InterleavedBuffer, InterleavedBufferAttribute } from 'three';

/** Polygons that share a material, on their way to becoming one geometry. */
export class Layer {
  private readonly values: number[] = [];
  private readonly indices: number[] = [];
  private count = 0;

  /** The attributes of a vertex, each with its size. */
  constructor(private readonly layout: Record<string, number>) {}

  /** A polygon as a fan from its first corner. Each corner lists all its attributes in order. */
  add(corners: readonly (readonly number[])[]): void {
    for (let corner = 2; corner < corners.length; corner++) {
      this.indices.push(this.count, this.count + corner - 1, this.count + corner);
    }
    for (const corner of corners) this.values.push(...corner);
    this.count += corners.length;
  }

  finish(): BufferGeometry {
    const geometry = new BufferGeometry().setIndex(this.indices);
    const stride = Object.values(this.layout).reduce((sum, size) => sum + size);
    const buffer = new InterleavedBuffer(new Float32Array(this.values), stride);
    let offset = 0;
    for (const [name, size] of Object.entries(this.layout)) {
      geometry.setAttribute(name, new InterleavedBufferAttribute(buffer, size, offset));
      offset += size;
    }
    return geometry;
  }
}
