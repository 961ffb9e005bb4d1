type ArabicForm = "zero" | "one" | "two" | "few" | "many" | "other";

/** Every English key, with all six Arabic forms for each plural. */
type InArabic<T> = {
  [
    K in keyof T as K extends `${infer Base}_other`
      ? `${Base}_${ArabicForm}`
      : K
  ]: T[K] extends string ? string : InArabic<T[K]>;
};

/** Pairs a topic's messages, so that a missing or stray translation fails the type check. */
export const bilingual = <T>(en: T, ar: InArabic<NoInfer<T>>) => ({ en, ar });
