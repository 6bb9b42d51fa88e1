import { mkdir } from 'node:fs/promises';
import path from 'node:path';
import {
  drawIcon,
  drawMarkOnBlack,
  drawMesh,
  drawMeshFilledMark,
  drawRoundedIcon,
  drawWhiteMark,
  type DrawIcon,
} from './appIconArtwork';
import { runWithFrameRenderer } from './frameRenderer';

const PROJECT_ROOT = path.join(__dirname, '../..');
const IOS_ASSETS = 'ios/Huefold/Images.xcassets';
const ANDROID_RESOURCES = 'android/app/src/main/res';

/** Xcode derives every smaller size from this one. */
const IOS_ICON_EDGE = 1024;
const IOS_SCALES = [2, 3];
const ANDROID_SCALES = { mdpi: 1, hdpi: 1.5, xhdpi: 2, xxhdpi: 3, xxxhdpi: 4 };
/** An adaptive icon's layers are 108 dp, of which launchers show the middle 72. */
const ADAPTIVE_LAYER_EDGE_DP = 108;
const ADAPTIVE_LAYER_BLEED = 0.25;
const LAUNCH_MARK_EDGE_PT = 160;
const FAVICON_EDGE = 96;

interface IconFile {
  filePath: string;
  edge: number;
  bleed?: number;
  draw: DrawIcon;
}

function listIosFiles(): IconFile[] {
  const appIcons = Object.entries({
    AppIcon: drawIcon,
    'AppIcon-dark': drawMeshFilledMark,
    'AppIcon-tinted': drawMarkOnBlack,
  }).map(([name, draw]) => ({
    filePath: `${IOS_ASSETS}/AppIcon.appiconset/${name}.png`,
    edge: IOS_ICON_EDGE,
    draw,
  }));
  const launchMarks = IOS_SCALES.map(scale => ({
    filePath: `${IOS_ASSETS}/LaunchMark.imageset/LaunchMark@${scale}x.png`,
    edge: LAUNCH_MARK_EDGE_PT * scale,
    draw: drawMeshFilledMark,
  }));
  return [...appIcons, ...launchMarks];
}

function listAndroidFiles(density: string, scale: number): IconFile[] {
  const adaptiveLayers = Object.entries({
    background: drawMesh,
    foreground: drawWhiteMark,
  }).map(([layer, draw]) => ({
    filePath: `${ANDROID_RESOURCES}/mipmap-${density}/ic_launcher_${layer}.png`,
    edge: ADAPTIVE_LAYER_EDGE_DP * scale,
    bleed: ADAPTIVE_LAYER_BLEED,
    draw,
  }));
  const launchMark = {
    filePath: `${ANDROID_RESOURCES}/drawable-${density}/launch_mark.png`,
    edge: LAUNCH_MARK_EDGE_PT * scale,
    draw: drawMeshFilledMark,
  };
  return [...adaptiveLayers, launchMark];
}

const iconFiles: IconFile[] = [
  ...listIosFiles(),
  ...Object.entries(ANDROID_SCALES).flatMap(([density, scale]) =>
    listAndroidFiles(density, scale),
  ),
  { filePath: 'dev/favicon.png', edge: FAVICON_EDGE, draw: drawRoundedIcon },
];

void runWithFrameRenderer(async renderFrame => {
  for (const { filePath, edge, bleed = 0, draw } of iconFiles) {
    const outputPath = path.join(PROJECT_ROOT, filePath);
    await mkdir(path.dirname(outputPath), { recursive: true });
    const image = await draw({ edge, bleed, renderFrame });
    await image
      .png({ compressionLevel: 9, adaptiveFiltering: true })
      .toFile(outputPath);
    console.log(filePath);
  }
});
