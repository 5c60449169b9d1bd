import type { LucideIconData, LucideIconNode } from 'lucide-react-native';

type ShapeAttributes = Partial<Record<string, string>>;

/** All of an icon's shapes as one SVG path, so that it mounts one view instead of up to eight. */
export function createIconPath({ node }: LucideIconData): string {
  return node.map(convertShapeToPath).join('');
}

function convertShapeToPath([tag, attributes]: LucideIconNode): string {
  const { d, x1, y1, x2, y2, cx, cy, r, x, y, width, height, rx } = attributes as ShapeAttributes;
  switch (tag) {
    case 'path':
      // A leading relative `m` is measured from the origin, not from the previous shape's end.
      return `M0 0${d}`;
    case 'line':
      return `M${x1} ${y1}L${x2} ${y2}`;
    case 'circle':
      return createCirclePath(Number(cx), Number(cy), Number(r));
    case 'rect':
      return createRectPath(Number(x), Number(y), Number(width), Number(height), Number(rx ?? 0));
    default:
      throw new Error(`Unsupported icon shape: ${tag}`);
  }
}

function createCirclePath(centerX: number, centerY: number, radius: number): string {
  return createRectPath(centerX - radius, centerY - radius, 2 * radius, 2 * radius, radius);
}

function createRectPath(
  left: number,
  top: number,
  width: number,
  height: number,
  radius: number,
): string {
  const right = left + width;
  const bottom = top + height;
  const arc = `A${radius} ${radius} 0 0 1`;
  return [
    `M${left + radius} ${top}`,
    `H${right - radius}${arc} ${right} ${top + radius}`,
    `V${bottom - radius}${arc} ${right - radius} ${bottom}`,
    `H${left + radius}${arc} ${left} ${bottom - radius}`,
    `V${top + radius}${arc} ${left + radius} ${top}Z`,
  ].join('');
}
