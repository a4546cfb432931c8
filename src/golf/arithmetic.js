export const sumBy = (items, getValue) => items.reduce((sum, item) => sum + getValue(item), 0);

export const sumPar = (holes) => sumBy(holes, (hole) => hole.par);

/** Unlike Math.round, this never returns -0. */
export const roundHalfUp = (value) => Math.floor(value + 0.5);
