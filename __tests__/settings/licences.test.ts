import { readdirSync, readFileSync } from 'node:fs';
import { dependencies } from '../../package.json';
import notices from '../../src/components/settings/licenceNotices.json';
import texts from '../../src/components/settings/licenceTexts.json';

const credited = notices.flatMap(notice =>
  notice.packages.map(name => [name, notice]),
);

const read = (name, file) =>
  readFileSync(`node_modules/${name}/${file}`, 'utf8');

const licenceFiles = name =>
  readdirSync(`node_modules/${name}`).filter(file => /^licen[cs]e/i.test(file));

it('credits every dependency of the app, and no other package', () => {
  expect(credited.map(([name]) => name).sort()).toEqual(
    Object.keys(dependencies).sort(),
  );
});

it.each(credited)('gives %s the licence it declares', (name, notice) => {
  const { license } = JSON.parse(read(name, 'package.json'));

  expect(license.split(' AND ')).toContain(notice.licence);
});

it.each(credited.filter(([name]) => licenceFiles(name).length > 0))(
  'quotes the copyright line of %s',
  (name, notice) => {
    const own = licenceFiles(name)
      .map(file => read(name, file))
      .join();

    expect(notice.copyright.filter(line => own.includes(line))).not.toEqual([]);
  },
);

it('holds the text of every licence it names', () => {
  expect(new Set(Object.keys(texts))).toEqual(
    new Set(notices.map(notice => notice.licence)),
  );
});
