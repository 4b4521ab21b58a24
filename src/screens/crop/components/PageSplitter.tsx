import { useQuery } from '@tanstack/react-query';
import { type ReactElement, useId } from 'react';

import { useRecognitionScript } from '../../../app/capture/useRecognitionScript';
import { useServices } from '../../../app/core/servicesContext';
import type { PhotoCrop } from '../../../domain/capture';
import type { CropSubmission } from '../hooks/useCropSubmission';
import { recognizeRegions } from '../logic/recognition';
import PhotoProgress from './PhotoProgress';
import RegionPicker from './RegionPicker';

type PageSplitterProps = { crop: PhotoCrop; submission: CropSubmission };

/** Recognizes the page once per mount. When that fails, the user draws the regions. */
export default function PageSplitter({ crop, submission }: PageSplitterProps): ReactElement {
  const services = useServices();
  const script = useRecognitionScript();
  const { data: frames = [], isFetched } = useQuery({
    queryKey: ['problemRegions', useId()],
    queryFn: () => recognizeRegions(services, crop, script),
    staleTime: Infinity,
    gcTime: 0,
  });

  if (!isFetched) return <PhotoProgress message="Finding the problems…" crop={crop} />;
  return <RegionPicker crop={crop} detectedFrames={frames} submission={submission} />;
}
