export const spacing = {tight: 4, small: 8, gap: 12, gutter: 16, section: 24};

export const radius = {toggle: 8, control: 10, card: 14, banner: 16, pill: 999};

export const MIN_TOUCH_SIZE = 44;

export const BOX_SHADOW = '0 4px 14px rgba(2, 6, 23, 0.22)';
