import { readHistory } from "@/entities/diary";
import { createActionContext } from "@dev/fakes/actionContext";
import { logNamedEntries } from "@dev/testing/logNamedEntries";
import { listChoiceContents } from "../model/foodChoice";
import { listSuggestionRows } from "../model/suggestionRows";
import { logProduct, saveTemplate, TODAY } from "./accountFixture";

const listRows = ({ store }, meal = "lunch") => listSuggestionRows(store, readHistory(store, TODAY), meal);

function createFilledAccount() {
  const context = createActionContext();
  logProduct(context, "Soup", 300, ["2027-01-06", "2027-01-07"]);
  logProduct(context, "Cake", 80, ["2027-01-08"]);
  saveTemplate(context, "Desk lunch", ["Soup"]);
  saveTemplate(context, "Party", ["Soup", "Cake"]);
  return context;
}

test.each([
  ["lunch", ["usual", "Soup", "Desk lunch", "recent", "Cake", "templates", "Party"]],
  ["dinner", ["recent", "Cake", "Soup", "templates", "Desk lunch", "Party"]],
])("the suggestions for %s are %j", (meal, expectedKeys) => {
  expect(listRows(createFilledAccount(), meal).map(row => row.key)).toEqual(expectedKeys);
});

test("suggestions do not list the products or recipes of the library", () => {
  const context = createFilledAccount();
  const listRecords = jest.spyOn(context.store, "listRecords");

  listRows(context);

  expect(new Set(listRecords.mock.calls.flat())).toEqual(new Set(["template"]));
});

test("a recent food has its last amount", () => {
  const context = createActionContext();
  logProduct(context, "Soup", 300, ["2027-01-07"]);
  logProduct(context, "Soup", 250, ["2027-01-08"]);

  expect(listChoiceContents(listRows(context)[1].choice, context.store)).toMatchObject([{ grams: 250, kcal: 500 }]);
});

test("a deleted product is not offered", () => {
  const context = createActionContext();
  logProduct(context, "Soup", 300, ["2027-01-07", "2027-01-08"]);

  const record = { ...context.store.getRecord("product", "Soup"), deleted: true };
  context.store.saveChanges([{ type: "product", record }]);

  expect(listRows(context)).toEqual([]);
});

test("a manual entry is offered with its own values", () => {
  const context = createActionContext();
  logNamedEntries(context, ["Canteen curry"], { date: "2027-01-08", meal: "dinner" });

  const contents = listChoiceContents(listRows(context)[1].choice, context.store);

  expect(contents).toMatchObject([{ nameSnapshot: "Canteen curry", kcal: 100 }]);
});
