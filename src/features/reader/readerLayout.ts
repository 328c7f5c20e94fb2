import { GUTTER } from '@/theme/tokens';

/** The margins of a row. The left one is wider to clear the rail's track. */
export const ROW_MARGINS = { marginLeft: 20, marginRight: GUTTER } as const;

/**
 * Phones clip text to its view, and Arabic and Nastaliq marks reach outside their line.
 * The padding makes room for them, and the negative margins cancel it in the layout.
 * Android draws into the horizontal padding only if `overflow` is visible.
 */
export const SCRIPT_OVERHANG = {
  overflow: 'visible',
  paddingVertical: 12,
  marginVertical: -12,
  paddingHorizontal: 10,
  marginHorizontal: -10,
} as const;
