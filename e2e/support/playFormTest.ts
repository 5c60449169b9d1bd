import { PlayFormPage } from '../pages/PlayFormPage';
import { test as base } from './fixtures';

export const test = base.extend<{ form: PlayFormPage }>({
  form: ({ app }, use) => use(new PlayFormPage(app.page)),
});

export { expect } from './fixtures';
