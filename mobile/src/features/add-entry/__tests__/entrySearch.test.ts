import { createActionContext } from "@dev/fakes/actionContext";
import { logNamedEntries } from "@dev/testing/logNamedEntries";
import { listMealChoices } from "../model/draftLines";
import { createEntrySearch } from "../model/entrySearch";
import { logProduct, TODAY } from "./accountFixture";

const createSearch = ({ store } = createActionContext()) => createEntrySearch(store, TODAY, ".");

test("an often-used food ranks above its equal", () => {
  const context = createActionContext();
  logProduct(context, "Zorbo red", 50, []);
  logProduct(context, "Zorbo tan", 50, ["2027-01-06", "2027-01-07", "2027-01-08"]);

  expect(createSearch(context).findItems("zorbo")[0].record.name).toBe("Zorbo tan");
});

test("a typed food without an amount takes its last one", () => {
  const context = createActionContext();
  logProduct(context, "Zorbo", 75, ["2026-11-01"]);

  const { lines } = createSearch(context).interpretQuery("2 eggs, zorbo");

  expect(lines[1]).toMatchObject({ amount: { grams: 75 }, amountSource: "lastUsed" });
});

test("a manual entry is found by its name", () => {
  const context = createActionContext();
  logNamedEntries(context, ["Canteen curry", "Bread"], { date: "2026-06-01", meal: "lunch" });

  expect(createSearch(context).interpretQuery("canteen").manualChoices).toMatchObject([{ name: "Canteen curry" }]);
});

test("a meal with a marked line adds nothing until that line is removed", () => {
  const [eggs, unknownFood] = createSearch().interpretQuery("2 eggs, qzxqzx").lines;

  expect(listMealChoices([eggs, unknownFood])).toEqual([]);
  expect(listMealChoices([eggs, { ...unknownFood, isRemoved: true }])).toMatchObject([{ name: "Egg" }]);
});

test.each([
  ["2 eggs, 30 g oats", [70, 30]],
  ["30 g oats, 2 eggs", [30, 70]],
  ["2 eggs, 2 eggs", [70, 100]],
  ["3 eggs", [150]],
])('after "2 eggs" is changed to 70 g, typing %j gives %j g', (text, expectedGrams) => {
  const search = createSearch();
  const editedLine = { ...search.interpretQuery("2 eggs").lines[0], amount: { grams: 70 } };

  const { lines } = search.interpretQuery(text, { kind: "lines", lines: [editedLine] });

  expect(lines.map(line => line.amount.grams)).toEqual(expectedGrams);
});

test.each([
  ["150g rice", "Banana", 150],
  ["2 qzxqzx", "Banana", 236],
  ["200g mac and cheese", "Banana", 200],
  ["rice, cooked 80 g", "Banana", 80],
  ["150g", "White rice, cooked", 150],
  ["qzxqzx, 2 eggs", "Banana", 118],
  ["2 slices of bread", "Milk, whole", "inconvertibleUnit"],
])("the first line of %j with its food changed to %s is %s", (text, name, expected) => {
  const search = createSearch();

  const line = search.replaceLineItem(search.interpretQuery(text).lines[0], search.findItems(name)[0]);

  expect([line.item.record.name, line.problem ?? line.amount.grams]).toEqual([name, expected]);
});

test("a similar food that the user chooses for an unknown one takes the typed amount", () => {
  const search = createSearch();
  const [unknownLine] = search.interpretQuery("80 g qzxqzx banana").lines;

  expect(search.replaceLineItem(unknownLine, search.findItems(unknownLine.query)[0]).amount).toEqual({ grams: 80 });
});

test("changing a line's food keeps the amount that the user set", () => {
  const search = createSearch();
  const editedLine = { ...search.interpretQuery("2 eggs").lines[0], amount: { grams: 70 }, isAmountEdited: true };

  expect(search.replaceLineItem(editedLine, search.findItems("banana")[0]).amount).toEqual({ grams: 70 });
});
