import type { Services } from '../services/services';
import { createRequiredContext } from '../utils/requiredContext';

export const [ServicesContext, useServices] =
  createRequiredContext<Services>('ServicesContext');
