export * from './setTheClock';
