import * as z from 'zod';

// The Content Security Policy forbids `new Function`, so compiling a parser would be wasted work.
// Zod reads this setting as each schema is created, so this module is imported before any of them.
z.config({ jitless: true });
