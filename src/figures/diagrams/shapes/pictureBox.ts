import { addArticle, type Sentence } from '../../../wording/text';
import { drawGlyph, drawPolygon, fillPolygon } from '../../draw';
import { createScene, type Scene } from '../../scene';
import { findCentroid, type Point } from '../../vectors';
import type { PicturedNoun } from '../common/counters';
import { projectPolyhedron } from '../common/solid/polyhedra';

/** A box with a picture on each of its three visible faces. */
export interface PictureBoxDiagram {
  type: 'pictureBox';
  front: PicturedNoun;
  right: PicturedNoun;
  top: PicturedNoun;
}

const BOX_SOLID = {
  shape: 'cuboid',
  length: 92,
  width: 130,
  height: 66,
} as const;

export function drawPictureBox({
  front,
  right,
  top,
}: PictureBoxDiagram): Scene {
  // The projection lists the visible faces in this order.
  const nouns = [front, right, top];
  const faces = projectPolyhedron(BOX_SOLID).visibleFaces.map(face =>
    face.map<Point>(([x, y]) => [x, -y]),
  );
  return createScene(
    faces.flatMap((face, index) => [
      fillPolygon(face, 'sky', 'tint'),
      drawPolygon(face),
      drawGlyph(nouns[index].icon, findCentroid(face), index === 0 ? 44 : 32),
    ]),
  );
}

export function describePictureBox({
  front,
  right,
  top,
}: PictureBoxDiagram): Sentence {
  return {
    en: `A box with pictures: ${addArticle(front.one)} facing you, ${addArticle(top.one)} on the lid, and ${addArticle(right.one)} by your right hand.`,
    zh: `一个盒子，对着你的一面画着${front.zh}，盖子上画着${top.zh}，靠你右手的一面画着${right.zh}。`,
  };
}
