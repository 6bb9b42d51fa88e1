import { renderDesign } from './support/cpuRenderer';
import { compareImages } from './support/pixels';
import {
  listStoredDesigns,
  readReferenceRender,
  readStoredDesign,
} from './support/storedDesigns';

// A failure means that designs which people have saved would change their look.

async function compareWithReference(name) {
  const reference = await readReferenceRender(name);
  const size = { width: reference.width, height: reference.height };
  return compareImages(
    renderDesign(readStoredDesign(name), { size }),
    reference,
  );
}

it.each(listStoredDesigns('.'))(
  'the stored design %s matches its reference render',
  async name => {
    const difference = await compareWithReference(name);
    // The references come from WebGL, where a rare noise value wraps differently.
    expect(difference.shareWithinOneLevel).toBeGreaterThan(0.99);
    expect(difference.mean).toBeLessThan(0.6);
  },
);

it.each(listStoredDesigns('version1'))(
  '%s is within a mean of 5 levels of its render by version 1.0',
  async name => {
    expect((await compareWithReference(name)).mean).toBeLessThanOrEqual(5);
  },
);
