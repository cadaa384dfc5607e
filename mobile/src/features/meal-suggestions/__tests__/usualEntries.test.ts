import { createActionContext } from "@dev/fakes/actionContext";
import { logNamedEntries } from "@dev/testing/logNamedEntries";
import { listUsualEntries } from "../model/usualEntries";

const LUNCH_TODAY = { date: "2027-01-09", meal: "lunch" };

test("logging a usual food does not reorder the day's usual foods", () => {
  const context = createActionContext();
  logNamedEntries(context, ["Soup", "Bread"], { date: "2027-01-07", meal: "lunch" });
  logNamedEntries(context, ["Soup", "Bread"], { date: "2027-01-08", meal: "lunch" });

  logNamedEntries(context, ["Bread"], LUNCH_TODAY);

  expect(listUsualEntries(context.store, LUNCH_TODAY).map(entry => entry.nameSnapshot)).toEqual(["Soup", "Bread"]);
});
