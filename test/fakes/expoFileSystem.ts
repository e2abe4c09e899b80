import { Buffer } from 'node:buffer';

/** File contents and directories by URI. */
export const fileContents = new Map();
export const directoryUris = new Set();

export const Paths = { cache: 'file:///cache' };

function joinUri(segments) {
  return segments.map((segment) => segment.uri ?? segment).join('/');
}

export class File {
  constructor(...segments) {
    this.uri = joinUri(segments);
  }

  get size() {
    return Buffer.byteLength(fileContents.get(this.uri));
  }

  async bytes() {
    return Buffer.from(fileContents.get(this.uri));
  }

  write(text) {
    if (!directoryUris.has(this.uri.replace(/\/[^/]+$/, ''))) {
      throw new Error(`Parent directory does not exist: uri=${this.uri}`);
    }
    fileContents.set(this.uri, text);
  }

  async move(destination, { overwrite = false } = {}) {
    if (fileContents.has(destination.uri) && !overwrite) {
      throw new Error(`Destination exists: uri=${destination.uri}`);
    }
    destination.write(fileContents.get(this.uri));
    this.delete();
  }

  delete() {
    fileContents.delete(this.uri);
  }
}

export class Directory {
  static pickDirectoryAsync = jest.fn();

  constructor(...segments) {
    this.uri = joinUri(segments);
  }

  get exists() {
    return directoryUris.has(this.uri);
  }

  create({ idempotent = false } = {}) {
    if (this.exists && !idempotent) {
      throw new Error(`Directory exists: uri=${this.uri}`);
    }
    directoryUris.add(this.uri);
  }

  createFile(name) {
    return new File(this, name);
  }

  delete() {
    if (!directoryUris.delete(this.uri)) {
      throw new Error(`Directory does not exist: uri=${this.uri}`);
    }
    [...fileContents.keys()]
      .filter((uri) => uri.startsWith(`${this.uri}/`))
      .forEach((uri) => fileContents.delete(uri));
  }
}

export function addCachedFile(directoryName, text) {
  const uri = `file:///cache/${directoryName}/generated-name`;
  directoryUris.add(`file:///cache/${directoryName}`);
  fileContents.set(uri, text);
  return uri;
}

export function clearFileSystem() {
  fileContents.clear();
  directoryUris.clear();
}
