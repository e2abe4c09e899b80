import { object, string } from 'yup';

export const formDraftSchema = object({
  key: string().required(),
  values: object().required(),
});

/** Unsaved form input. `key` comes from `getDraftKey`. */
export type FormDraft = { key: string; values: object };
