export * from './addUnlikeFractions';
