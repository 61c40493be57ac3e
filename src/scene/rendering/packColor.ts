import { Color, type ColorRepresentation } from 'three';

/** Returns an int32 whose little-endian bytes are sRGB red, green, blue and `alpha`. */
export function packColor(color: ColorRepresentation, alpha = 1): number {
  const hex = new Color(color).getHex();
  const bytes = Uint8Array.of(hex >> 16, hex >> 8, hex, Math.round(alpha * 255));
  return new Int32Array(bytes.buffer)[0];
}
