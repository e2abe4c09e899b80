import type { Activity } from '../schema';

/** Stored plans and sessions reference `id`, so it never changes after a release. */
export type StarterDefinition = Pick<
  Activity,
  'id' | 'title' | 'energyLevel' | 'minutes' | 'icon' | 'steps'
>;
