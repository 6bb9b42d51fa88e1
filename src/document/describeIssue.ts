import type { BaseIssue } from 'valibot';

type Issue = BaseIssue<unknown>;

const MAX_QUOTED_LENGTH = 40;

const ITEM_NOUNS: Record<string, string> = {
  points: 'point',
  palette: 'swatch',
  folds: 'fold',
  handles: 'handle',
  effects: 'effect',
};

const TYPE_DESCRIPTIONS: Record<string, string> = {
  number: 'a number',
  finite: 'a finite number',
  integer: 'a whole number',
  safe_integer: 'a whole number of up to 15 digits',
  string: 'text in quotes',
  boolean: 'true or false',
  array: 'a list',
};

/** Turns the path `points.2.color.r` into `“color.r” of point 3`. */
function describeField(keys: unknown[]): string {
  const [listKey, index, ...innerKeys] = keys;
  if (typeof index !== 'number') {
    return `“${truncateText(keys.join('.'))}”`;
  }
  const item = `${ITEM_NOUNS[String(listKey)]} ${index + 1}`;
  return innerKeys.length > 0 ? `${describeField(innerKeys)} of ${item}` : item;
}

function truncateText(text: string): string {
  return text.length > MAX_QUOTED_LENGTH
    ? `${text.slice(0, MAX_QUOTED_LENGTH)}…`
    : text;
}

function describeValue(value: unknown): string {
  if (typeof value === 'string') {
    return `the text “${truncateText(value)}”`;
  }
  if (typeof value === 'object' && value !== null) {
    return Array.isArray(value) ? 'a list' : 'a set of fields';
  }
  return String(value);
}

function describeExpectation({ type, requirement, expected }: Issue): string {
  if (expected === 'Object') {
    return 'a set of fields';
  }
  switch (type) {
    case 'min_value':
      return `at least ${requirement}`;
    case 'max_value':
      return `at most ${requirement}`;
    case 'picklist':
    case 'variant':
      return `one of ${expected?.match(/[\w:]+/g)?.join(', ')}`;
    default:
      return TYPE_DESCRIPTIONS[type] ?? String(expected);
  }
}

/** Says which field of a project is invalid and why, for someone who edited it. */
export function describeIssue(issue: Issue): string {
  const field = describeField(issue.path?.map(item => item.key) ?? []);
  if (issue.input === undefined) {
    return `${field} is missing`;
  }
  if (issue.type === 'min_length' || issue.type === 'max_length') {
    const bound = issue.type === 'min_length' ? 'at least' : 'at most';
    return `${field} must list ${bound} ${issue.requirement}, but lists ${issue.received}`;
  }
  return `${field} must be ${describeExpectation(issue)}, but is ${describeValue(issue.input)}`;
}
