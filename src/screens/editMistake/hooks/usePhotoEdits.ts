import { useRoute } from '@react-navigation/native';
import { useEffect, useRef } from 'react';
import type { UseFormReturn } from 'react-hook-form';

import type { ScreenProps } from '../../../navigation/routes';
import { applyPhotoEdit, type Draft } from '../logic/draft';

/** Applies each result that the crop screen or the mask screen returns in the route's params. */
export function usePhotoEdits({ clearErrors, setValues }: UseFormReturn<Draft>): void {
  const { photoEdit } = useRoute<ScreenProps<'EditMistake'>['route']>().params;
  // An edit that is present on mount belongs to the previous problem of the page.
  const appliedEditRef = useRef(photoEdit);

  useEffect(() => {
    if (!photoEdit || photoEdit === appliedEditRef.current) return;
    appliedEditRef.current = photoEdit;
    setValues((draft) => applyPhotoEdit(draft, photoEdit), { shouldDirty: true });
    // With a photo, the problem text is no longer required.
    if (photoEdit.field === 'image') clearErrors('problemText');
  }, [clearErrors, photoEdit, setValues]);
}
