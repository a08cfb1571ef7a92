export default {
  alreadyResolved: [
    409,
    (resolvedBy, name) => ({ message: `${name} has already resolved this observation`, resolvedBy }),
  ],
  figuresChanged: [409, 'The figures changed while you were writing. Read them, then resolve again'],
  alreadyOpen: [409, 'This observation is already open'],
  linkedOneOpen: [
    409,
    (observationId) => ({
      message: 'A linked observation of the same record and rule is open. Continue there',
      observationId,
    }),
  ],
};
