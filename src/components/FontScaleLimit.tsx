import {
  createContext,
  type PropsWithChildren,
  type ReactElement,
} from 'react';

import { LIMITED_FONT_SCALE } from '@/style/theme';

export const MaxFontScaleContext = createContext<number | undefined>(undefined);

interface FontScaleLimitProps extends PropsWithChildren {
  maxScale?: number;
}

/** Limits the font scale of all text in `children`. For bars that do not scroll, and for pictures. */
function FontScaleLimit({
  maxScale = LIMITED_FONT_SCALE,
  children,
}: FontScaleLimitProps): ReactElement {
  return <MaxFontScaleContext value={maxScale}>{children}</MaxFontScaleContext>;
}

export default FontScaleLimit;
