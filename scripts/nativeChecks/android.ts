import assert from 'node:assert/strict';
import { readFileSync } from 'node:fs';
import { basename, dirname, parse } from 'node:path';
import { describe, test } from 'node:test';

import { displayName, name as moduleName } from '../../app.json';
import {
  FONT_DIRECTORY,
  FONT_NAMES,
  LINK_SCHEME,
  listCaptures,
  listFiles,
  parseXml,
  readAdapterSource,
  readText,
  TEMPLATE_NAME,
} from './project';

const MAIN_DIRECTORY = 'android/app/src/main';
const MANIFEST_PATH = `${MAIN_DIRECTORY}/AndroidManifest.xml`;
const GRADLE_PATH = 'android/app/build.gradle';
/** Needed although no adapter names them. */
const IMPLICIT_PERMISSIONS = [
  'ACCESS_NETWORK_STATE',
  'INTERNET',
  'POST_NOTIFICATIONS',
];

type Attributes = Record<string, string>;
interface Manifest {
  'uses-permission': Attributes[];
  application: Attributes & {
    activity: Attributes & { 'intent-filter': { data?: Attributes }[] };
  };
}

/** Returns the references, such as `color/accent`, that the resource file defines. */
function listDefinedResources(path: string): string[] {
  const [type] = basename(dirname(path)).split('-');
  return type === 'values'
    ? Array.from(
        readText(path).matchAll(/<(\w+) name="(\w+)"/g),
        match => `${match[1]}/${match[2]}`,
      )
    : [`${type}/${parse(path).name}`];
}

function readClassSource(relativeClassName: string): string {
  const [namespace] = listCaptures(readText(GRADLE_PATH), /namespace "(.+)"/g);
  const classPath = (namespace + relativeClassName).replaceAll('.', '/');
  return readText(`${MAIN_DIRECTORY}/java/${classPath}.kt`);
}

describe('Android project', () => {
  const { manifest } = parseXml<{ manifest: Manifest }>(MANIFEST_PATH);
  const { application } = manifest;
  const xmlPaths = listFiles(MAIN_DIRECTORY).filter(path =>
    path.endsWith('.xml'),
  );

  test('has well-formed XML', () => {
    for (const path of xmlPaths) {
      assert.doesNotThrow(() => parseXml(path), path);
    }
  });

  test('references only resources that exist', () => {
    const definedResources = listFiles(`${MAIN_DIRECTORY}/res`).flatMap(
      listDefinedResources,
    );
    const references = [
      // AppCompat defines the abc_ resources.
      ...listCaptures(
        xmlPaths.map(readText).join(),
        /[">]@(\w+\/(?!abc_)\w+)/g,
      ),
      ...listCaptures(readAdapterSource(), /smallIcon: '(\w+)'/g).map(
        name => `drawable/${name}`,
      ),
    ];
    assert.deepEqual(
      references.filter(reference => !definedResources.includes(reference)),
      [],
    );
  });

  test('names only classes that exist', () => {
    for (const { 'android:name': className } of [
      application,
      application.activity,
    ]) {
      assert.ok(
        readClassSource(className).includes(`class ${className.slice(1)} `),
        className,
      );
    }
  });

  test('declares exactly the permissions that the code uses', () => {
    const declared = manifest['uses-permission']
      .filter(permission => permission['tools:node'] !== 'remove')
      .map(permission =>
        permission['android:name'].replace('android.permission.', ''),
      );
    const requested = listCaptures(
      readAdapterSource(),
      /PERMISSIONS\.ANDROID\.(\w+)/g,
    );
    assert.deepEqual(
      declared.sort(),
      [...IMPLICIT_PERMISSIONS, ...requested].sort(),
    );
  });

  test('leaves plain HTTP to the placeholder that is true only in debug builds', () => {
    assert.equal(
      application['android:usesCleartextTraffic'],
      '${usesCleartextTraffic}',
    );
  });

  test('has a current copy of each font', () => {
    for (const name of FONT_NAMES) {
      const copy = readFileSync(`${MAIN_DIRECTORY}/assets/fonts/${name}`);
      assert.ok(copy.equals(readFileSync(`${FONT_DIRECTORY}/${name}`)), name);
    }
  });

  test('uses the name and link scheme of the app', () => {
    const { activity } = application;
    assert.ok(
      readText(`${MAIN_DIRECTORY}/res/values/strings.xml`).includes(
        `>${displayName}<`,
      ),
    );
    assert.ok(
      readClassSource(activity['android:name']).includes(`= "${moduleName}"`),
    );
    assert.ok(
      activity['intent-filter'].some(
        ({ data }) => data?.['android:scheme'] === LINK_SCHEME,
      ),
    );
  });

  test('keeps no name from the template', () => {
    const paths = [
      'android/settings.gradle',
      GRADLE_PATH,
      ...listFiles(MAIN_DIRECTORY),
    ];
    assert.deepEqual(
      paths.filter(path => TEMPLATE_NAME.test(path + readText(path))),
      [],
    );
  });
});
