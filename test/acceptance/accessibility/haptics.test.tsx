import { buildActivatedSeed } from '../../builders';
import { renderApp } from '../../renderApp';
import { deactivateAll, openActivateSheet, pressButton, selectSegment } from '../../userActions';

const ROLES = [
  buildActivatedSeed('Exchange Administrator'),
  buildActivatedSeed('User Administrator'),
  { name: 'Global Reader' },
];

let app;

beforeEach(async () => {
  app = await renderApp({ roles: ROLES });
});

test('changing the segment plays the selection haptic', async () => {
  await selectSegment('Eligible');

  expect(app.device.hapticFeedbacks).toEqual(['selection']);
});

test('a partly refused Deactivate all plays the warning haptic', async () => {
  app.cloud.addFault({ bodyIncludes: 'selfDeactivate', count: 1, response: { status: 403 } });

  await deactivateAll();

  expect(app.device.hapticFeedbacks).toEqual(['warning']);
});

describe('in the Activate sheet', () => {
  beforeEach(async () => {
    await openActivateSheet('Global Reader');
    app.device.hapticFeedbacks.length = 0;
  });

  test('the stepper plays the selection haptic', async () => {
    await pressButton('Increase duration');

    expect(app.device.hapticFeedbacks).toEqual(['selection']);
  });

  test('an invalid form plays the error haptic', async () => {
    await pressButton('Activate');

    expect(app.device.hapticFeedbacks).toEqual(['error']);
  });

  test('an invalid preset plays the error haptic', async () => {
    await pressButton('Save as preset');

    await pressButton('Save preset');

    expect(app.device.hapticFeedbacks).toEqual(['error']);
  });
});
