/** A file is refused as a whole. `message` is shown to the user and names the cause. */
export class ImportError extends Error {}
