import type { CourseLayout, CourseSummary } from '../core/course/course';
import { roundCorners } from '../core/geometry/polyline';

/** A secondary shape on a course's sign, in the same 100 × 100 square as its outline. */
export type SignDetail =
  | { readonly kind: 'line'; readonly svgPath: string }
  | {
      readonly kind: 'car' | 'dot' | 'letterP' | 'trafficLight';
      readonly x: number;
      readonly z: number;
    };

interface SignDesign {
  readonly color: 'green' | 'yellow' | 'blue';
  readonly details: readonly SignDetail[];
}

type OptionalLayoutKey = 'obstacles' | 'roadSigns' | 'lights' | 'checkpoints';

/** A layout whose empty lists may be left out. */
type LayoutDefinition = Omit<CourseLayout, OptionalLayoutKey> &
  Partial<Pick<CourseLayout, OptionalLayoutKey>>;

/** The content of a course file, for right-hand traffic. */
export interface CourseDefinition<Id extends string> extends Pick<
  CourseSummary,
  'name' | 'pack' | 'outline'
> {
  readonly id: Id;
  /** `null` makes the course a free drive. */
  readonly normalTargetTimeSec: number | null;
  readonly sign: SignDesign;
  /** Called when the course is first opened. */
  createLayout(): LayoutDefinition;
}

export function createOutline(
  ...vertices: readonly (readonly [x: number, z: number, cornerRadius?: number])[]
): CourseSummary['outline'] {
  const corners = vertices.map(([x, z, radiusM]) => ({ x, z, radiusM }));
  return roundCorners(corners).map(({ x, z }) => [x, z]);
}
