import { onDemand } from '@/platform/on-demand';

export const OnTheRoad = onDemand(async () => (await import('./on-the-road')).OnTheRoad);
