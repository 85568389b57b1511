export * from './ListNameSheet';
export * from './ListPicker';
export * from './ReorderButtons';
