import { createRequiredContext } from './createRequiredContext';
import type { Services } from '../services/services';

export const [ServicesContext, useServices] = createRequiredContext<Services>('ServicesContext');
