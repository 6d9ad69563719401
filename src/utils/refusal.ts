import type { MessageKey, MessageValues } from '../i18n/keys';

/** An error that a rider can act on. It carries the key of its message, so any layer can throw it. */
export class Refusal extends Error {
  readonly key: MessageKey;
  readonly values: MessageValues;

  constructor(key: MessageKey, values: MessageValues = {}, options?: ErrorOptions) {
    super(key, options);
    this.name = 'Refusal';
    this.key = key;
    this.values = values;
  }
}
