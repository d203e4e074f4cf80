import type { ListTables } from "@/lists/list-tables";

/** The names of the lists besides `listId` that hold the item. */
export async function otherListsWith(
  { database, lists, entries }: ListTables,
  listId: string,
  itemId: string,
): Promise<string[]> {
  const others = (await database.load(lists)).all.filter(({ id }) => id !== listId);
  const holds = await Promise.all(others.map(({ id }) => database.holds(entries(id), itemId)));
  return others.filter((_, at) => holds[at]).map(({ name }) => name);
}
