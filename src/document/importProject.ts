import * as v from 'valibot';
import { areColorsEqual } from '../color/equality';
import type { Color } from '../color/types';
import { createId } from '../utils/id';
import { describeIssue } from './describeIssue';
import { InvalidDocumentError } from './errors';
import { createProjectIdentity } from './projectIdentity';
import { createProjectSchema } from './schema';
import type { MeshPoint, Project } from './types';

/** A document may list no swatches, although the Editor needs one. */
const documentSchema = createProjectSchema(0);

/** Copying a point, a fold or a layer in a text editor repeats its id. */
function replaceDuplicateIds<Item extends { id: string }>(items: Item[]) {
  return items.map((item, index) =>
    items.findIndex(other => other.id === item.id) === index
      ? item
      : { ...item, id: createId() },
  );
}

function dropInvalidSwatchIndex(point: MeshPoint, swatchCount: number) {
  const { swatchIndex = 0, ...unassignedPoint } = point;
  return swatchIndex < swatchCount ? point : unassignedPoint;
}

function listDistinctColors(points: MeshPoint[]): Color[] {
  const colors = points.map(point => point.color);
  return colors.filter(
    (color, index) =>
      colors.findIndex(other => areColorsEqual(other, color)) === index,
  );
}

/** Validates the fields of a `project.json` and returns them as a new project. */
export function importProject(fields: Record<string, unknown>): Project {
  const result = v.safeParse(
    documentSchema,
    {
      sourcePresetId: null,
      ...fields,
      name: fields.name ?? '',
      ...createProjectIdentity(),
    },
    { abortEarly: true },
  );
  if (!result.success) {
    throw new InvalidDocumentError(
      `In project.json, ${describeIssue(result.issues[0])}.`,
    );
  }
  const project = result.output;
  return {
    ...project,
    points: replaceDuplicateIds(project.points).map(point =>
      dropInvalidSwatchIndex(point, project.palette.length),
    ),
    palette:
      project.palette.length > 0
        ? project.palette
        : listDistinctColors(project.points),
    folds: replaceDuplicateIds(project.folds),
    effects: replaceDuplicateIds(project.effects),
  };
}
