import { useQuery } from '@tanstack/react-query';
import { type ReactElement, useId, useState } from 'react';

import { useRecognitionScript } from '../../../app/capture/useRecognitionScript';
import { useServices } from '../../../app/core/servicesContext';
import type { PhotoCrop } from '../../../domain/capture/capture';
import type { CropSubmission } from '../hooks/useCropSubmission';
import { recognizeRegions } from '../logic/recognition';
import PhotoProgress from './PhotoProgress';
import RegionPicker, { type Region } from './RegionPicker';

type PageSplitterProps = { crop: PhotoCrop; submission: CropSubmission; isVisible: boolean };

/**
 * Recognizes the page when first visible, and keeps the selection while hidden. When recognition
 * fails, the user draws the regions.
 */
export default function PageSplitter({
  crop,
  submission,
  isVisible,
}: PageSplitterProps): ReactElement | null {
  const services = useServices();
  const script = useRecognitionScript();
  const [editedRegions, setEditedRegions] = useState<Region[]>();
  const { data: frames = [], isFetched } = useQuery({
    queryKey: ['problemRegions', useId()],
    queryFn: () => recognizeRegions(services, crop, script),
    enabled: isVisible,
    staleTime: Infinity,
    gcTime: 0,
  });

  if (!isVisible) return null;
  if (!isFetched) return <PhotoProgress message="Finding the problems…" crop={crop} />;

  return (
    <RegionPicker
      crop={crop}
      regions={editedRegions ?? frames.map((frame) => ({ frame, isSelected: false }))}
      hint={
        frames.length > 0
          ? 'Tap the ones you got wrong.\nDrag an edge to adjust.'
          : 'No problem numbers found. Draw a box around each one you got wrong.'
      }
      submission={submission}
      onChange={setEditedRegions}
    />
  );
}
