export * from './playFilter';
