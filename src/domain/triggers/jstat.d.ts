// jstat 1 has no types. Version 2 has them, but is over three times as large.
declare module 'jstat' {
  export const studentt: {
    cdf(value: number, degreesOfFreedom: number): number;
  };
}
