/** The one module that decides who may see or reach whom. */
export * from './blockedPairs';
export * from './conversationAccess';
export * from './events';
export * from './messagingRules';
export * from './predicates';
export * from './profileAccess';
