import { yupResolver } from '@hookform/resolvers/yup';
import { useEffect, useState } from 'react';
import {
  useForm,
  type DefaultValues,
  type FieldErrors,
  type FieldValues,
  type Resolver,
  type UseFormReturn,
} from 'react-hook-form';
import { useDebouncedCallback } from 'use-debounce';
import type { AnyObjectSchema } from 'yup';

import { useCloseScreen } from '@/components/hooks/useCloseScreen';
import { useSaveAttempt } from '@/components/hooks/useSaveAttempt';
import { useDraftStore, useServices, useSnackbarStore } from '@/store/hooks';

type Options<Values extends FieldValues> = {
  /** Constant while the form is mounted; remount the form to change it. */
  draftKey: string;
  schema: AnyObjectSchema;
  /** The values without a draft. An unanswered field is null, because a reset skips undefined. */
  initialValues: { [Name in keyof Values]: Values[Name] | null };
  /** Deletes the draft in the same transaction. */
  saveRecord: (values: Values) => Promise<void>;
  savedMessage: string;
  closesOnSave?: boolean;
  /** Returns a message for errors that no single field explains. */
  describeErrors?: (errors: FieldErrors<Values>) => string | undefined;
};

type DraftForm<Values extends FieldValues> = {
  form: UseFormReturn<Values>;
  isDraftRestored: boolean;
  discardDraft: () => void;
  /** Validates and saves the record. */
  submitForm: () => Promise<void>;
};

const DRAFT_DEBOUNCE_MS = 400;
const DRAFT_MAX_WAIT_MS = 2000;

/** A form whose unsaved input is stored while the user types, on leaving and on backgrounding. */
export function useDraftForm<Values extends FieldValues>({
  draftKey,
  schema,
  initialValues,
  saveRecord,
  savedMessage,
  closesOnSave = true,
  describeErrors,
}: Options<Values>): DraftForm<Values> {
  const { lifecycle } = useServices();
  const findDraft = useDraftStore((state) => state.findDraft);
  const saveDraft = useDraftStore((state) => state.saveDraft);
  const deleteDraft = useDraftStore((state) => state.deleteDraft);
  const showMessage = useSnackbarStore((state) => state.showMessage);
  const dismissPersistentMessage = useSnackbarStore((state) => state.dismissPersistentMessage);
  const attemptSave = useSaveAttempt();
  const closeScreen = useCloseScreen();

  const [restoredValues, setRestoredValues] = useState(() => findDraft(draftKey)?.values);
  const form = useForm<Values>({
    resolver: yupResolver(schema) as Resolver<Values>,
    defaultValues: { ...initialValues, ...restoredValues } as DefaultValues<Values>,
  });

  function writeDraft(values: object): Promise<void> {
    const isUnchanged = JSON.stringify(values) === JSON.stringify(initialValues);
    const write = isUnchanged ? deleteDraft(draftKey) : saveDraft({ key: draftKey, values });
    // The input stays in the form, and Save reports a storage fault.
    return write.catch(() => {});
  }

  const scheduleDraftWrite = useDebouncedCallback(writeDraft, DRAFT_DEBOUNCE_MS, {
    maxWait: DRAFT_MAX_WAIT_MS,
  });

  const { subscribe } = form;
  useEffect(() => {
    const unsubscribeFromForm = subscribe({
      formState: { values: true },
      callback: ({ values }) => {
        // An earlier Undo would now overwrite this input.
        dismissPersistentMessage();
        scheduleDraftWrite(structuredClone(values));
      },
    });
    const unsubscribeFromLifecycle = lifecycle.subscribe(() => scheduleDraftWrite.flush());
    return () => {
      unsubscribeFromForm();
      unsubscribeFromLifecycle();
      scheduleDraftWrite.flush();
    };
  }, [subscribe, lifecycle, scheduleDraftWrite, dismissPersistentMessage]);

  function discardDraft(): void {
    const discardedValues = structuredClone(form.getValues());
    form.reset(initialValues as Values);
    setRestoredValues(undefined);

    function restoreDraft(): void {
      form.reset(discardedValues);
      setRestoredValues(discardedValues);
    }
    showMessage({ text: 'Draft discarded', action: { label: 'Undo', onPress: restoreDraft } });
  }

  async function saveAndClose(values: Values): Promise<void> {
    // A write that ran after `saveRecord` would restore the draft that it deletes.
    scheduleDraftWrite.cancel();
    if (!(await attemptSave(() => saveRecord(values)))) {
      await writeDraft(structuredClone(form.getValues()));
      return;
    }
    showMessage({ text: savedMessage });
    if (closesOnSave) {
      closeScreen();
    }
  }

  function reportErrors(errors: FieldErrors<Values>): void {
    const text = describeErrors?.(errors);
    if (text) {
      showMessage({ text, isError: true });
    }
  }

  return {
    form,
    isDraftRestored: restoredValues !== undefined,
    discardDraft,
    submitForm: form.handleSubmit(saveAndClose, reportErrors),
  };
}
