export * from './payExactAmount';
