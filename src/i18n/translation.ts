/** The keys of the English strings with free values, so a missing German string fails `tsc`. */
export type Translation<English> = {
  [Key in keyof English]: English[Key] extends string ? string : Translation<English[Key]>;
};
