import type { Language } from '../../../types/language';
import { joinSentences, type Sentence } from '../../../wording/text';
import { drawLabel, drawLine } from '../../draw';
import {
  createScene,
  type LabelContent,
  type Scene,
  type SceneElement,
} from '../../scene';
import { describeSeries } from './chartHeader';
import { CATEGORY_COLORS } from './sectors';

/** A tree diagram (树状图) in which every outcome of a stage leads to every outcome of the next. */
export interface OutcomeTreeDiagram {
  type: 'outcomeTree';
  stages: readonly (readonly LabelContent[])[];
}

const TREE_WIDTH = 288;
const STAGE_HEIGHT = 44;
const LABEL_CLEARANCE = 11;

export function drawOutcomeTree(
  { stages }: OutcomeTreeDiagram,
  language: Language,
): Scene {
  const elements: SceneElement[] = [];
  let parentCount = 1;
  stages.forEach((outcomes, stageIndex) => {
    const nodeCount = parentCount * outcomes.length;
    const y = (stageIndex + 1) * STAGE_HEIGHT;
    for (let index = 0; index < nodeCount; index++) {
      const x = ((index + 0.5) * TREE_WIDTH) / nodeCount;
      const parentX =
        ((Math.floor(index / outcomes.length) + 0.5) * TREE_WIDTH) /
        parentCount;
      elements.push(
        drawLine(
          [
            [parentX, y - STAGE_HEIGHT + LABEL_CLEARANCE],
            [x, y - LABEL_CLEARANCE],
          ],
          { color: 'dim', weight: 'thin' },
        ),
        drawLabel(outcomes[index % outcomes.length], [x, y], language, {
          color: CATEGORY_COLORS[stageIndex],
        }),
      );
    }
    parentCount = nodeCount;
  });
  return createScene(elements);
}

export function describeOutcomeTree({ stages }: OutcomeTreeDiagram): Sentence {
  return joinSentences(
    stages.map((outcomes, index) =>
      describeSeries(
        index === 0
          ? { en: 'A tree diagram starts with', zh: '树状图的第一层' }
          : { en: 'Each branch splits into', zh: '每个分支再分成' },
        outcomes,
      ),
    ),
  );
}
