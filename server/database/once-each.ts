export function onceEach<Source extends object, Made>(make: (source: Source) => Made) {
  const known = new WeakMap<Source, Made>();
  return (source: Source): Made => {
    const made = known.get(source) ?? make(source);
    known.set(source, made);
    return made;
  };
}
