/** Returns the distance from `speedMps` to a standstill at a constant `decelerationMps2`. */
export function computeBrakingDistanceM(speedMps: number, decelerationMps2: number): number {
  return speedMps ** 2 / (2 * decelerationMps2);
}
