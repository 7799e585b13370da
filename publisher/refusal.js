/** A failure that the user can mend. Its message says what is wrong and what to do, and is all that they are shown. */
export class Refusal extends Error {}
