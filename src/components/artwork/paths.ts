/** In a 24 x 24 box. */
export const LOGO_PATH =
  'M17.6 7.4H10a2.3 2.3 0 0 0 0 4.6h4a2.3 2.3 0 0 1 0 4.6H6.4M15.4 5l2.4 2.4-2.4 2.4M8.6 14.2l-2.4 2.4L8.6 19';

/** In a 40 x 40 box. */
export const SHIELD_PATHS = {
  outline: 'M20 2l15 4.5V20c0 9-6.5 15-15 18C11.5 35 5 29 5 20V6.5z',
  rightHalf: 'M20 2l15 4.5V20c0 9-6.5 15-15 18z',
  band: 'M5 14h30v7H5z',
};

/** In a 200 x 220 box. */
export const SHIRT_PATHS = {
  outline:
    'M68 14q32 12 64 0l40 16q9 4 12 13l16 46-35 13-10-22v140H45V80l-10 22-35-13 16-46q3-9 12-13z',
  trim: 'M68 14q32 12 64 0l7 3q-39 17-78 0zM0 89l35 13 3-7-35.5-13zM200 89l-35 13-3-7 35.5-13z',
};
