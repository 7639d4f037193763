export const spacing = {xs: 4, inline: 6, sm: 8, md: 12, panel: 14, lg: 16, xl: 20, xxl: 24};

export const radii = {input: 8, button: 10, card: 14, header: 18, sheet: 20, round: 999};

export const sizes = {
  control: 52,
  compactControl: 48,
  touchTarget: 44,
  largeIcon: 24,
  icon: 20,
  smallIcon: 16,
};

export const ANIMATION_DURATION_MS = 180;
