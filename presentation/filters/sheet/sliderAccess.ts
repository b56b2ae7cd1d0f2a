import type { ThumbDescription } from './thumbDescription';

/** On a phone, the slider tells screen readers its own values. */
export const sliderAccess: (thumbs: ThumbDescription[]) => object = () => ({});
