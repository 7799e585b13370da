/** Why an update did not happen. `reason` is one of the outcomes that `outcomeWords` knows. */
export class UpdateFault extends Error {
  constructor(reason) {
    super(reason);
    this.reason = reason;
  }
}

/**
 * What `read` returns, with any failure of its own turned into a fault of this reason.
 *
 * @example orFault("damaged", () => JSON.parse(text))
 */
export function orFault(reason, read) {
  try {
    return read();
  } catch (error) {
    throw error instanceof UpdateFault ? error : new UpdateFault(reason);
  }
}
