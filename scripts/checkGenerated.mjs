// Holds what .ci/native has generated, in the folder given, against our own files.
import assert from 'node:assert/strict';
import { readFileSync } from 'node:fs';
import { join, relative } from 'node:path';
import { it } from 'node:test';

const KOTLIN = 'android/app/src/main/java/app/zunzun/sketchpad';
const JAVA_SPECS =
  'android/app/build/generated/source/codegen/java/com/facebook/fbreact/specs';
const IOS_SPECS = 'build/generated/ios/ReactCodegen';
const IOS_MODULES = {
  UsbMidi: 'ios/Zunzun/Midi/ZZUsbMidi.mm',
  AppStore: 'ios/Zunzun/Store/ZZAppStore.mm',
};

const read = path => readFileSync(path, 'utf8');
const generated = path => read(join(process.argv[2], path));
const oneLine = code => code.replace(/\s+/g, ' ');

function assertHoldsAll(code, fragments) {
  assert.notEqual(fragments.length, 0);
  const missing = fragments.filter(part => !oneLine(code).includes(part));
  assert.deepEqual(missing, []);
}

/** `double portId, Promise promise` becomes `portId: Double, promise: Promise`. */
const kotlinParameters = java =>
  java.replace(
    /(\w)(\w*) (\w+)/g,
    (_, initial, rest, name) => `${name}: ${initial.toUpperCase()}${rest}`,
  );

for (const platform of ['android', 'ios']) {
  it(`keeps dev/ and test/ out of the ${platform} release`, () => {
    const { sections } = JSON.parse(generated(`${platform}.js.map`));
    const paths = sections
      .flatMap(section => section.map.sources)
      .map(source => relative('.', source));
    const strays = paths.filter(path => /^(dev|test|__tests__)\//.test(path));

    assert.ok(paths.includes('src/phone/phoneServices.ts'));
    assert.deepEqual(strays, []);
  });

  it(`links every library with native code on ${platform}`, () => {
    const linked = JSON.parse(generated('autolinking.json')).dependencies;
    const names = Object.keys(JSON.parse(read('package.json')).dependencies);
    const native = names.filter(
      name =>
        name !== 'react-native' &&
        read(`node_modules/${name}/package.json`).includes('"codegenConfig"'),
    );
    const unlinked = native.filter(name => !linked[name]?.platforms[platform]);

    assert.ok(native.includes('react-native-audio-api'));
    assert.deepEqual(unlinked, []);
  });
}

it('implements every method of the UsbMidi spec in Kotlin', () => {
  const spec = generated(`${JAVA_SPECS}/NativeUsbMidiSpec.java`);
  const overrides = [...spec.matchAll(/abstract \w+ (\w+)\((.*)\);/g)].map(
    ([, name, java]) => `override fun ${name}(${kotlinParameters(java)})`,
  );

  assertHoldsAll(read(`${KOTLIN}/midi/UsbMidiModule.kt`), overrides);
});

for (const [name, path] of Object.entries(IOS_MODULES)) {
  it(`implements every method of the ${name} spec in Objective-C++`, () => {
    const specs = oneLine(generated(`${IOS_SPECS}/ZunzunSpecs/ZunzunSpecs.h`));
    const [protocol] = specs.match(`@protocol Native${name}Spec .*?@end`);

    assertHoldsAll(read(path), protocol.match(/- \([^;]+/g));
  });

  it(`tells iOS which class provides ${name}`, () => {
    const providers = generated(`${IOS_SPECS}/RCTModuleProviders.mm`);

    assertHoldsAll(providers, [`@"${name}": @"ZZ${name}"`]);
  });
}
