export * from './errors';
export * from './generated/api';
export * from './generated/api.schemas';
