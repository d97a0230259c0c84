import type { Feature } from '#platform/feature.ts';
import { chooseReturnRoute } from './choose-return.ts';
import { legActionRoutes } from './leg-actions.ts';

export { advanceLeg, callOffLeg, scheduleLeg } from './legs.ts';
export { recordLostLeg, takeRoadStep } from './road-steps.ts';

export const transport: Feature = { routes: [...legActionRoutes, chooseReturnRoute] };
