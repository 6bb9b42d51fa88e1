import type { Project } from '../document/types';
import {
  createCounterpart,
  getCounterpartAppearance,
  type Appearance,
} from '../edits/counterpart/createCounterpart';
import type { Size } from '../utils/geometry';
import type { ExportForm } from './exportForm';
import { planExport, type ExportPlan } from './exportPlan';

/** Plans `project` at each of `sizes`, then its counterpart at each if the form asks for it. */
export function planExportSet(
  project: Project,
  form: ExportForm,
  sizes: Size[],
  timeSec: number,
): ExportPlan[] {
  const planSizes = (version: Project, appearance?: Appearance) =>
    sizes.map(size =>
      planExport(version, { ...form, size, appearance }, timeSec),
    );
  if (!form.hasCounterpart) {
    return planSizes(project);
  }
  const counterpartAppearance = getCounterpartAppearance(project);
  return [
    ...planSizes(project, counterpartAppearance === 'dark' ? 'light' : 'dark'),
    ...planSizes(createCounterpart(project), counterpartAppearance),
  ];
}
