import { shouldSkipRealContentTests } from '../preparedContent';

/** Jest's `test`, reported as skipped on stand-in content. */
export const testWithRealContent = shouldSkipRealContentTests() ? test.skip : test;
