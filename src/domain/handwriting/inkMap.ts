import { clipFrame, type Frame, getBottom, getRight, type Size } from '../geometry';

/** An opaque image with four bytes (RGBA) per pixel, in row-major order. */
export type Pixels = Size & { data: Uint8Array };

/** One ink constant per pixel, in row-major order. */
export type InkMap = Size & { inks: Uint8Array };

type Color = { red: number; green: number; blue: number };

export const NO_INK = 0;
/** Anything dark that is neither blue nor red, pencil included. */
export const PRINT_INK = 1;
export const BLUE_INK = 2;
export const RED_INK = 3;
/** Tinted, but neither clearly blue nor red: a thin pen stroke, or two that cross. */
export const FAINT_INK = 4;

export const BYTES_PER_PIXEL = 4;

/** The paper color is estimated per tile, which cancels color casts and shadows. */
const TILE_SIZE = 32;
const PAPER_SAMPLE_STEP = 5;
const MAX_INK_REFLECTANCE = 0.8;
const MIN_PEN_CHROMA = 0.1;
/** Saturation is chroma over darkness. */
const MAX_PRINT_SATURATION = 0.12;
const MIN_PEN_SATURATION = 0.25;
const MAX_FAINT_INK_DARKNESS = 0.75;

function getColor({ data }: Pixels, index: number): Color {
  const offset = index * BYTES_PER_PIXEL;
  return { red: data[offset] ?? 0, green: data[offset + 1] ?? 0, blue: data[offset + 2] ?? 0 };
}

function estimatePaperColor(pixels: Pixels, tile: Frame): Color {
  let paper = { red: 1, green: 1, blue: 1 };
  for (let y = tile.top; y < getBottom(tile); y += PAPER_SAMPLE_STEP) {
    for (let x = tile.left; x < getRight(tile); x += PAPER_SAMPLE_STEP) {
      const color = getColor(pixels, y * pixels.width + x);
      if (color.green > paper.green) paper = color;
    }
  }
  return paper;
}

function classifyColor(color: Color, paper: Color): number {
  const red = color.red / paper.red;
  const green = color.green / paper.green;
  const blue = color.blue / paper.blue;
  const darkness = 1 - green;
  const blueChroma = blue - Math.max(red, green);
  const redChroma = red - Math.max(green, blue);
  const chroma = Math.max(blueChroma, redChroma);
  if (chroma > Math.max(MIN_PEN_CHROMA, darkness * MIN_PEN_SATURATION)) {
    return blueChroma > redChroma ? BLUE_INK : RED_INK;
  }
  const isTinted = Math.max(red, blue) - green > darkness * MAX_PRINT_SATURATION;
  return isTinted && darkness < MAX_FAINT_INK_DARKNESS ? FAINT_INK : PRINT_INK;
}

function classifyTile(pixels: Pixels, tile: Frame, inks: Uint8Array): void {
  const { data, width } = pixels;
  const paper = estimatePaperColor(pixels, tile);
  // Black, blue and red all absorb green, so one comparison skips the paper pixels.
  const maxInkGreen = Math.floor(paper.green * MAX_INK_REFLECTANCE);
  for (let y = tile.top; y < getBottom(tile); y++) {
    const endIndex = y * width + getRight(tile);
    for (let index = y * width + tile.left; index < endIndex; index++) {
      if ((data[index * BYTES_PER_PIXEL + 1] ?? 0) < maxInkGreen) {
        inks[index] = classifyColor(getColor(pixels, index), paper);
      }
    }
  }
}

/** Classifies each pixel by its color relative to the surrounding paper. */
export function createInkMap(pixels: Pixels): InkMap {
  const { width, height } = pixels;
  const inks = new Uint8Array(width * height);
  for (let top = 0; top < height; top += TILE_SIZE) {
    for (let left = 0; left < width; left += TILE_SIZE) {
      const tile = clipFrame({ left, top, width: TILE_SIZE, height: TILE_SIZE }, pixels);
      classifyTile(pixels, tile, inks);
    }
  }
  return { width, height, inks };
}

/** Returns a writable view of each row of `inkMap` that `frame` touches. */
export function getRows(inkMap: InkMap, frame: Frame): Uint8Array[] {
  const clippedFrame = clipFrame(frame, inkMap);
  const left = Math.floor(clippedFrame.left);
  const right = Math.ceil(getRight(clippedFrame));
  const rows: Uint8Array[] = [];
  for (let y = Math.floor(clippedFrame.top); y < getBottom(clippedFrame); y++) {
    rows.push(inkMap.inks.subarray(y * inkMap.width + left, y * inkMap.width + right));
  }
  return rows;
}

/** Returns the indices of `ink` in ascending order. `indexOf` skips the rest in native code. */
export function findInkIndices(inks: Uint8Array, ink: number): number[] {
  const indices: number[] = [];
  for (let index = inks.indexOf(ink); index !== -1; index = inks.indexOf(ink, index + 1)) {
    indices.push(index);
  }
  return indices;
}

export function countInk(inkMap: InkMap, frame: Frame, ink: number): number {
  return getRows(inkMap, frame).reduce((sum, row) => sum + findInkIndices(row, ink).length, 0);
}

export function countColoredInk(inkMap: InkMap, frame: Frame): number {
  return countInk(inkMap, frame, BLUE_INK) + countInk(inkMap, frame, RED_INK);
}

export function markAsPrint(inkMap: InkMap, frame: Frame): void {
  for (const row of getRows(inkMap, frame)) row.fill(PRINT_INK);
}
