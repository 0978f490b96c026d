/** Drawings keep their own colours in both themes. */
export const PAINT = {
  hair: '#2E2545',
  skin: '#FFE0C7',
  skinShade: '#F6C7A3',
  blush: '#FB9C9C',
  lips: '#B4483C',
  glasses: '#6D28D9',
  jumper: '#FBBF24',
  pencil: '#F59E0B',
  white: '#FFFFFF',
};
