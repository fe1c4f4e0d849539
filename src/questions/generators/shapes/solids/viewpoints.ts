import type { Bilingual } from '../../../authoring';

export type Viewpoint = 'front' | 'left' | 'right' | 'top';

export const VIEWPOINT_NAMES: Record<Viewpoint, Bilingual> = {
  front: { en: 'from the front', zh: '从前面看' },
  left: { en: 'from the left', zh: '从左面看' },
  right: { en: 'from the right', zh: '从右面看' },
  top: { en: 'from above', zh: '从上面看' },
};

export const VIEWING_HINT = {
  en: 'Imagine moving there and looking straight at it. What you see is flat, like a shadow.',
  zh: '想象自己站到那个位置，正对着它看，看到的是一个平面图形。',
};
