export { expect } from '@playwright/test';
export { seedDemo, seedSampleClient } from '../../demo/seed';
export { caller, signUp, signUpStylist, succeeded } from '../../server/test/support/caller';
export { book, pair, quizAnswers, takeQuiz, takeStep } from '../../server/test/support/services';
export { expectAccessible } from './accessibility';
export { test } from './fixtures';
export { countTaps, idsOnScreen, longPress, swipe } from './gestures';
export { addLooks, daysAgo, photoFile, pickFiles } from './looks';
