// Hermes evaluates generated code, so a phone keeps Zod's default of compiling its parsers.
export {};
