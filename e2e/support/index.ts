export { expect } from '@playwright/test';
export * from '../../server/src/testing/places';
export { test } from './fixtures';
export { moveTo } from './position';
export { shot } from './shots';
export { submitSignInForm } from './sign-in';
