export * from './plotPoints';
