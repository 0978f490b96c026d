/** The people and places that sentences may name without teaching them. */
export const NAMES = 'Amy Ben Lily Lucy Sam Tom Li Wang Beijing Shanghai Hainan London China'.split(' ');
