import '@tanstack/react-query';

declare module '@tanstack/react-query' {
  interface Register {
    queryMeta: {
      /** Keeps the query out of the stored cache. */
      isTransient?: boolean;
    };
  }
}
