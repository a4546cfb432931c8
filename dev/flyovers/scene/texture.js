import { DataTexture, LinearFilter } from 'three';

/** An opaque texture. `paintTexel(color, u, v)` writes each texel's RGB (0–255) into `color`. */
export function bakeTexture({ width, height }, paintTexel) {
  const pixels = new Uint8ClampedArray(width * height * 4).fill(255);
  const color = new Float64Array(3);
  for (let row = 0; row < height; row += 1) {
    for (let column = 0; column < width; column += 1) {
      paintTexel(color, (column + 0.5) / width, (row + 0.5) / height);
      const offset = (row * width + column) * 4;
      pixels[offset] = color[0];
      pixels[offset + 1] = color[1];
      pixels[offset + 2] = color[2];
    }
  }
  const texture = new DataTexture(new Uint8Array(pixels.buffer), width, height);
  texture.magFilter = LinearFilter;
  texture.minFilter = LinearFilter;
  texture.needsUpdate = true;
  return texture;
}
