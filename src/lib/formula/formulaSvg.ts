import type { LiteElement } from 'mathjax-full/js/adaptors/lite/Element';

/** A typeset formula. Lengths are in em of the surrounding text. */
export type RenderedFormula = {
  /** Self-contained markup in `currentColor`. In HTML, it sizes itself and sits on the baseline. */
  svg: string;
  width: number;
  /** The total height, including `depth`. */
  height: number;
  /** The extent below the baseline. */
  depth: number;
};

type Transform = { x: number; y: number; scaleX: number; scaleY: number };

/** MathJax draws at 1000 units per em; fewer enlarges its small x-height to match the text. */
const UNITS_PER_EM = 910;
/** Covers glyphs that overhang their box, in MathJax units. */
const PADDING = 40;
/** Android rasterizes each SVG at full size, so the size needs a limit. */
const MAX_SIZE_EM = { width: 100, height: 30 };

const STROKE = 'fill="none" stroke="currentColor" stroke-width="60"';

/**
 * Rewrites MathJax's output as a flat list of shapes, or returns null if it has no usable size.
 * The original needs a style sheet, nests `<svg>` elements, and costs one native view per group.
 */
export function createStandaloneSvg(root: LiteElement): RenderedFormula | null {
  if (!root.attributes.viewBox) return null;
  const [, top = 0, innerWidth = 0, innerHeight = 0] = parseNumbers(root.attributes.viewBox);
  const size = [innerWidth + 2 * PADDING, innerHeight + 2 * PADDING] as const;
  const width = roundLength(size[0] / UNITS_PER_EM);
  const height = roundLength(size[1] / UNITS_PER_EM);
  const depth = roundLength((top + innerHeight + PADDING) / UNITS_PER_EM);
  if (width > MAX_SIZE_EM.width || height > MAX_SIZE_EM.height) return null;

  const viewBox = [-PADDING, top - PADDING, ...size].map(roundLength).join(' ');
  const shapes = serializeChildren(root, { x: 0, y: 0, scaleX: 1, scaleY: 1 });
  const svg =
    `<svg xmlns="http://www.w3.org/2000/svg" viewBox="${viewBox}" fill="currentColor" ` +
    `width="${width}em" height="${height}em" style="vertical-align:${-depth}em">${shapes}</svg>`;
  return { svg, width, height, depth };
}

function serializeChildren(parent: LiteElement, transform: Transform): string {
  return parent.children
    .map((child) =>
      'attributes' in child ? serializeElement(child, transform) : escapeXml(child.value),
    )
    .join('');
}

function serializeElement(element: LiteElement, parentTransform: Transform): string {
  const { attributes } = element;
  const transform = appendTransform(parentTransform, attributes.transform ?? '');
  const { x, y, scaleX, scaleY } = transform;
  const matrix = `transform="matrix(${[scaleX, 0, 0, scaleY, x, y].map(roundLength).join(' ')})"`;
  const copyAttributes = (...names: string[]): string =>
    [...names.map((name) => `${name}="${parseFloat(attributes[name] ?? 0)}"`), matrix].join(' ');

  switch (element.kind) {
    case 'path':
      return attributes.d ? `<path d="${attributes.d}" ${matrix}/>` : '';
    case 'line':
      return `<line ${copyAttributes('x1', 'y1', 'x2', 'y2')} ${STROKE}/>`;
    case 'rect': {
      const isOutline = attributes.fill === 'none' || 'data-frame' in attributes;
      return `<rect ${copyAttributes('x', 'y', 'width', 'height')} ${isOutline ? STROKE : ''}/>`;
    }
    case 'text':
      return `<text ${copyAttributes('font-size')}>${serializeChildren(element, transform)}</text>`;
    case 'svg':
      return serializeViewport(element, transform);
    default:
      return serializeChildren(element, transform);
  }
}

/** Replaces a nested `<svg>`, which crops a stretched bracket or arrow at scale 1, by a clip path. */
function serializeViewport(element: LiteElement, transform: Transform): string {
  const { attributes } = element;
  const [viewX = 0, viewY = 0, width = 0, height = 0] = parseNumbers(attributes.viewBox);
  const start = applyTranslation(transform, Number(attributes.x), Number(attributes.y));
  const end = applyTranslation(start, width, height);
  const [x1, y1, x2, y2] = [start.x, start.y, end.x, end.y].map(Math.round);
  // Formulas share one HTML document in a PDF, so equal ids must mean equal rectangles.
  const id = `clip_${x1}_${y1}_${x2}_${y2}`;
  const shapes = serializeChildren(element, applyTranslation(start, -viewX, -viewY));
  return (
    `<defs><clipPath id="${id}"><path d="M${x1} ${y1}H${x2}V${y2}H${x1}Z"/></clipPath></defs>` +
    `<g clip-path="url(#${id})">${shapes}</g>`
  );
}

function appendTransform(parentTransform: Transform, attribute: string): Transform {
  let transform = parentTransform;
  for (const [, operation, values = ''] of attribute.matchAll(/(translate|scale)\((.*?)\)/g)) {
    const [x = 0, y] = parseNumbers(values);
    transform =
      operation === 'translate'
        ? applyTranslation(transform, x, y ?? 0)
        : applyScale(transform, x, y ?? x);
  }
  return transform;
}

function applyTranslation(base: Transform, x: number, y: number): Transform {
  return { ...base, x: base.x + x * base.scaleX, y: base.y + y * base.scaleY };
}

function applyScale(base: Transform, x: number, y: number): Transform {
  return { ...base, scaleX: base.scaleX * x, scaleY: base.scaleY * y };
}

function parseNumbers(list: string): number[] {
  return list.split(/[ ,]+/).map(Number);
}

function roundLength(value: number): number {
  return Math.round(value * 1000) / 1000;
}

function escapeXml(text: string): string {
  return text.replace(/&/g, '&amp;').replace(/</g, '&lt;');
}
