import { removeDraft } from '@/lib/draft/drafts';
import type { FormDraft } from '@/lib/draft/schema';
import { upsertBy } from '@/lib/records';

import { createDomainStore, type DomainStore, type StoreDependencies } from './domainStore';

type Actions = {
  findDraft: (key: string) => FormDraft | undefined;
  saveDraft: (draft: FormDraft) => Promise<void>;
  deleteDraft: (key: string) => Promise<void>;
};

export type DraftStore = DomainStore<'drafts', Actions>;

export function createDraftStore({ database }: StoreDependencies): DraftStore {
  const actions: Actions = {
    findDraft: (key) => database.getState().drafts.find((draft) => draft.key === key),

    saveDraft: (draft) =>
      database.update(({ drafts }) => ({ drafts: upsertBy(drafts, draft, 'key') })),

    deleteDraft: (key) => database.update(({ drafts }) => ({ drafts: removeDraft(drafts, key) })),
  };

  return createDomainStore(database, ['drafts'], actions);
}
