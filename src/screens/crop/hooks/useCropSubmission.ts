import { useNavigation } from '@react-navigation/native';
import { useMutation } from '@tanstack/react-query';

import { useRecognitionScript } from '../../../app/capture/useRecognitionScript';
import { useTemporaryImages } from '../../../app/capture/useTemporaryImages';
import { useServices } from '../../../app/core/servicesContext';
import type {
  CapturedProblem,
  CroppedPhoto,
  PhotoCrop,
  PhotoField,
} from '../../../domain/capture/capture';
import { MAX_LONG_EDGE_PIXELS } from '../../../domain/images';
import type { RootStackParamList, ScreenProps } from '../../../navigation/routes';
import { recognizeProblem } from '../logic/recognition';

export type CropSubmission = {
  submit(crops: PhotoCrop[]): void;
  isPending: boolean;
  isError: boolean;
};

/** Compresses and recognizes the crops. They start new mistakes, or return to the editor's `field`. */
export function useCropSubmission(field: PhotoField | undefined): CropSubmission {
  const navigation = useNavigation<ScreenProps<'Crop'>['navigation']>();
  const services = useServices();
  const script = useRecognitionScript();
  const registerImage = useTemporaryImages();

  async function createPhoto(crop: PhotoCrop): Promise<CroppedPhoto> {
    const file = await services.imageProcessor.cropImage(crop, MAX_LONG_EDGE_PIXELS.full);
    registerImage(file.uri);
    return { file, crop };
  }

  async function createProblem(crop: PhotoCrop): Promise<CapturedProblem> {
    const photo = await createPhoto(crop);
    return { photo, recognition: await recognizeProblem(services, photo.file, script) };
  }

  async function createEditorParams(
    crops: PhotoCrop[],
  ): Promise<RootStackParamList['EditMistake']> {
    const [crop] = crops;
    if (crop && field === 'image') {
      return { photoEdit: { field, problem: await createProblem(crop) } };
    }
    if (crop && field === 'answerImage') {
      return { photoEdit: { field, photo: await createPhoto(crop) } };
    }
    return { problems: await Promise.all(crops.map(createProblem)) };
  }

  function openEditor(params: RootStackParamList['EditMistake']): void {
    if (field) navigation.popTo('EditMistake', params, { merge: true });
    else navigation.navigate('EditMistake', params);
  }

  const { mutate, isPending, isError } = useMutation({
    mutationFn: createEditorParams,
    onError: (error) => services.crashReporter.reportError(error),
  });

  // A callback that is passed to `mutate` is skipped once the screen has closed.
  return { submit: (crops) => mutate(crops, { onSuccess: openEditor }), isPending, isError };
}
