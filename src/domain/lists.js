export const lastOf = (list) => list[list.length - 1];

export const sum = (numbers) => numbers.reduce((total, number) => total + number, 0);

export const byTime = (a, b) => a.t - b.t;
