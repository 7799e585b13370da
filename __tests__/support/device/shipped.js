// Stands in for what `campus-guide embed` writes, so that tests do not depend on which campus is embedded.

export let content;
export let images;

export function ship(edition) {
  ({ content, images } = edition);
}
