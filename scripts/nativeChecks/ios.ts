import assert from 'node:assert/strict';
import { existsSync } from 'node:fs';
import { basename, dirname, join } from 'node:path';
import { describe, test } from 'node:test';
import plist from '@expo/plist';
import sharp from 'sharp';
import * as xcode from 'xcode';

import { LANGUAGES } from '@contract/enums';
import { displayName, name as moduleName } from '../../app.json';
import {
  FONT_NAMES,
  LINK_SCHEME,
  listCaptures,
  listFiles,
  parseXml,
  readAdapterSource,
  readText,
  TEMPLATE_NAME,
} from './project';

const PROJECT_PATH = 'ios/FullNine.xcodeproj/project.pbxproj';
const APP_DIRECTORY = 'ios/FullNine';

/** The Podfile handler and usage descriptions that each request of the adapters needs. */
const REQUIREMENTS: Record<string, { handler?: string; usageKeys: string[] }> =
  {
    'PERMISSIONS.IOS.CALENDARS': {
      handler: 'Calendars',
      usageKeys: [
        'NSCalendarsUsageDescription',
        'NSCalendarsFullAccessUsageDescription',
      ],
    },
    'PERMISSIONS.IOS.CAMERA': {
      handler: 'Camera',
      usageKeys: ['NSCameraUsageDescription', 'NSMicrophoneUsageDescription'],
    },
    'PERMISSIONS.IOS.LOCATION_WHEN_IN_USE': {
      handler: 'LocationWhenInUse',
      usageKeys: ['NSLocationWhenInUseUsageDescription'],
    },
    requestNotifications: { handler: 'Notifications', usageKeys: [] },
    launchImageLibrary: { usageKeys: ['NSPhotoLibraryUsageDescription'] },
    shareViewImage: { usageKeys: ['NSPhotoLibraryAddUsageDescription'] },
  };

function listRequirements(): (typeof REQUIREMENTS)[string][] {
  return listCaptures(
    readAdapterSource(),
    /(PERMISSIONS\.IOS\.\w+|requestNotifications|launchImageLibrary|shareViewImage)/g,
  ).map(
    request =>
      REQUIREMENTS[request] ?? assert.fail(`REQUIREMENTS lacks ${request}`),
  );
}

function removeQuotes(value: string): string {
  return value.replaceAll('"', '');
}

describe('iOS project', () => {
  const { objects } = xcode.project(PROJECT_PATH).parseSync().hash.project;
  const info = plist.parse(readText(`${APP_DIRECTORY}/Info.plist`));
  const usageKeys = Object.keys(info)
    .filter(key => key.endsWith('UsageDescription'))
    .sort();

  test('references only objects that it defines', () => {
    const definedIds = Object.values(objects).flatMap(Object.keys);
    const ids = listCaptures(readText(PROJECT_PATH), /\b([\dA-F]{24})\b/g);
    assert.deepEqual(
      ids.filter(id => !definedIds.includes(id)),
      [],
    );
  });

  test('references only files that exist', () => {
    const paths = Object.values(objects.PBXFileReference)
      .filter(reference => reference.sourceTree === '"<group>"')
      .map(reference => join('ios', removeQuotes(reference.path)))
      // `pod install` generates these.
      .filter(path => !path.includes('Target Support Files'));
    assert.ok(paths.includes(`${APP_DIRECTORY}/AppDelegate.swift`));
    assert.deepEqual(
      paths.filter(path => !existsSync(path)),
      [],
    );
  });

  test('bundles the fonts, the translations and the privacy manifest', () => {
    const [phase] = Object.values(objects.PBXResourcesBuildPhase);
    const bundledNames = phase.files
      .map(
        file =>
          objects.PBXFileReference[objects.PBXBuildFile[file.value].fileRef],
      )
      .map(reference => basename(removeQuotes(reference.path)));
    const expectedNames = [
      ...FONT_NAMES,
      'InfoPlist.xcstrings',
      'PrivacyInfo.xcprivacy',
    ];
    assert.deepEqual(
      expectedNames.filter(name => !bundledNames.includes(name)),
      [],
    );
    assert.deepEqual([...info.UIAppFonts].sort(), FONT_NAMES);
  });

  test('links exactly the permission handlers that the code uses', () => {
    const [handlers] = listCaptures(
      readText('ios/Podfile'),
      /setup_permissions\(%w\[(.*)\]\)/g,
    );
    assert.deepEqual(
      handlers.split(' ').sort(),
      listRequirements()
        .flatMap(({ handler }) => handler ?? [])
        .sort(),
    );
  });

  test('describes exactly the permissions that the code uses', () => {
    assert.deepEqual(
      usageKeys,
      listRequirements()
        .flatMap(requirement => requirement.usageKeys)
        .sort(),
    );
  });

  test('translates each usage description', () => {
    const { strings } = JSON.parse(
      readText(`${APP_DIRECTORY}/InfoPlist.xcstrings`),
    );
    for (const key of usageKeys) {
      assert.deepEqual(Object.keys(strings[key].localizations), LANGUAGES);
      assert.equal(strings[key].localizations.en.stringUnit.value, info[key]);
    }
  });

  test('allows no plain HTTP in a release build', () => {
    assert.deepEqual(
      { ...info.NSAppTransportSecurity },
      { NSAllowsArbitraryLoads: false, NSAllowsLocalNetworking: false },
    );
  });

  test('declares collected data and no tracking', () => {
    const manifest = plist.parse(
      readText(`${APP_DIRECTORY}/PrivacyInfo.xcprivacy`),
    );
    assert.equal(manifest.NSPrivacyTracking, false);
    assert.ok(manifest.NSPrivacyCollectedDataTypes.length > 0);
  });

  test('has every image that the asset catalog and the launch screen name', () => {
    const storyboard = parseXml<{
      document: { resources: { image: { name: string } } };
    }>(`${APP_DIRECTORY}/LaunchScreen.storyboard`);
    for (const setName of [
      'AppIcon.appiconset',
      `${storyboard.document.resources.image.name}.imageset`,
    ]) {
      const contentsPath = `${APP_DIRECTORY}/Images.xcassets/${setName}/Contents.json`;
      for (const { filename } of JSON.parse(readText(contentsPath)).images) {
        assert.ok(existsSync(join(dirname(contentsPath), filename)), filename);
      }
    }
  });

  test('has an opaque 1024-pixel icon, as the App Store requires', async () => {
    const { width, height, hasAlpha } = await sharp(
      `${APP_DIRECTORY}/Images.xcassets/AppIcon.appiconset/icon.png`,
    ).metadata();
    assert.deepEqual([width, height, hasAlpha], [1024, 1024, false]);
  });

  test('uses the name and link scheme of the app', () => {
    assert.equal(info.CFBundleDisplayName, displayName);
    assert.deepEqual(info.CFBundleURLTypes[0].CFBundleURLSchemes, [
      LINK_SCHEME,
    ]);
    assert.ok(
      readText(`${APP_DIRECTORY}/AppDelegate.swift`).includes(
        `ModuleName = "${moduleName}"`,
      ),
    );
  });

  test('keeps no name from the template', () => {
    const paths = [
      'ios/Podfile',
      ...[APP_DIRECTORY, dirname(PROJECT_PATH)].flatMap(listFiles),
    ];
    assert.deepEqual(
      paths.filter(path => TEMPLATE_NAME.test(path + readText(path))),
      [],
    );
  });
});
