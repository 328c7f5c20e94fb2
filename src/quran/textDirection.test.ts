import { isRightToLeft } from './textDirection';

test.each(['صبر', '2:153 کا مطلب', '“الصبر” means patience'])('"%s" is right to left', (text) => {
  expect(isRightToLeft(text)).toBe(true);
});

test.each(['Patience is صبر', '۱۲۳', ''])('"%s" is left to right', (text) => {
  expect(isRightToLeft(text)).toBe(false);
});
