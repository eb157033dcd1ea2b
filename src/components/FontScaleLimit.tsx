import {
  createContext,
  type PropsWithChildren,
  type ReactElement,
} from 'react';

import { LIMITED_FONT_SCALE } from '@/style/theme';

export const MaxFontScaleContext = createContext<number | undefined>(undefined);

/** Limits the font scale of all text in `children`. For bars that do not scroll, and for pictures. */
function FontScaleLimit({ children }: PropsWithChildren): ReactElement {
  return (
    <MaxFontScaleContext value={LIMITED_FONT_SCALE}>
      {children}
    </MaxFontScaleContext>
  );
}

export default FontScaleLimit;
