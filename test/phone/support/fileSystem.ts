/** In-memory stand-in for the part of expo-file-system that the adapters use. */
export const contentsByUri = new Map<string, Buffer>();

class Entry {
  readonly uri: string;

  constructor(...segments: (string | Entry)[]) {
    this.uri = segments
      .map(segment => (segment instanceof Entry ? segment.uri : segment))
      .join('/');
  }
}

export class Directory extends Entry {
  get exists() {
    return this.listFileUris().length > 0;
  }

  create() {}

  delete() {
    this.listFileUris().forEach(uri => contentsByUri.delete(uri));
  }

  private listFileUris() {
    return [...contentsByUri.keys()].filter(uri =>
      uri.startsWith(`${this.uri}/`),
    );
  }
}

export class File extends Entry {
  get size() {
    return contentsByUri.get(this.uri)?.length ?? 0;
  }

  write(text: string, options?: { encoding: 'base64' }) {
    contentsByUri.set(this.uri, Buffer.from(text, options?.encoding));
  }

  async move(target: File) {
    const contents = contentsByUri.get(this.uri);
    if (!contents) {
      throw new Error(`No file at ${this.uri}`);
    }
    contentsByUri.delete(this.uri);
    contentsByUri.set(target.uri, contents);
  }
}

export const Paths = { cache: new Directory('file:///cache') };
