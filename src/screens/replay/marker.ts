import type { ReactElement } from 'react';

/** A moment on the timeline: an event of a run, or a step of a demonstration. */
export interface Marker {
  readonly timeSec: number;
  /** A major marker keeps its position on the timeline when others are too close to it. */
  readonly isMajor: boolean;
  readonly badge: ReactElement;
  readonly title: string;
  readonly detail: string | null;
}

/** Returns the index of the latest marker at or before `timeSec`, or −1. */
export function findActiveMarkerIndex(markers: readonly Marker[], timeSec: number): number {
  return markers.findLastIndex((marker) => marker.timeSec <= timeSec);
}
