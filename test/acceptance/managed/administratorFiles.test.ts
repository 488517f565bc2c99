import { DOMParser, onWarningStopParsing } from '@xmldom/xmldom';
import { parse as parsePlist } from 'plist';
import { LEAST_PRIVILEGE_PERMISSIONS } from '../../../src/auth/entra/registration';
import { MANAGED_KEYS } from '../../../src/config/managedKeys';
import { parseManagedPolicy } from '../../../src/config/parseManagedPolicy';
import { APP_DIRECTORY, readText } from '../../ios/iosFiles';

const CONSTRUCTORS_BY_TYPE = { boolean: Boolean, integer: Number, string: String };

const guideText = readText('docs/mdm.md');
const specification = new DOMParser({ onError: onWarningStopParsing }).parseFromString(
  readText('docs/mdm/appconfig.xml'),
  'text/xml',
);

function listElements(parent, tagName) {
  return Array.from(parent.getElementsByTagName(tagName));
}

const keySpecs = listElements(specification, 'constraint').map((constraint) => ({
  key: constraint.parentNode.getAttribute('keyName'),
  type: constraint.parentNode.tagName,
  min: constraint.getAttribute('min'),
  max: constraint.getAttribute('max'),
  pattern: constraint.getAttribute('pattern'),
  /** The default and the choices. */
  values: listElements(constraint.parentNode, 'value').map(({ textContent }) => textContent),
}));
const typesByKey = Object.fromEntries(keySpecs.map(({ key, type }) => [key, type]));

function getStatus(key, value) {
  return parseManagedPolicy({ [key]: value }).keyReports[0].status;
}

describe('the AppConfig specification', () => {
  test('declares exactly the keys that the parser reads', () => {
    expect(keySpecs.map(({ key }) => key)).toEqual(MANAGED_KEYS);
  });

  test('has a form field for each key', () => {
    const fields = listElements(specification, 'field');

    expect(fields.map((field) => field.getAttribute('keyName'))).toEqual(MANAGED_KEYS);
  });

  test('names the bundle ID of the Xcode project', () => {
    const projectText = readText('ios/RoleActivation.xcodeproj/project.pbxproj');
    const [, expectedBundleId] = /PRODUCT_BUNDLE_IDENTIFIER = "?([\w.-]+)/.exec(projectText);

    expect(listElements(specification, 'bundleId')[0].textContent).toBe(expectedBundleId);
  });

  test.each(
    keySpecs.flatMap(({ key, values }) => [...new Set(values)].map((value) => [key, value])),
  )('offers %s=%s, which the parser applies', (key, value) => {
    expect(getStatus(key, value)).toBe('applied');
  });

  test.each(keySpecs.filter(({ max }) => max))('has the length limit of $key', ({ key, max }) => {
    expect(getStatus(key, 'x'.repeat(Number(max)))).toBe('applied');
    expect(getStatus(key, 'x'.repeat(Number(max) + 1))).toBe('rejected');
  });

  test.each(keySpecs.filter(({ min }) => min))('has the minimum of $key', ({ key, min }) => {
    expect(getStatus(key, Number(min))).toBe('applied');
    expect(getStatus(key, Number(min) - 1)).toBe('rejected');
  });
});

describe.each(['intune.plist', 'jamf.plist'])('%s', (fileName) => {
  // Both consoles take a bare <dict>, and replace the variable before sending it.
  const dictText = readText(`docs/mdm/${fileName}`).replace(
    /\{\{userprincipalname\}\}|\$EMAIL/,
    'admin@contoso.example',
  );
  const config = parsePlist(`<plist>${dictText}</plist>`);

  test('has every key applied', () => {
    expect(parseManagedPolicy(config).keyReports).toMatchObject(
      MANAGED_KEYS.map((key) => ({ key, status: 'applied' })),
    );
  });

  test('uses the types of the specification', () => {
    expect(config).toEqual(
      Object.fromEntries(
        keySpecs.map(({ key, type }) => [key, expect.any(CONSTRUCTORS_BY_TYPE[type])]),
      ),
    );
  });

  test.each(keySpecs.filter(({ pattern }) => pattern))(
    'matches the pattern of $key',
    ({ key, pattern }) => {
      expect(config[key]).toMatch(new RegExp(pattern));
    },
  );
});

describe('the deployment guide', () => {
  const infoPlist = parsePlist(readText(`${APP_DIRECTORY}/Info.plist`));
  const pinnedDomains = infoPlist.NSAppTransportSecurity.NSPinnedDomains;

  test('lists the keys and types of the specification', () => {
    const rows = [...guideText.matchAll(/^\| `(\w+)` +\| (\w+) /gm)];

    expect(Object.fromEntries(rows.map(([, key, type]) => [key, type]))).toEqual(typesByKey);
  });

  test.each([...Object.keys(pinnedDomains), ...LEAST_PRIVILEGE_PERMISSIONS])('names %s', (name) => {
    expect(guideText).toContain(`\`${name}\``);
  });

  test('lists exactly the pins in Info.plist', () => {
    const expectedPins = Object.values(pinnedDomains)
      .flatMap((domain) => domain.NSPinnedCAIdentities)
      .map((identity) => identity['SPKI-SHA256-BASE64']);

    expect(new Set(guideText.match(/[\w+/]{43}=/g))).toEqual(new Set(expectedPins));
  });
});
