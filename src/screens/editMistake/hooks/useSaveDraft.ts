import { useMutation } from '@tanstack/react-query';
import { useEffect, useRef, useState } from 'react';
import { Keyboard } from 'react-native';

import { useServices } from '../../../app/core/servicesContext';
import { useDatabase } from '../../../app/data/databaseContext';
import type { Draft } from '../logic/draft';
import type { SaveContext } from '../logic/saveDraft';

const REPEATED_TAP_INTERVAL_MS = 500;

export type SaveOptions = {
  /** The form replaces one that was just saved, so a repeated tap must not save this one too. */
  isAfterSave?: boolean;
  saveDraft(context: SaveContext, draft: Draft): Promise<void>;
  onSaved(draft: Draft): void;
};

export type SaveState = { isDisabled: boolean; isPending: boolean; isError: boolean };

/** Saves a form once, however often Save is tapped. Only a failure allows another attempt. */
export function useSaveDraft({
  isAfterSave = false,
  saveDraft,
  onSaved,
}: SaveOptions): SaveState & { save(draft: Draft): void } {
  const services = useServices();
  const database = useDatabase();
  const [isDisabled, setIsDisabled] = useState(isAfterSave);
  // Taps can arrive before the render that shows `isPending`.
  const hasStartedRef = useRef(false);

  useEffect(() => {
    if (!isDisabled) return;
    const timeout = setTimeout(() => setIsDisabled(false), REPEATED_TAP_INTERVAL_MS);
    return () => clearTimeout(timeout);
  }, [isDisabled]);

  const { mutate, isPending, isError } = useMutation({
    mutationFn: (draft: Draft) => saveDraft({ services, database }, draft),
    onSuccess(_result, draft) {
      services.haptics.playFeedback('success');
      onSaved(draft);
    },
    onError(error) {
      hasStartedRef.current = false;
      services.crashReporter.reportError(error);
    },
  });

  function save(draft: Draft): void {
    if (hasStartedRef.current) return;
    hasStartedRef.current = true;
    Keyboard.dismiss();
    mutate(draft);
  }

  return { save, isDisabled, isPending, isError };
}
