import { Dimensions } from 'react-native';

/** Stands in for a phone's text size; react-native-web reports 1, and does again after a resize. */
export function overrideFontScale(fontScale: number): void {
  const getDimensions = Dimensions.get;
  Dimensions.get = (dimension) => ({ ...getDimensions(dimension), fontScale });
}
