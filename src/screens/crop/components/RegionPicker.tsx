import Plus from 'lucide-react-native/icons/plus';
import { type ReactElement, useState } from 'react';

import Button from '../../../components/controls/Button';
import FrameEditor from '../../../components/frameEditor/FrameEditor';
import type { PhotoCrop } from '../../../domain/capture/capture';
import type { Frame } from '../../../domain/geometry';
import { setItem } from '../../../lib/setItem';
import type { CropSubmission } from '../hooks/useCropSubmission';
import CropFooter from './CropFooter';
import RegionCheckbox from './RegionCheckbox';

export type Region = { frame: Frame; isSelected: boolean };

const NEW_REGION: Region = {
  frame: { left: 0.1, top: 0.4, width: 0.8, height: 0.2 },
  isSelected: true,
};

type RegionPickerProps = {
  crop: PhotoCrop;
  regions: Region[];
  hint: string;
  submission: CropSubmission;
  onChange(regions: Region[]): void;
};

export default function RegionPicker({
  crop,
  regions,
  hint,
  submission,
  onChange,
}: RegionPickerProps): ReactElement {
  const [activeIndex, setActiveIndex] = useState<number | null>(null);
  const crops = regions
    .filter(({ isSelected }) => isSelected)
    .map(({ frame }) => ({ ...crop, frame }));

  function setRegion(index: number, region: Region): void {
    onChange(setItem(regions, index, region));
    setActiveIndex(region.isSelected ? index : null);
  }

  function renderRegion(index: number): ReactElement {
    const { frame, isSelected } = regions[index] ?? NEW_REGION;
    return (
      <RegionCheckbox
        label={`Problem ${index + 1}`}
        isSelected={isSelected}
        onToggle={() => setRegion(index, { frame, isSelected: !isSelected })}
      />
    );
  }

  return (
    <>
      <FrameEditor
        image={crop.source}
        quarterTurns={crop.quarterTurns}
        frames={regions.map(({ frame }) => frame)}
        activeIndex={activeIndex}
        hint={hint}
        renderFrame={renderRegion}
        onChange={({ index, frame }) => setRegion(index, { frame, isSelected: true })}
      />
      <CropFooter
        label={crops.length > 0 ? `Continue with ${crops.length}` : 'Continue'}
        crops={crops}
        submission={submission}
      >
        <Button
          label="Area"
          icon={Plus}
          variant="neutral"
          onPress={() => setRegion(regions.length, NEW_REGION)}
        />
      </CropFooter>
    </>
  );
}
