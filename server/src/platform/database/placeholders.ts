/** Stands for the item of an argument that is a list of one. */
export class OnlyItem {
  constructor(readonly name: string) {}
}

/** Stands for an argument of a prepared query while that is compiled. */
export class Placeholder {
  constructor(
    readonly name: string,
    readonly onlyItem?: OnlyItem,
  ) {}
}

export const placeholders = new Proxy({}, { get: (_, name: string) => new Placeholder(name) });

/** For a call whose lists each hold one item. */
export const placeholdersForOne = new Proxy(
  {},
  { get: (_, name: string) => new Placeholder(name, new OnlyItem(name)) },
);
