import { drawDiagram } from '../../../src/figures/diagrams';

const MAX_CACHED_SCENES = 200;
const sceneCaches = { en: new Map(), zh: new Map() };

/** Several checks read the same scene, so each is drawn once. */
export function getScene(diagram, language) {
  const cache = sceneCaches[language];
  if (cache.size > MAX_CACHED_SCENES) {
    cache.clear();
  }
  if (!cache.has(diagram)) {
    cache.set(diagram, drawDiagram(diagram, language));
  }
  return cache.get(diagram);
}

export function listDiagrams({ diagram, steps, answer }) {
  return [
    diagram,
    ...[...steps, ...(answer.choices ?? [])].map(part => part.diagram),
  ].filter(Boolean);
}
