import { parseHexColor } from '../../src/color/hex';
import { sampleMeshColors } from '../../src/render/sampleMeshColors';
import { createFlatProject } from '../support/projects';
import { renderDesign } from './support/cpuRenderer';
import { createVividGrid, withLayers } from './support/designs';
import { compareImages, createFlatImage } from './support/pixels';

const CENTER = { x: 0.5, y: 0.5 };

describe('sampleMeshColors', () => {
  it("returns each point's own colour at its position", () => {
    const design = createVividGrid(6);
    expect(sampleMeshColors(design, design.points)).toEqual(
      design.points.map(({ color }) => color),
    );
  });

  it('returns the painted colour between points', () => {
    const design = createVividGrid(3);
    const [{ r, g, b, a }] = sampleMeshColors(design, [
      { x: 0.3505, y: 0.6505 },
    ]);
    const painted = renderDesign(design, {
      size: { width: 1000, height: 1000 },
      region: { x: 350, y: 650, width: 1, height: 1 },
    });
    const sampled = createFlatImage(
      painted,
      [r, g, b, a].map(value => Math.round(value * 255)),
    );
    expect(compareImages(painted, sampled).max).toBeLessThanOrEqual(1);
  });

  it('ignores the fill and the effects', () => {
    const design = withLayers(createFlatProject('#FF000080'), [
      { type: 'vignette' },
    ]);
    expect(sampleMeshColors(design, [{ x: 0, y: 0 }])).toEqual([
      parseHexColor('#FF000080'),
    ]);
  });

  it('keeps P3 colours outside the sRGB gamut', () => {
    const green = parseHexColor('#00FF00', 'p3');
    expect(sampleMeshColors(createFlatProject(green), [CENTER])).toEqual([
      green,
    ]);
  });

  it('returns no colours for no positions', () => {
    expect(sampleMeshColors(createVividGrid(2), [])).toEqual([]);
  });
});
