/**
 * What a command's `run` prints as its result, without the cost of starting a process. A refusal rejects.
 *
 * @example await printedBy(() => run(folder)) // "Riverside Hospital (1 place and 1 building) is ready to publish.\n"
 */
export async function printedBy(run) {
  const [results, progress] = ["log", "error"].map(stream => jest.spyOn(console, stream).mockImplementation());
  try {
    await run();
    return results.mock.calls.map(([text]) => `${text}\n`).join("");
  } finally {
    for (const spy of [results, progress]) spy.mockRestore();
  }
}
