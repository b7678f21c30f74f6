type WithoutPluralSuffix<Key> = Key extends `${infer Base}_${'one' | 'other'}` ? Base : Key;

/** The English keys without plural suffixes, which Korean does not need. */
export type Translation<Source> = {
  [Key in keyof Source as WithoutPluralSuffix<Key>]: Source[Key] extends string
    ? string
    : Translation<Source[Key]>;
};
