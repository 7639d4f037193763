// Each weight is its own family. With fontWeight, Android would fall back to the system font.
export const fonts = {
  regular: 'Poppins-Regular',
  medium: 'Poppins-Medium',
  semiBold: 'Poppins-SemiBold',
  bold: 'Poppins-Bold',
};

export const typography = {
  // A margin trims the line to 42, because a lineHeight breaks adjustsFontSizeToFit on iOS.
  display: {fontFamily: fonts.bold, fontSize: 34, includeFontPadding: false, marginVertical: -4.5},
  title: {fontFamily: fonts.bold, fontSize: 22, lineHeight: 30},
  heading: {fontFamily: fonts.semiBold, fontSize: 17, lineHeight: 24},
  // No lineHeight: it moves the text of a single-line input off center on iOS.
  input: {fontFamily: fonts.medium, fontSize: 16},
  strong: {fontFamily: fonts.semiBold, fontSize: 15, lineHeight: 22},
  body: {fontFamily: fonts.regular, fontSize: 15, lineHeight: 22},
  control: {fontFamily: fonts.medium, fontSize: 14, lineHeight: 20},
  label: {fontFamily: fonts.medium, fontSize: 13, lineHeight: 18},
  caption: {fontFamily: fonts.regular, fontSize: 13, lineHeight: 18},
  badge: {fontFamily: fonts.semiBold, fontSize: 12, lineHeight: 18},
  tab: {fontFamily: fonts.medium, fontSize: 12, lineHeight: 18},
};

// Above this, the fixed header and footer would leave no room for the content of a small phone.
export const MAX_FONT_SCALE = 1.6;
