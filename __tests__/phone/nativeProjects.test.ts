// Mistakes that a native build lets through, to surface on a phone or at the store.
import { existsSync, readdirSync, readFileSync } from 'node:fs';
import { basename } from 'node:path';
import { version } from '../../package.json';

const read = path => readFileSync(path, 'utf8');
const allOf = (pattern, text) => [...text.matchAll(pattern)].map(hit => hit[1]);

describe('the Android project', () => {
  const gradle = read('android/app/build.gradle');
  const manifest = variant =>
    read(`android/app/src/${variant}/AndroidManifest.xml`);

  it("has the app's version", () => {
    expect(allOf(/versionName "(.*)"/g, gradle)).toEqual([version]);
  });

  it('asks for the microphone and nothing else', () => {
    const asked = /<uses-permission\s+android:name="android.permission.(\w+)"/g;

    expect(allOf(asked, manifest('main'))).toEqual(['RECORD_AUDIO']);
  });

  it('lets no library put a release on the internet', () => {
    expect(manifest('release')).toMatch(/INTERNET"\s+tools:node="remove"/);
  });

  it('never signs a release with the debug key', () => {
    expect(allOf(/signingConfigs\.(\w+)/g, gradle)).toEqual(['release']);
  });
});

describe('the Xcode project', () => {
  const project = read('ios/Zunzun.xcodeproj/project.pbxproj');
  const infoPlist = read('ios/Zunzun/Info.plist');
  const builtIn = phase =>
    allOf(new RegExp(`(\\S+) in ${phase} \\*/,`, 'g'), project).sort();

  it("has the app's version in Debug and Release", () => {
    const versions = allOf(/MARKETING_VERSION = (.*);/g, project);

    expect(versions).toEqual([version, version]);
  });

  it('compiles every source file', () => {
    const sources = readdirSync('ios/Zunzun', { recursive: true })
      .filter(path => /\.(mm|swift)$/.test(path))
      .map(path => basename(path));

    expect(builtIn('Sources')).toEqual(sources.sort());
  });

  it('ships the privacy manifest', () => {
    expect(builtIn('Resources')).toContain('PrivacyInfo.xcprivacy');
  });

  it('registers the fonts that it ships', () => {
    const fonts = builtIn('Resources').filter(name => name.endsWith('.ttf'));

    expect(allOf(/<string>(.*\.ttf)</g, infoPlist)).toEqual(fonts);
  });

  it('finds its three fonts in the npm package', () => {
    const [folder] = allOf(/path = "(.*figtree)";/g, project);
    const fonts = allOf(/path = "?(\S+\.ttf)/g, project);

    const found = fonts.filter(font => existsSync(`ios/${folder}/${font}`));
    expect(found).toHaveLength(3);
  });

  it.each(['en', 'es'])('has every permission prompt in %s', language => {
    const strings = read(`ios/Zunzun/${language}.lproj/InfoPlist.strings`);
    const prompts = /(NS\w+UsageDescription)/g;

    expect(allOf(prompts, strings)).toEqual(allOf(prompts, infoPlist));
  });

  it('declares exactly the StoreKit selectors that Swift exports', () => {
    const header = read('ios/Zunzun/Store/ZZStoreKit.h');
    const swift = read('ios/Zunzun/Store/ZZStoreKit.swift');
    const declared = allOf(/^- (.*);/gm, header).map(method =>
      allOf(/(\w+:)/g, method).join(''),
    );

    expect(declared).toEqual(allOf(/@objc\((\S+:)\)/g, swift));
  });

  it('has an icon with no alpha channel, as the App Store demands', () => {
    const [colourTypeByte, opaqueRgb] = [25, 2];
    const icon = 'ios/Zunzun/Images.xcassets/AppIcon.appiconset/AppIcon.png';

    expect(readFileSync(icon)[colourTypeByte]).toBe(opaqueRgb);
  });
});
