import { expect, test } from 'vitest';
import { photoDay } from './photo-day';

const TODAY = '2026-06-15';

test.each([
  ['2025:01:01 00:30:10', 'IMG_1000.jpg', '2025-01-01'],
  ['2026:03:14 23:45:00', 'PXL_20260315_064500123.jpg', '2026-03-14'],
  ['2025-01-03T08:00:00+13:00', '', '2025-01-03'],
  ['2026:06:15 23:59:59', '', TODAY],
  ['2026:06:16 00:00:00', '', undefined],
  ['1999:12:31 12:00:00', '', undefined],
  ['2025:02:30 12:00:00', '', undefined],
  ['0000:00:00 00:00:00', 'IMG-20250103-WA0001.jpg', '2025-01-03'],
  ['    :  :     :  :  ', 'IMG_1000.jpg', undefined],
])('taken "%s" and named "%s" is of %s', (dateTimeOriginal, fileName, day) => {
  expect(photoDay({ dateTimeOriginal, fileName }, TODAY)).toBe(day);
});

test.each([
  ['PXL_20250103_081512345.MP.jpg', '2025-01-03'],
  ['20250103_081512.jpg', '2025-01-03'],
  ['IMG20250103081512.jpg', '2025-01-03'],
  ['WhatsApp Image 2025-01-03 at 08.15.12.jpeg', '2025-01-03'],
  ['Screenshot_2025-01-03-08-15-12.png', '2025-01-03'],
  ['photo_2025.01.03.jpg', '2025-01-03'],
  ['IMG_20991231.jpg', undefined],
  ['IMG_20251301.jpg', undefined],
  ['1000020250103.jpg', undefined],
  ['2025010345.jpg', undefined],
  ['FB_IMG_1735892112345.jpg', undefined],
  ['20250103-9C1D-4F6A-8B2E-0A1B2C3D4E5F.jpg', undefined],
])('without a date inside, "%s" is of %s', (fileName, day) => {
  expect(photoDay({ fileName }, TODAY)).toBe(day);
});
