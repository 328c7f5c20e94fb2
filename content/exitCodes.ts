/** The exit code of `npm run build:content` when a source cannot be fetched (EX_UNAVAILABLE). */
export const SOURCE_UNAVAILABLE_EXIT_CODE = 69;
