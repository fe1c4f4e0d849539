import { drawDiagram } from '../../figures/diagrams';
import { getSceneSize, type Scene } from '../../figures/scene';
import type { Display } from '../../hooks/useDisplay';
import type { Choice } from '../../questions/answers';
import { measureRuns } from '../../wording/measureRuns';
import { typesetLine } from '../../wording/typeset';
import { getControlsWidth, KEY_GAP } from '../layout/boardMetrics';

export interface ChoiceLayout {
  columnCount: number;
  fontSize: number;
  /** Pictures share one scale, so that their sizes can be compared. */
  pictureScale: number;
  /** The tallest picture's height before scaling, which every tile takes. */
  pictureHeight?: number;
  scenes: (Scene | undefined)[];
}

export const TILE_INSET = 16;
const MAX_PICTURE_SCALE = 1.5;
const LIST_FONT_SIZE = 16;
/** In ems. Wider options, such as 7 × 8, run together in a row of four. */
const MAX_ROW_OPTION_WIDTH = 2.4;

function getTileContentWidth(display: Display, columnCount: number): number {
  return (
    (getControlsWidth(display) + KEY_GAP) / columnCount - KEY_GAP - TILE_INSET
  );
}

function arrangeText(
  choices: readonly Choice[],
  display: Display,
): Pick<ChoiceLayout, 'columnCount' | 'fontSize'> {
  const { language, typeScale } = display;
  const widthInEms = Math.max(
    ...choices.map(choice =>
      choice.kind === 'text'
        ? measureRuns(typesetLine(choice.sentence[language], language), 1).width
        : 0,
    ),
  );
  const gridColumnCount = choices.length === 4 ? 2 : choices.length;
  const candidates = [
    ...[32, 24].map(fontSize => ({
      columnCount:
        display.isLandscape || widthInEms > MAX_ROW_OPTION_WIDTH
          ? gridColumnCount
          : choices.length,
      fontSize,
    })),
    ...[20, 16].map(fontSize => ({
      columnCount: gridColumnCount,
      fontSize,
    })),
  ];
  return (
    candidates.find(
      ({ columnCount, fontSize }) =>
        widthInEms * fontSize * typeScale * display.fontScale <=
        getTileContentWidth(display, columnCount),
    ) ?? { columnCount: 1, fontSize: LIST_FONT_SIZE }
  );
}

function arrangePictures(
  scenes: Scene[],
  display: Display,
  maxHeight: number,
): Pick<ChoiceLayout, 'columnCount' | 'pictureScale' | 'pictureHeight'> {
  const width = Math.max(...scenes.map(scene => getSceneSize(scene).width));
  const height = Math.max(...scenes.map(scene => getSceneSize(scene).height));
  return [scenes.length, 2, 1]
    .map(columnCount => ({
      columnCount,
      pictureHeight: height,
      pictureScale: Math.min(
        MAX_PICTURE_SCALE * display.typeScale,
        getTileContentWidth(display, columnCount) / width,
        (maxHeight / Math.ceil(scenes.length / columnCount) - TILE_INSET) /
          height,
      ),
    }))
    .reduce((best, candidate) =>
      candidate.pictureScale > best.pictureScale * 1.15 ? candidate : best,
    );
}

/** Picks the arrangement that shows the options largest. */
export function arrangeChoices(
  choices: readonly Choice[],
  hasDiagram: boolean,
  display: Display,
): ChoiceLayout {
  const scenes = choices.map(choice =>
    choice.kind === 'picture'
      ? drawDiagram(choice.diagram, display.language)
      : undefined,
  );
  const pictures = scenes.filter(scene => scene !== undefined);
  if (pictures.length === 0) {
    return { ...arrangeText(choices, display), pictureScale: 1, scenes };
  }
  const portraitShare = hasDiagram ? 0.31 : 0.46;
  const maxHeight =
    display.height * (display.isLandscape ? 0.56 : portraitShare);
  return {
    ...arrangePictures(pictures, display, maxHeight),
    fontSize: LIST_FONT_SIZE,
    scenes,
  };
}

/** Every option as its text description, for when a picture cannot be drawn. */
export const DESCRIPTION_LAYOUT: ChoiceLayout = {
  columnCount: 1,
  fontSize: LIST_FONT_SIZE,
  pictureScale: 1,
  scenes: [],
};
