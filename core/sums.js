export const sum = (numbers) => numbers.reduce((total, number) => total + number, 0);

export const sumBy = (items, numberOf) => items.reduce((total, item) => total + numberOf(item), 0);
