import { writeFile } from 'node:fs/promises';
import { APP_ICONS, renderAppIcon } from './app-icons';
import { renderDrawing, type DrawingName } from './drawings';

const OUTPUTS: Record<string, Record<string, DrawingName>> = {
  'apps/server/articles': {
    'morning-stretch': 'sideStretch',
    'chair-yoga': 'chairTwist',
    'tree-pose': 'treePose',
    'slow-breathing': 'breath',
    'naming-a-feeling': 'seated',
    'bedtime-body-scan': 'moon',
    'balanced-plate': 'plate',
    'filling-meals': 'bowl',
    'daily-weight-changes': 'scale',
    'brisk-walking': 'walker',
    'strength-at-home': 'dumbbell',
    'first-jump-rope': 'jumpRope',
  },
  'dev/server/sample-shop': {
    'smart-scale': 'scale',
    'smart-tape': 'tape',
    'dumbbell-pair': 'dumbbell',
    'yoga-mat': 'treePose',
    'portion-plate': 'plate',
    'meditation-cushion': 'seated',
  },
};

for (const [directory, drawings] of Object.entries(OUTPUTS)) {
  for (const [fileName, drawing] of Object.entries(drawings))
    await writeFile(`${directory}/${fileName}.jpg`, await renderDrawing(drawing));
}

for (const [fileName, fragment] of Object.entries(APP_ICONS)) {
  await writeFile(`apps/mobile/assets/${fileName}.png`, await renderAppIcon(fragment));
}
