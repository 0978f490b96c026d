/** Both languages side by side; the type checker rejects a key that either lacks. */
export const defineStrings = <Strings>(strings: { en: Strings; zh: NoInfer<Strings> }) => strings;
