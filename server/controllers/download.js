/** An answer that is a file: on disk at `path`, or a `body` (a Buffer or a stream). A `name` offers it for saving. */
export class Download {
  constructor({ type, name, path, body }) {
    Object.assign(this, { type, name, path, body });
  }
}
