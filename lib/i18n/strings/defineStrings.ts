/** Japanese has no singular, so it has every key but the `_one` forms. */
type Japanese<English> = {
  [Key in keyof English as Key extends `${string}_one` ? never : Key]: English[Key] extends string
    ? string
    : Japanese<English[Key]>;
};

/** One group of strings in both languages. A key missing from either fails the type check. */
export const defineStrings = <English>(en: English, ja: Japanese<NoInfer<English>>) => ({ en, ja });
