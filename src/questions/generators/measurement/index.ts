export { generateArcsAndSectors } from './arcsAndSectors';
export { generateRectangleMissingSide } from './areaAndPerimeter';
export { generateAreaByCounting } from './areaByCounting';
export { generateAreaUnits } from './areaUnits';
export { generateBigAndSmall } from './bigAndSmall';
export { generateCircleArea } from './circleArea';
export { generateCircumference } from './circumference';
export { generateCompositeArea } from './compositeArea';
export { generateConeSurface } from './coneSurface';
export { generateCuboidSurfaceArea } from './cuboidSurfaceArea';
export { generateCuboidVolume } from './cuboidVolume';
export { generateCylinderConeVolume } from './cylinderConeVolume';
export { generateCylinderSurfaceArea } from './cylinderSurfaceArea';
export {
  generateConvertWithDecimals,
  generateVolumeAndCapacityUnits,
} from './decimalConversions';
export { generateFullAndEmpty } from './fullAndEmpty';
export { generateGramsAndKilograms } from './gramsAndKilograms';
export { generateHeavyAndLight } from './heavyAndLight';
export {
  generateMetersAndCentimeters,
  generateMetricLength,
} from './lengthUnits';
export { generateLongAndShort } from './longAndShort';
export { generateMapScales } from './mapScales';
export { generateMassAndCapacity } from './massAndCapacity';
export { generateMeasureWithUnits } from './measureWithBlocks';
export { generateMeasureWithRuler } from './measureWithRuler';
export { generateOrderByLength } from './orderByLength';
export { generateParallelogramArea } from './parallelogramArea';
export { generatePerimeter } from './perimeter';
export { generatePrismVolume } from './prismVolume';
export { generateProtractor } from './protractor';
export { generateRectangleArea } from './rectangleArea';
export { generateRulerFractions } from './rulerFractions';
export { generateSphereVolume } from './sphereVolume';
export { generateTrapezoidArea } from './trapezoidArea';
export { generateTriangleArea } from './triangleArea';
