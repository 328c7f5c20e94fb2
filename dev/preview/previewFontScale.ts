import { Dimensions } from 'react-native';

/** react-native-web always reports a font scale of 1; this stands in for a phone's text size. */
export function overrideFontScale(fontScale: number): void {
  const getDimensions = Dimensions.get;
  Dimensions.get = (dimension) => Object.assign(getDimensions(dimension), { fontScale });
  Dimensions.addEventListener('change', ({ window }) => Object.assign(window, { fontScale }));
}
