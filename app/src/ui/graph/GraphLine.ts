import type { ComponentType } from 'react';

import type { GraphLineProps } from './GraphLine.types';
import { SkiaLine } from './SkiaLine';

/** On a phone, Skia is part of the binary and needs no loading. */
export const GraphLine: ComponentType<GraphLineProps> = SkiaLine;
