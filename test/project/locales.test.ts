import { describe, expect, test } from 'vitest';

import contractEnglish from '@contract/locales/en';
import contractSpanish from '@contract/locales/es';
import serverEnglish from '../../server/locales/en';
import serverSpanish from '../../server/locales/es';
import appEnglish from '../../src/locales/en';
import appSpanish from '../../src/locales/es';
import {
  type Catalog,
  getFullKey,
  listMessages,
  listPlaceholders,
  type Message,
} from './support/catalogs';
import {
  findUnmatchedTemplates,
  findUnusedKeys,
  listKeyTemplates,
} from './support/keyUsage';

const CATALOGS = [
  {
    name: 'app',
    english: listOwnMessages(appEnglish),
    spanish: listOwnMessages(appSpanish),
    sourceDirectories: ['src'],
  },
  {
    name: 'server',
    english: listOwnMessages(serverEnglish),
    spanish: listOwnMessages(serverSpanish),
    sourceDirectories: ['server'],
  },
  {
    name: 'contract',
    english: listMessages(contractEnglish),
    spanish: listMessages(contractSpanish),
    sourceDirectories: ['contract', 'server', 'src'],
  },
];

/** Omits the contract's namespaces, which the app's and the server's catalogs include. */
function listOwnMessages(catalog: Catalog) {
  return listMessages(catalog).filter(
    ({ key }) => !(key.split('.')[0] in contractEnglish),
  );
}

function indexPlaceholders(messages: Message[]) {
  return Object.fromEntries(
    messages.map(message => [getFullKey(message), listPlaceholders(message)]),
  );
}

function findMissingPluralForms(messages: Message[]) {
  const fullKeys = messages.map(getFullKey);
  return messages
    .filter(message => message.pluralForm)
    .flatMap(({ key }) => [`${key}_one`, `${key}_other`])
    .filter(fullKey => !fullKeys.includes(fullKey));
}

describe.each(CATALOGS)(
  'the $name catalog',
  ({ english, spanish, sourceDirectories }) => {
    test('has the same keys in English and Spanish', () => {
      expect(spanish.map(getFullKey).sort()).toEqual(
        english.map(getFullKey).sort(),
      );
    });

    test('has a singular and a plural form of each counted string', () => {
      expect(findMissingPluralForms(english)).toEqual([]);
      expect(findMissingPluralForms(spanish)).toEqual([]);
    });

    test('has no empty string', () => {
      const messages = [...english, ...spanish];

      expect(messages.filter(({ text }) => text.trim() === '')).toEqual([]);
    });

    test('has the same placeholders in English and Spanish', () => {
      expect(indexPlaceholders(spanish)).toEqual(indexPlaceholders(english));
    });

    test('has no unused string', () => {
      const keys = english.map(message => message.key);
      const templates = listKeyTemplates(sourceDirectories);

      expect(findUnusedKeys(keys, templates)).toEqual([]);
    });
  },
);

// The compiler checks the keys that code passes to `t`, but a schema's message is any string.
test('every validation message of a schema is in the catalog', () => {
  const keys = listMessages(contractEnglish).map(message => message.key);
  const templates = listKeyTemplates(['contract', 'server', 'src']).filter(
    template => template.startsWith('validation.'),
  );

  expect(findUnmatchedTemplates(keys, templates)).toEqual([]);
});

test('a key that no source file names is reported as unused', () => {
  const keys = ['common.born', 'labels.sport.baseball', 'common.unreferenced'];

  expect(findUnusedKeys(keys, listKeyTemplates(['src/utils']))).toEqual([
    'common.unreferenced',
  ]);
});
