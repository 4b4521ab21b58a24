import { useNavigation } from '@react-navigation/native';
import { useMutation } from '@tanstack/react-query';

import type { PhotoField } from '../../domain/capture/capture';
import { useServices } from '../core/servicesContext';
import { showToast } from '../toasts/toastStore';

/** Returns a function that picks a photo to crop, for `field` of the open editor or a new mistake. */
export function usePhotoPicker(field?: PhotoField): () => void {
  const navigation = useNavigation();
  const { photoLibrary } = useServices();

  return useMutation({
    mutationFn: () => photoLibrary.pickPhoto(),
    onSuccess(asset) {
      if (asset) navigation.navigate('Crop', { input: asset, field });
    },
    onError: () => showToast({ message: 'Couldn’t open that photo. Try another one.' }),
  }).mutate;
}
