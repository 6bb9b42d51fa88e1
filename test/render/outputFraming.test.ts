import { getPixelSize } from '../../src/document/aspectRatio';
import { setAspectRatio } from '../../src/edits/canvas';
import { updateFrame } from '../../src/edits/frame';
import { createProjectFromPreset } from '../../src/presets/preset';
import { createThumbnailRequest } from '../../src/storage/thumbnails/thumbnailRequest';
import { createRing } from '../support/folds';
import { createProject } from '../support/projects';
import { renderDesign } from './support/cpuRenderer';

const SIZE = getPixelSize('16:9', 32);

describe.each(['stretch', 'cover', 'contain'])(
  'under %s, a custom 16:9 size of a 4:5 design has the pixels of',
  fit => {
    const project = updateFrame(
      createProject({ folds: [createRing([0.5, 0.5], 0.3, { shadow: 0.5 })] }),
      { fit, offsetX: 0.2, scale: 1.3, rotation: 30, mirrored: true },
    );
    const renderAtSize = design => renderDesign(design, { size: SIZE });

    test('the design at that ratio', () => {
      expect(renderAtSize(setAspectRatio(project, '16:9'))).toEqual(
        renderAtSize(project),
      );
    });

    test('its thumbnail at that ratio', () => {
      const design = setAspectRatio(project, '16:9');
      const request = createThumbnailRequest(design, SIZE.height);
      expect(renderDesign(design, request)).toEqual(renderAtSize(project));
    });

    test('a preset opened at that ratio', () => {
      const preset = { id: 'ring', name: 'Ring', projectTemplate: project };
      expect(renderAtSize(createProjectFromPreset(preset, '16:9'))).toEqual(
        renderAtSize(project),
      );
    });
  },
);
