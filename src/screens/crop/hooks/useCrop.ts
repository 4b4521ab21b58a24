import { useQuery } from '@tanstack/react-query';
import { useId, useState } from 'react';

import { useTemporaryImages } from '../../../app/capture/useTemporaryImages';
import { useServices } from '../../../app/core/servicesContext';
import { createFullCrop, type PhotoAsset, type PhotoCrop } from '../../../domain/capture/capture';

type CropState = {
  /** Undefined until the photo has opened. */
  crop: PhotoCrop | undefined;
  setCrop(crop: PhotoCrop): void;
  isError: boolean;
};

/** Starts from an earlier crop, or from the whole of a new photo. */
export function useCrop(input: PhotoAsset | PhotoCrop): CropState {
  const { imageProcessor } = useServices();
  const registerImage = useTemporaryImages();
  const [editedCrop, setCrop] = useState<PhotoCrop>();

  const { data: initialCrop, isError } = useQuery({
    queryKey: ['initialCrop', useId()],
    async queryFn() {
      if ('source' in input) return input;
      registerImage(input.uri);
      const source = await imageProcessor.openAsset(input);
      registerImage(source.uri);
      return createFullCrop(source);
    },
    staleTime: Infinity,
    gcTime: 0,
  });

  return { crop: editedCrop ?? initialCrop, setCrop, isError };
}
