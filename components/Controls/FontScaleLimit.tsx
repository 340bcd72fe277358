import {createContext, type ReactNode} from 'react';
import {DEFAULT_MAX_FONT_SCALE} from '../../styles/typography';

const LIMITED_MAX_FONT_SCALE = 1.3;

export const MaxFontScaleContext = createContext(DEFAULT_MAX_FONT_SCALE);

interface Props {
  children: ReactNode;
}

/** Limits text scaling in `children`. For headers and cells, which cannot scroll or grow. */
export default function FontScaleLimit({children}: Props) {
  return (
    <MaxFontScaleContext value={LIMITED_MAX_FONT_SCALE}>
      {children}
    </MaxFontScaleContext>
  );
}
