/**
 * The keys of a Japanese locale file, which its English counterpart must match. English may add a
 * singular form of any text as `<key>_one`.
 */
export type Translation<Source> = {
  [Key in keyof Source]: Source[Key] extends string ? string : Translation<Source[Key]>;
} & { [Key in keyof Source & string as `${Key}_one`]?: string };
