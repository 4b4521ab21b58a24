import {
  denormalizeFrame,
  type Frame,
  getArea,
  getBottom,
  intersectFrames,
  normalizeFrame,
  type Size,
} from '../geometry';
import type { ImageFile } from '../images';

/** A temporary file from the camera or the photo library, in any format and orientation. */
export type PhotoAsset = { uri: string; mimeType?: string };

/** The fields of a mistake that hold a photo. */
export type PhotoField = 'image' | 'answerImage';

/** A part of a full-resolution photo. `frame` is in fractions (0 to 1) of the rotated photo. */
export type PhotoCrop = { source: ImageFile; quarterTurns: number; frame: Frame };

/** A compressed photo, with the crop that produced it. */
export type CroppedPhoto = { file: ImageFile; crop: PhotoCrop };

export type Recognition = {
  rawText: string;
  /** `rawText` without the problem's number and the lines under `masks`. */
  unmaskedText: string;
  /** Suggested masks, in fractions of the photo's size. */
  masks: Frame[];
};

export type CapturedProblem = { photo: CroppedPhoto; recognition: Recognition };

/** What the crop screen or the mask screen returns to the editor. */
export type PhotoEdit =
  | { field: 'image'; problem: CapturedProblem }
  | { field: 'answerImage'; photo: CroppedPhoto }
  | { field: 'imageMasks'; masks: Frame[] };

export const FULL_FRAME: Frame = { left: 0, top: 0, width: 1, height: 1 };

export function createFullCrop(source: ImageFile): PhotoCrop {
  return { source, quarterTurns: 0, frame: FULL_FRAME };
}

export function rotateSize({ width, height }: Size, quarterTurns: number): Size {
  return quarterTurns % 2 === 0 ? { width, height } : { width: height, height: width };
}

/** Returns where a fractional `frame` lies after its image has turned clockwise. */
function rotateFrame(frame: Frame, quarterTurns: number): Frame {
  if (quarterTurns % 4 === 0) return frame;
  const rotatedFrame = {
    left: 1 - getBottom(frame),
    top: frame.left,
    width: frame.height,
    height: frame.width,
  };
  return rotateFrame(rotatedFrame, quarterTurns - 1);
}

/** Turns the photo a quarter clockwise, with the frame still around the same content. */
export function rotateCrop({ source, quarterTurns, frame }: PhotoCrop): PhotoCrop {
  return { source, quarterTurns: (quarterTurns + 1) % 4, frame: rotateFrame(frame, 1) };
}

/** Keeps `masks` over the same content when their source is cropped again. */
export function remapMasks(masks: Frame[], previousCrop: PhotoCrop, nextCrop: PhotoCrop): Frame[] {
  return masks
    .map((mask) => mapFrameToCrop(mapFrameToSource(mask, previousCrop), nextCrop))
    .filter((mask) => getArea(mask) > 0);
}

function mapFrameToSource(frame: Frame, crop: PhotoCrop): Frame {
  const { left, top, ...size } = denormalizeFrame(frame, crop.frame);
  return rotateFrame(
    { left: left + crop.frame.left, top: top + crop.frame.top, ...size },
    4 - crop.quarterTurns,
  );
}

function mapFrameToCrop(frame: Frame, crop: PhotoCrop): Frame {
  const { left, top, ...size } = rotateFrame(frame, crop.quarterTurns);
  const offsetFrame = { left: left - crop.frame.left, top: top - crop.frame.top, ...size };
  return intersectFrames(normalizeFrame(offsetFrame, crop.frame), FULL_FRAME);
}
