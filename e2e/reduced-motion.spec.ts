import type { Device } from './support/Device';
import { expect, test } from './support/fixtures';

const SAMPLED_FRAME_COUNT = 30;

/** The app reads the preference when it starts. */
async function restartWithMotion(phone: Device): Promise<void> {
  await phone.page.emulateMedia({ reducedMotion: 'no-preference' });
  await phone.restart();
}

/** Opens a list that never loads, and counts its skeleton's distinct opacities. */
async function countSkeletonOpacities(phone: Device): Promise<number> {
  await phone.page.route(/\/products\b/, () => undefined);
  await phone.openTab('market');
  const pulse = phone.getByRole('progressbar', phone.t('states.loading')).last().locator('> *');
  return pulse.evaluate(async (element, frameCount) => {
    const opacities = new Set<string>();
    for (let index = 0; index < frameCount; index += 1) {
      await new Promise(requestAnimationFrame);
      opacities.add(getComputedStyle(element).opacity);
    }
    return opacities.size;
  }, SAMPLED_FRAME_COUNT);
}

/** Lists the CSS animations that run while the privacy notice opens. */
async function listModalAnimations(phone: Device): Promise<string[]> {
  const animationNames = await phone.page.evaluateHandle(() => {
    const names: string[] = [];
    document.addEventListener('animationstart', (event) => names.push(event.animationName));
    return names;
  });
  await phone.pressButton(phone.t('privacy:title'));
  await phone.goBack();
  return animationNames.jsonValue();
}

test('a skeleton pulses by default', async ({ openDevice }) => {
  const phone = await openDevice({ subject: 'farmer-1' });
  await restartWithMotion(phone);

  expect(await countSkeletonOpacities(phone)).toBeGreaterThan(2);
});

test('a skeleton does not pulse when motion is reduced', async ({ openDevice }) => {
  const phone = await openDevice({ subject: 'farmer-1' });

  // The opacity may jump once, from its initial value to its final one.
  expect(await countSkeletonOpacities(phone)).toBeLessThanOrEqual(2);
});

test('a modal slides in by default', async ({ openDevice }) => {
  const phone = await openDevice();
  await restartWithMotion(phone);

  expect(await listModalAnimations(phone)).not.toEqual([]);
});

test('a modal appears at once when motion is reduced', async ({ openDevice }) => {
  const phone = await openDevice();

  expect(await listModalAnimations(phone)).toEqual([]);
});
