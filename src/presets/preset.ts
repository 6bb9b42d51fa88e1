import * as v from 'valibot';
import { changeAspectRatio } from '../composition/framing';
import { ASPECT_RATIOS, type AspectRatio } from '../document/aspectRatio';
import { createProjectIdentity } from '../document/projectIdentity';
import { projectSchema } from '../document/schema';
import type { Project } from '../document/types';
import { createId } from '../utils/id';
import { PRESET_CATEGORIES, type PresetCategory } from './categories';

export interface Preset {
  /** Stored in favourites and `Project.sourcePresetId`, so it must not change. */
  id: string;
  name: string;
  category: PresetCategory;
  /** Lower-case search words that cannot be derived from `projectTemplate`. */
  tags?: string[];
  /** That of `projectTemplate`, for layout without parsing it. */
  aspectRatio: AspectRatio;
  readonly projectTemplate: Project;
}

const entrySchema = v.object({
  id: v.pipe(v.string(), v.slug()),
  name: v.pipe(v.string(), v.nonEmpty()),
  category: v.picklist(PRESET_CATEGORIES),
  tags: v.optional(v.array(v.pipe(v.string(), v.regex(/^[a-z0-9 ]+$/)))),
  projectTemplate: v.looseObject({ aspectRatio: v.picklist(ASPECT_RATIOS) }),
});

function createLazyPreset(entry: v.InferOutput<typeof entrySchema>): Preset {
  const { id, name, category, tags, projectTemplate: json } = entry;
  let template: Project | undefined;
  return {
    id,
    name,
    category,
    tags,
    aspectRatio: json.aspectRatio,
    get projectTemplate() {
      return (template ??= v.parse(projectSchema, json));
    },
  };
}

/** Parses `projectTemplate` on its first read, so a screen pays only for its own cards. */
export const presetSchema = v.pipe(entrySchema, v.transform(createLazyPreset));

/** Returns an unsaved project with new ids that shares no object with `preset`. */
export function createProjectFromPreset(
  preset: Preset,
  aspectRatio = preset.projectTemplate.aspectRatio,
): Project {
  // Parsing makes a deep copy, and Hermes has no `structuredClone`.
  const template = v.parse(projectSchema, preset.projectTemplate);
  return {
    ...changeAspectRatio(template, aspectRatio),
    ...createProjectIdentity(),
    name: preset.name,
    points: template.points.map(point => ({ ...point, id: createId() })),
    folds: template.folds.map(fold => ({ ...fold, id: createId() })),
    effects: template.effects.map(layer => ({ ...layer, id: createId() })),
    sourcePresetId: preset.id,
  };
}
