// The phone's documents, as strict as a phone: a write needs its folder, a folder is not made twice, a move onto a
// folder nests inside it, and a write or delete that is interrupted leaves part of its work.

/** `entries` maps a path to its bytes, or to null for a folder. `before` runs ahead of each step, and may throw. */
export const disk = {
  reset: () => Object.assign(disk, { entries: new Map([["", null]]), root: "file:///app-1/Documents", before() {} }),
  folders: () => childrenOf("/guide").map(nameOf),
  bytesAt: uri => disk.entries.get(pathOf(uri)),
};

const nameOf = path => path.slice(path.lastIndexOf("/") + 1);
const parentOf = path => path.slice(0, path.lastIndexOf("/"));
const below = folder => [...disk.entries.keys()].filter(path => path.startsWith(`${folder}/`));
const childrenOf = folder => below(folder).filter(path => parentOf(path) === folder);
const isFolder = path => disk.entries.get(path) === null;

function must(holds, complaint) {
  if (!holds) throw new Error(complaint);
}

function pathOf(uri) {
  must(uri.startsWith(disk.root) && !uri.includes("/.."), `${uri} is outside the app's documents`);
  return uri.slice(disk.root.length);
}

class Entry {
  constructor(...parts) {
    this.uri = parts.map(part => part.uri ?? part).join("/");
    this.path = pathOf(this.uri);
    this.name = nameOf(this.path);
  }

  delete() {
    must(this.exists, `${this.path} does not exist`);
    for (const path of [...below(this.path), this.path]) {
      disk.before("delete", path);
      disk.entries.delete(path);
    }
  }
}

export class File extends Entry {
  get exists() {
    return Boolean(disk.entries.get(this.path));
  }

  get size() {
    return disk.entries.get(this.path)?.length ?? 0;
  }

  async bytes() {
    disk.before("read", this.path);
    must(this.exists, `${this.path} does not exist`);
    return disk.entries.get(this.path).slice();
  }

  write(data) {
    disk.before("create", this.path);
    must(isFolder(parentOf(this.path)), `${this.path} has no folder`);
    const bytes = new Uint8Array(Buffer.from(data));
    disk.entries.set(this.path, bytes.slice(0, bytes.length / 2));
    disk.before("write", this.path);
    disk.entries.set(this.path, bytes);
  }
}

export class Directory extends Entry {
  get exists() {
    return isFolder(this.path);
  }

  create({ intermediates, idempotent } = {}) {
    disk.before("create", this.path);
    must(idempotent || !this.exists, `${this.path} already exists`);
    if (intermediates) disk.entries.set(parentOf(this.path), null);
    must(isFolder(parentOf(this.path)), `${this.path} has no parent`);
    disk.entries.set(this.path, null);
  }

  list() {
    disk.before("list", this.path);
    must(this.exists, `${this.path} does not exist`);
    return childrenOf(this.path).map(path => new (isFolder(path) ? Directory : File)(disk.root + path));
  }

  async move(destination) {
    disk.before("move", this.path);
    must(this.exists, `${this.path} does not exist`);
    const target = destination.exists ? `${destination.path}/${this.name}` : destination.path;
    for (const path of [this.path, ...below(this.path)]) {
      disk.entries.set(target + path.slice(this.path.length), disk.entries.get(path));
      disk.entries.delete(path);
    }
  }
}

export const Paths = {
  get document() {
    return new Directory(disk.root);
  },
};
