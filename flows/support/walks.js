/** Waits for the walk between two named ends to be on screen, with its steps. */
export async function seeWalk(page, from, to) {
  for (const name of [`From ${from}, change`, `To ${to}, change`, /^Step 1:/]) {
    await page.getByRole("button", { name, exact: true }).waitFor();
  }
}
