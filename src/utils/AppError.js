/**
 * An expected failure. `kind` selects the message under `errors` in the
 * translations. It never wraps the underlying error, because axios errors carry
 * the request headers and therefore the credentials.
 */
export default class AppError extends Error {
  constructor(kind, details = {}) {
    super(`kind=${kind} details=${JSON.stringify(details)}`);
    this.name = 'AppError';
    this.kind = kind;
    this.details = details;
  }
}
