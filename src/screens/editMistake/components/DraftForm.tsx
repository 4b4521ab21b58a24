import { zodResolver } from '@hookform/resolvers/zod';
import type { ReactElement, ReactNode } from 'react';
import { FormProvider, useForm } from 'react-hook-form';

import { usePhotoEdits } from '../hooks/usePhotoEdits';
import { type SaveOptions, useSaveDraft } from '../hooks/useSaveDraft';
import { useSymbolTarget } from '../hooks/useSymbolTarget';
import { type Draft, draftSchema } from '../logic/draft';
import DraftFields from './DraftFields';
import EditorFooter from './EditorFooter';

type DraftFormProps = SaveOptions & {
  initialDraft: Draft;
  /** Rendered inside the form's context. */
  children: ReactNode;
};

/** Subscribes to no value of the form, so a keystroke renders only its own field. */
export default function DraftForm({
  initialDraft,
  children,
  ...saveOptions
}: DraftFormProps): ReactElement {
  const form = useForm<Draft>({
    defaultValues: initialDraft,
    resolver: zodResolver(draftSchema),
    mode: 'onChange',
  });
  const { save, ...saveState } = useSaveDraft(saveOptions);
  const [symbolTarget, setSymbolTarget] = useSymbolTarget();
  usePhotoEdits(form);

  return (
    <FormProvider {...form}>
      <DraftFields onTextFocus={setSymbolTarget} />
      <EditorFooter symbolTarget={symbolTarget} onSave={form.handleSubmit(save)} {...saveState} />
      {children}
    </FormProvider>
  );
}
