import { screen } from '@testing-library/react-native';
import { AccessibilityInfo, Animated, Dimensions, LayoutAnimation } from 'react-native';
import { renderApp } from '../../renderApp';
import { advanceTime, getButton, selectSegment } from '../../userActions';
import { buildActivatedSeed } from '../../builders';

afterEach(() => jest.restoreAllMocks());

describe.each([
  { isMotionReduced: false, expectsAnimation: true },
  { isMotionReduced: true, expectsAnimation: false },
])('when Reduce Motion is $isMotionReduced', ({ isMotionReduced, expectsAnimation }) => {
  beforeEach(async () => {
    AccessibilityInfo.isReduceMotionEnabled.mockResolvedValue(isMotionReduced);
    await renderApp({ roles: [buildActivatedSeed('Global Reader', { remainingSeconds: 5 })] });
  });

  test(`the segment indicator ${expectsAnimation ? 'slides' : 'jumps'}`, async () => {
    const startTiming = jest.spyOn(Animated, 'timing');

    await selectSegment('Eligible');

    const [, { duration }] = startTiming.mock.lastCall;
    expect(duration > 0).toBe(expectsAnimation);
  });

  test(`an expired card leaves ${expectsAnimation ? 'with' : 'without'} an animation`, async () => {
    const configureAnimation = jest.spyOn(LayoutAnimation, 'configureNext');

    await advanceTime(10_000);

    expect(screen.getByText('No roles active')).toBeVisible();
    expect(configureAnimation.mock.calls.length > 0).toBe(expectsAnimation);
  });
});

test.each([
  [1, 'row'],
  [1.35, 'column'],
])('at text scale %d, a role and its button form a %s', async (fontScale, expectedDirection) => {
  Dimensions.set({ window: { ...Dimensions.get('window'), fontScale } });

  await renderApp();

  expect(getButton(/^Activate Global Reader/).parent).toHaveStyle({
    flexDirection: expectedDirection,
  });
});
