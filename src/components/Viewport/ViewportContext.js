import { createContext, use } from 'react';

export const ViewportContext = createContext(null);

/**
 * For the layers inside `<Viewport>`. Returns `{ layout, motion, transform, frame }`. `motion` has
 * the shared values; `transform` and `frame` follow them a few times per gesture and at its end.
 */
export const useRenderedViewport = () => use(ViewportContext);
