import type { FormDraft } from './schema';

type FormName =
  'activity' | 'baseline' | 'careContact' | 'monitorEntry' | 'question' | 'reflection';

/** `recordKey` is the id or date of the record that the form edits. */
export function getDraftKey(formName: FormName, recordKey = ''): string {
  return `${formName}/${recordKey}`;
}

export function listDraftRecordKeys(drafts: FormDraft[], formName: FormName): string[] {
  const prefix = getDraftKey(formName);
  return drafts
    .filter(({ key }) => key.startsWith(prefix))
    .map(({ key }) => key.slice(prefix.length));
}

/** Returns `drafts` itself when no draft has `key`. */
export function removeDraft(drafts: FormDraft[], key: string): FormDraft[] {
  const remainingDrafts = drafts.filter((draft) => draft.key !== key);
  return remainingDrafts.length === drafts.length ? drafts : remainingDrafts;
}
