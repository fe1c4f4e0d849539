import { doesObstruct } from '../../../src/figures/placeLabel';
import { getElementBounds, getSceneSize } from '../../../src/figures/scene';
import { expandRect } from '../../../src/figures/vectors';
import { LANGUAGES } from '../../../src/types/language';
import { formatRuns } from '../../../src/wording/plainText';
import { getScene, listDiagrams } from './content';
import { findMissingIcons } from './fontCoverage';
import { checkScale } from './scale';

/** A scene of this size is shrunk by about a tenth on the board of a 360-point phone. */
const MAX_SCENE_SIZE = { width: 345, height: 300 };
/** Label sizes include side bearings, so this much overlap touches no ink. */
const INK_INSET = 1;

function* checkScene(scene, type) {
  const { width, height } = getSceneSize(scene);
  if (!(width <= MAX_SCENE_SIZE.width && height <= MAX_SCENE_SIZE.height)) {
    yield `${type} is ${Math.round(width)} × ${Math.round(height)}, too large for the board`;
  }
  for (const name of findMissingIcons(
    scene.elements.flatMap(({ icon }) => icon ?? []),
  )) {
    yield `${type}: the icon font lacks "${name}"`;
  }
  for (const label of scene.elements.filter(
    element => element.kind === 'label' && element.width > 0,
  )) {
    const rect = expandRect(getElementBounds(label), -INK_INSET);
    const obstacle = scene.elements.find(
      element =>
        element !== label &&
        !(label.isCrossedOut && element.kind === 'stroke') &&
        doesObstruct(element, rect),
    );
    if (obstacle) {
      yield `${type}: a ${obstacle.kind} overlaps the label "${formatRuns(label.runs)}"`;
    }
  }
}

export function* checkFigures(question) {
  for (const diagram of listDiagrams(question)) {
    for (const language of LANGUAGES) {
      yield* checkScene(getScene(diagram, language), diagram.type);
    }
    if (diagram.type === 'shape') {
      yield* checkScale(diagram);
    }
  }
}
