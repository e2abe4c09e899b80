import { getDraftKey, removeDraft } from '@/lib/draft/drafts';
import { findByDate, findById, removeById, upsertBy } from '@/lib/records';
import type { ReflectionFormValues } from '@/lib/reflection/schema';

import { createDomainStore, type DomainStore, type StoreDependencies } from './domainStore';

type Actions = {
  /** Creates or updates the reflection `id`. A new one is linked to the plan of its date. */
  saveReflection: (id: string, values: ReflectionFormValues) => Promise<void>;
  deleteReflection: (id: string) => Promise<void>;
};

export type ReflectionStore = DomainStore<'reflections', Actions>;

export function createReflectionStore({
  database,
  services,
  analytics,
}: StoreDependencies): ReflectionStore {
  const actions: Actions = {
    saveReflection: async (id, values) => {
      await database.update(({ reflections, plans, drafts }) => {
        const existingReflection = findById(reflections, id);
        const metadata = existingReflection ?? {
          id,
          planId: findByDate(plans, values.date)?.id ?? null,
          createdAt: services.clock.getNow().toISOString(),
        };
        return {
          reflections: upsertBy(reflections, { ...metadata, ...values }, 'id'),
          drafts: removeDraft(drafts, getDraftKey('reflection', existingReflection?.id)),
        };
      });
      analytics.track('save_reflection');
    },

    deleteReflection: async (id) => {
      await database.update(({ reflections, drafts }) => ({
        reflections: removeById(reflections, id),
        drafts: removeDraft(drafts, getDraftKey('reflection', id)),
      }));
      analytics.track('delete_record');
    },
  };

  return createDomainStore(database, ['reflections'], actions);
}
