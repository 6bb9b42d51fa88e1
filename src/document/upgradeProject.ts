import * as v from 'valibot';

type ProjectFields = Record<string, unknown>;
type Upgrade = (fields: ProjectFields) => ProjectFields;

/** Append only: index N takes a project from version N + 1 to N + 2. */
const UPGRADES: Upgrade[] = [
  // Version 2 adds only optional fields, whose defaults draw as version 1 does.
  fields => fields,
];

export const SCHEMA_VERSION = UPGRADES.length + 1;

export const schemaVersionSchema = v.picklist(
  Array.from({ length: SCHEMA_VERSION }, (_, index) => index + 1),
);

const knownVersionSchema = v.looseObject({
  schemaVersion: schemaVersionSchema,
});

const newerVersionSchema = v.looseObject({
  schemaVersion: v.pipe(v.number(), v.gtValue(SCHEMA_VERSION)),
});

export function hasNewerSchemaVersion(fields: unknown): boolean {
  return v.is(newerVersionSchema, fields);
}

/** Raises unvalidated `fields` to `SCHEMA_VERSION`. Those of no known version pass through. */
export function upgradeProject(fields: unknown): unknown {
  if (!v.is(knownVersionSchema, fields)) {
    return fields;
  }
  const pendingUpgrades = UPGRADES.slice(fields.schemaVersion - 1);
  return {
    ...pendingUpgrades.reduce<ProjectFields>(
      (upgraded, upgrade) => upgrade(upgraded),
      fields,
    ),
    schemaVersion: SCHEMA_VERSION,
  };
}
