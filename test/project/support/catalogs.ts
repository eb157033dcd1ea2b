export interface Catalog {
  [name: string]: string | Catalog;
}

export interface Message {
  /** The key that code passes to `t`, without a plural suffix. */
  key: string;
  pluralForm: string | undefined;
  text: string;
}

const PLURAL_SUFFIX = /_(zero|one|two|few|many|other)$/;
const PLACEHOLDER = /{{.+?}}/g;

export function listMessages(catalog: Catalog, keyPrefix = ''): Message[] {
  return Object.entries(catalog).flatMap(([name, value]) =>
    typeof value === 'string'
      ? {
          key: keyPrefix + name.replace(PLURAL_SUFFIX, ''),
          pluralForm: name.match(PLURAL_SUFFIX)?.[1],
          text: value,
        }
      : listMessages(value, `${keyPrefix}${name}.`),
  );
}

/** The key as the catalog spells it, with its plural suffix. */
export function getFullKey({ key, pluralForm }: Message): string {
  return pluralForm ? `${key}_${pluralForm}` : key;
}

export function listPlaceholders({ text }: Message): string[] {
  return [...new Set(text.match(PLACEHOLDER))].sort();
}
