export * from './countObjects';
