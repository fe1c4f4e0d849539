export * from './exteriorAngles';
