/** The one module that decides who may see or reach whom. */
export * from './blockedPairs';
export * from './events';
export * from './predicates';
export * from './profileAccess';
